import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';

import { toSearchKey } from '../geo/text/words';
import type { Line } from './lines/readLines';
import type { LocatedLine } from './locateStops';
import { mapInBatches } from './mapInBatches';

export function getOrderKey({ externalReference }: Pick<Line, 'externalReference'>): string {
  return externalReference?.toLowerCase() ?? '';
}

/** People often write the customer and the stops only on the first line of an order. */
export function fillOrderLines(lines: Line[]): Line[] {
  const previousLines = new Map<string, Line>();

  return lines.map((line) => {
    const previous = line.externalReference ? previousLines.get(getOrderKey(line)) : undefined;
    const fillStop = (kind: 'pickup' | 'dropoff') =>
      previous && Object.values(line[kind]).every((value) => value === null)
        ? previous[kind]
        : line[kind];

    const filledLine = {
      ...line,
      customerName: line.customerName ?? previous?.customerName ?? null,
      pickup: fillStop('pickup'),
      dropoff: fillStop('dropoff'),
    };
    previousLines.set(getOrderKey(line), filledLine);

    return filledLine;
  });
}

/** A merged cell leaves the later lines of an order without its number. */
export function reportMissingReferences(lines: Line[]): void {
  if (!lines.some(getOrderKey)) return;

  for (const { externalReference, vehicle, reportProblem } of lines) {
    if (!externalReference && vehicle.identifier) {
      reportProblem('reference_missing', 'externalReference');
    }
  }
}

function buildGroupKey(line: LocatedLine): string {
  const { customerName, externalReference, plannedDate, stops } = line;
  const customerKey = toSearchKey(customerName ?? '');
  if (externalReference) return JSON.stringify([customerKey, getOrderKey(line)]);

  const addressKeys = [stops.pickup, stops.dropoff].map((stop) => toSearchKey(stop?.address ?? ''));
  return JSON.stringify([customerKey, plannedDate, ...addressKeys]);
}

export function findEarliestDate(lines: Line[]): string | null {
  return min(lines.map(({ plannedDate }) => plannedDate)) ?? null;
}

function reportLaterDates(order: Line[]): void {
  const detail = findEarliestDate(order);

  for (const { plannedDate, reportProblem } of order) {
    if (plannedDate && plannedDate !== detail) {
      reportProblem('date_differs', 'plannedDate', { detail });
    }
  }
}

/** Groups a customer's lines by order number, or without one by date and addresses. */
export async function groupIntoOrders(lines: LocatedLine[]): Promise<LocatedLine[][]> {
  const keysByLine = new Map(
    await mapInBatches(lines, (line) => [line, buildGroupKey(line)] as const),
  );
  const orders = Object.values(groupBy(lines, (line) => keysByLine.get(line)));
  orders.forEach(reportLaterDates);

  return orders;
}
