import orderBy from 'lodash/orderBy.js';
import { z } from 'zod';

import { type AddressPosition, addressPositionSchema } from '../geo/addressSearch';
import { type Exception, EXCEPTION_TYPES, exceptionSchema } from '../model/exception';
import { idSchema, timestampSchema } from '../model/fields';
import type { Move } from '../model/move';
import { stopSchema } from '../model/stop';
import { STOP_EVENT_TYPES, type StopEvent, stopEventSchema } from '../model/stopEvent';
import { findStop } from '../moves/itinerary';

export const FEED_EVENT_TYPES = [...STOP_EVENT_TYPES, 'exception'] as const;

const KEY_SEPARATOR = '_';

const eventContextSchema = z.object({
  reference: z.string().nullable(),
  stop: stopSchema
    .pick({ name: true, address: true, coordinatePrecision: true, timeZone: true })
    .nullable(),
});
type EventContext = z.infer<typeof eventContextSchema>;

const feedEventSchema = z.discriminatedUnion('type', [
  stopEventSchema.extend(eventContextSchema.shape),
  exceptionSchema.omit({ createdAt: true }).extend({
    ...eventContextSchema.shape,
    type: z.literal('exception'),
    exceptionType: z.enum(EXCEPTION_TYPES),
    at: timestampSchema,
  }),
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;

const feedFilterSchema = z.object({
  moveId: idSchema.optional(),
  type: z.enum(FEED_EVENT_TYPES).optional(),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

export const feedQuerySchema = feedFilterSchema.extend({
  /** The previous page's `nextCursor`. */
  cursor: z
    .string()
    .transform((cursor) => cursor.split(KEY_SEPARATOR))
    .pipe(z.tuple([timestampSchema, idSchema, idSchema]))
    .optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = z.object({
  events: z.array(feedEventSchema),
  /** The key of the last event, or null on the last page. */
  nextCursor: z.string().nullable(),
  /** The positions of this page's check-ins that address search now gives for their address. */
  savedPositions: z.array(addressPositionSchema).default([]),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** Returns a key that is unique, and sorts by time. */
export function getFeedEventKey({ at, moveId, id }: FeedEvent): string {
  return [at, moveId, id].join(KEY_SEPARATOR);
}

/** Returns a check-in's position if it can stand in for a stop's approximate coordinates. */
export function findExactPosition(event: FeedEvent): AddressPosition | undefined {
  if (event.type !== 'check_in' || event.undoneAt !== null) return undefined;

  const { stop, lat, lon } = event;
  if (!stop || stop.coordinatePrecision === 'exact' || lat === null || lon === null) {
    return undefined;
  }

  return { address: stop.address, lat, lon };
}

/** Newest first. */
export function sortFeedEvents(events: FeedEvent[]): FeedEvent[] {
  return orderBy(events, getFeedEventKey, 'desc');
}

/** An event from a phone whose clock is ahead would otherwise stay at the top of the feed. */
function capAtReceipt(capturedAt: string, receivedAt: string): string {
  return capturedAt < receivedAt ? capturedAt : receivedAt;
}

export function toStopFeedEvent(event: StopEvent & EventContext): FeedEvent {
  return { ...event, at: capAtReceipt(event.at, event.receivedAt) };
}

export function toExceptionEvent({
  type,
  createdAt,
  ...fields
}: Exception & EventContext): FeedEvent {
  const at = capAtReceipt(createdAt, fields.receivedAt);

  return { ...fields, type: 'exception', exceptionType: type, at };
}

function buildMoveEvents(move: Move): FeedEvent[] {
  const addContext = <Row extends { stopId: string | null }>(record: Row) => ({
    ...record,
    reference: move.reference,
    stop: findStop(move, record.stopId) ?? null,
  });

  return [
    ...move.stopEvents.map(addContext).map(toStopFeedEvent),
    ...move.exceptions.map(addContext).map(toExceptionEvent),
  ];
}

// A pull changes few of a phone's moves, and the others keep their identity.
const eventsByMove = new WeakMap<Move, FeedEvent[]>();

function listMoveEvents(move: Move): FeedEvent[] {
  const events = eventsByMove.get(move) ?? buildMoveEvents(move);
  eventsByMove.set(move, events);

  return events;
}

/**
 * Builds the feed from a phone's `moves`, which sync keeps current, and the server's `pages`, which
 * add the other moves. It ends where the pages end, so that it has no gap.
 */
export function mergeFeed(
  moves: Move[],
  pages: Pick<FeedPage, 'events' | 'nextCursor'>[],
  filter: FeedFilter,
): FeedEvent[] {
  const oldestKey = pages.at(-1)?.nextCursor ?? '';
  const localMoveIds = new Set(moves.map((move) => move.id));

  const localEvents = moves
    .filter((move) => !filter.moveId || move.id === filter.moveId)
    .flatMap(listMoveEvents)
    .filter((event) => !filter.type || event.type === filter.type)
    .filter((event) => getFeedEventKey(event) >= oldestKey);
  const serverEvents = pages
    .flatMap((page) => page.events)
    .filter((event) => !localMoveIds.has(event.moveId));

  return sortFeedEvents([...localEvents, ...serverEvents]);
}
