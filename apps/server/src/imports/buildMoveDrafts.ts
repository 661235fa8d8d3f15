import { randomUUID } from 'node:crypto';

import { MAX_STOP_COUNT, MAX_TEXT_LENGTH, MAX_VEHICLE_COUNT, type StopKind } from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

import { toSearchKey } from '../geo/text/words';
import type { LocatedLine, LocatedStop } from './locateStops';
import { findEarliestDate } from './orders';

const SITE_FIELDS = ['name', 'contactName', 'contactPhone', 'contactEmail'] as const;

type StopDraft = LocatedStop & { id: string; addressKey: string };

/** A `MovePlan` that may still lack its customer or a stop. */
export type MoveDraft = ReturnType<typeof buildMoveDraft>;

function joinTexts(texts: (string | null)[]): string | null {
  return uniq(compact(texts).flatMap((text) => text.split('\n'))).join('\n') || null;
}

/** Two contacts at one address get a stop each, so that neither sees the other's vehicles. */
function isSameSite(first: StopDraft, second: StopDraft): boolean {
  const isCompatible = (text: string | null, other: string | null) =>
    !text || !other || toSearchKey(text) === toSearchKey(other);

  return (
    first.addressKey === second.addressKey &&
    SITE_FIELDS.every((field) => isCompatible(first[field], second[field]))
  );
}

/** Returns the distinct stops of `kind`, and the id of each line's stop. */
function collectStops(lines: LocatedLine[], kind: StopKind) {
  const stops: StopDraft[] = [];

  const stopIds = lines.map(({ stops: { [kind]: lineStop } }) => {
    if (!lineStop) return null;

    const candidate = { ...lineStop, id: randomUUID(), addressKey: toSearchKey(lineStop.address) };
    const stop = stops.find((existing) => isSameSite(existing, candidate)) ?? candidate;
    if (stop === candidate) stops.push(stop);

    for (const field of SITE_FIELDS) stop[field] ??= lineStop[field];
    stop.instructions = joinTexts([stop.instructions, lineStop.instructions]);
    return stop.id;
  });

  return { stops, stopIds };
}

function buildMoveDraft(lines: LocatedLine[]) {
  const pickups = collectStops(lines, 'pickup');
  const dropoffs = collectStops(lines, 'dropoff');
  const findValue = (field: 'externalReference' | `customer${'Name' | 'Phone' | 'Email'}`) =>
    lines.find((line) => line[field])?.[field] ?? null;

  return {
    id: randomUUID(),
    externalReference: findValue('externalReference'),
    customerName: findValue('customerName'),
    customerPhone: findValue('customerPhone'),
    customerEmail: findValue('customerEmail'),
    plannedDate: findEarliestDate(lines),
    notes: joinTexts(lines.map(({ notes }) => notes)),
    stops: [...pickups.stops, ...dropoffs.stops].map((stop, seq) => ({ ...stop, seq })),
    vehicles: lines.map(({ vehicle }, index) => ({
      ...vehicle,
      id: randomUUID(),
      pickupStopId: pickups.stopIds[index],
      dropoffStopId: dropoffs.stopIds[index],
    })),
  };
}

function isWithinLimits({ notes, stops }: MoveDraft): boolean {
  const texts = compact([notes, ...stops.map(({ instructions }) => instructions)]);

  return stops.length <= MAX_STOP_COUNT && texts.every((text) => text.length <= MAX_TEXT_LENGTH);
}

/** Builds an order's move, or several if the order is past the limits of one. */
export function buildMoveDrafts(
  order: LocatedLine[],
  maxLineCount = MAX_VEHICLE_COUNT,
): MoveDraft[] {
  return chunk(order, maxLineCount).flatMap((lines) => {
    const draft = buildMoveDraft(lines);

    return isWithinLimits(draft) ? draft : buildMoveDrafts(lines, Math.ceil(lines.length / 2));
  });
}
