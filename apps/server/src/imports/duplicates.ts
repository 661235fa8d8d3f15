import { type ImportPreview, isMoveOpen } from '@tiedown/domain';
import { sql } from 'kysely';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

import type { Database } from '../database/database';
import type { Line } from './lines/readLines';
import { getOrderKey } from './orders';

type SavedVehicle = Awaited<ReturnType<typeof listSavedVehicles>>[number];

/** Cancelling a move is the way to undo its import, so a cancelled move blocks nothing. */
function selectMoves(database: Database, orgId: string) {
  return database
    .selectFrom('moves')
    .select(['reference', 'externalReference', 'status'])
    .where('moves.orgId', '=', orgId)
    .where('status', '!=', 'cancelled');
}

function listSavedVehicles(database: Database, orgId: string, lines: Line[]) {
  const identifiers = lines.map(({ vehicle }) => vehicle.identifier);

  return selectMoves(database, orgId)
    .innerJoin('vehicles', 'vehicles.moveId', 'moves.id')
    .select(['identifier', 'removedAt'])
    .where('vehicles.orgId', '=', orgId)
    .where('identifier', '=', sql<string>`ANY(${identifiers})`)
    .execute();
}

function isOnOpenMove(saved: SavedVehicle): boolean {
  return isMoveOpen(saved) && saved.removedAt === null;
}

/** Without an order number, only an open move shows that a line is not a later haul of the vehicle. */
function isDuplicate(line: Line, saved: SavedVehicle): boolean {
  return line.externalReference ? getOrderKey(saved) === getOrderKey(line) : isOnOpenMove(saved);
}

function reportOtherMove(
  { externalReference, reportProblem }: Line,
  savedVehicles: SavedVehicle[],
) {
  const openVehicle = savedVehicles.find(isOnOpenMove);
  const completedVehicle = savedVehicles.find(({ removedAt }) => removedAt === null);

  if (openVehicle) {
    reportProblem('on_open_move', 'identifier', { detail: openVehicle.reference });
  } else if (completedVehicle && !externalReference) {
    reportProblem('on_completed_move', 'identifier', { detail: completedVehicle.reference });
  }
}

/** Separates the lines that were imported before, and warns of a vehicle on another move. */
export async function separateDuplicates(database: Database, orgId: string, lines: Line[]) {
  const savedByIdentifier = groupBy(await listSavedVehicles(database, orgId, lines), 'identifier');
  const duplicates: ImportPreview['duplicates'] = [];
  const newLines: Line[] = [];

  for (const line of lines) {
    const { identifier } = line.vehicle;
    const savedVehicles = savedByIdentifier[identifier] ?? [];
    const duplicate = savedVehicles.find((saved) => isDuplicate(line, saved));

    if (duplicate) {
      duplicates.push({ line: line.line, identifier, reference: duplicate.reference });
    } else {
      reportOtherMove(line, savedVehicles);
      newLines.push(line);
    }
  }

  return { duplicates, newLines };
}

/** Warns of a new vehicle in an order that already has a move, since an import edits no move. */
export async function reportSavedOrders(database: Database, orgId: string, lines: Line[]) {
  const orderKeys = uniq(compact(lines.map(getOrderKey)));
  const moves = await selectMoves(database, orgId)
    .where(sql`lower(external_reference)`, '=', sql`ANY(${orderKeys})`)
    .execute();
  const referencesByOrderKey = new Map(moves.map((move) => [getOrderKey(move), move.reference]));

  for (const line of lines) {
    const detail = referencesByOrderKey.get(getOrderKey(line));
    if (detail) line.reportProblem('reference_in_use', 'externalReference', { detail });
  }
}

/** A vehicle may be in two orders of one file, as the legs of a relay, but only once in each. */
export function reportRepeatedVehicles(lines: Line[]): void {
  const earlierLines = new Map<string, Map<string, number>>();

  for (const line of lines.filter(({ vehicle }) => vehicle.identifier !== '')) {
    const orderKey = getOrderKey(line);
    const linesByOrderKey = earlierLines.get(line.vehicle.identifier) ?? new Map<string, number>();
    const [firstLine] = linesByOrderKey.values();
    const sameOrderLine = orderKey
      ? (linesByOrderKey.get(orderKey) ?? linesByOrderKey.get(''))
      : firstLine;

    if (sameOrderLine) {
      line.reportProblem('identifier_repeated', 'identifier', { detail: String(sameOrderLine) });
    } else if (firstLine) {
      line.reportProblem('on_other_line', 'identifier', { detail: String(firstLine) });
    }

    earlierLines.set(
      line.vehicle.identifier,
      linesByOrderKey.set(orderKey, sameOrderLine ?? line.line),
    );
  }
}
