import {
  FEED_EVENT_TYPES,
  type FeedEvent,
  type FeedPage,
  type FeedQuery,
  findExactPosition,
  getFeedEventKey,
  sortFeedEvents,
  type StopEventType,
  toExceptionEvent,
  toStopFeedEvent,
} from '@tiedown/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../database/database';
import { findEarlierStops } from '../geo/search/earlierStops';
import { toSearchKey } from '../geo/text/words';

const PAGE_SIZE = 50;

// The `at` of a feed event. An index of each table has the same expression.
const STOP_EVENT_TIME = sql`least(at, received_at)`;
const EXCEPTION_TIME = sql`least(created_at, received_at)`;

/** The columns that a feed event has beside those of its row, whose alias is `record`. */
const CONTEXT_COLUMNS = [
  sql<string>`(SELECT reference FROM moves WHERE id = record.move_id)`.as('reference'),
  sql<FeedEvent['stop']>`(
    SELECT json_build_object(
      'name', name, 'address', address,
      'coordinatePrecision', coordinate_precision, 'timeZone', time_zone
    )
    FROM stops WHERE move_id = record.move_id AND id = record.stop_id
  )`.as('stop'),
] as const;

function matchQuery(orgId: string, { moveId, cursor }: FeedQuery, time: RawBuilder<unknown>) {
  const conditions = [sql`org_id = ${orgId}`];
  if (moveId) conditions.push(sql`move_id = ${moveId}`);
  if (cursor) conditions.push(sql`(${time}, move_id, id) < (${sql.join(cursor)})`);

  return sql<SqlBool>`${sql.join(conditions, sql` AND `)}`;
}

async function listStopEvents(
  database: Database,
  orgId: string,
  query: FeedQuery,
  type: StopEventType,
) {
  const stopEvents = await database
    .selectFrom('stopEvents as record')
    .selectAll()
    .select(CONTEXT_COLUMNS)
    .where(matchQuery(orgId, query, STOP_EVENT_TIME))
    .where('type', '=', type)
    .orderBy(sql`${STOP_EVENT_TIME} DESC, move_id DESC, id DESC`)
    .limit(PAGE_SIZE + 1)
    .execute();

  return stopEvents.map(toStopFeedEvent);
}

async function listExceptionEvents(database: Database, orgId: string, query: FeedQuery) {
  const exceptions = await database
    .selectFrom('exceptions as record')
    .selectAll()
    .select(CONTEXT_COLUMNS)
    .where(matchQuery(orgId, query, EXCEPTION_TIME))
    .orderBy(sql`${EXCEPTION_TIME} DESC, move_id DESC, id DESC`)
    .limit(PAGE_SIZE + 1)
    .execute();

  return exceptions.map(toExceptionEvent);
}

async function listSavedPositions(database: Database, orgId: string, events: FeedEvent[]) {
  const positions = events.flatMap((event) => findExactPosition(event) ?? []);
  if (positions.length === 0) return [];

  const addresses = positions.map(({ address }) => address);
  const earlierStops = await findEarlierStops(database, orgId, addresses);

  return positions.filter(({ address, lat, lon }) => {
    const stop = earlierStops.get(toSearchKey(address));
    return stop?.coordinatePrecision === 'exact' && stop.lat === lat && stop.lon === lon;
  });
}

/** Reads a page of each event type from its own index range, and keeps the newest of them all. */
export async function readFeedPage(
  database: Database,
  orgId: string,
  query: FeedQuery,
): Promise<FeedPage> {
  const types = query.type ? [query.type] : FEED_EVENT_TYPES;
  const eventsByType = await Promise.all(
    types.map((type): Promise<FeedEvent[]> =>
      type === 'exception'
        ? listExceptionEvents(database, orgId, query)
        : listStopEvents(database, orgId, query, type),
    ),
  );

  const events = sortFeedEvents(eventsByType.flat());
  const pageEvents = events.slice(0, PAGE_SIZE);
  const cursorEvent = events.length > PAGE_SIZE ? events[PAGE_SIZE - 1] : undefined;

  return {
    events: pageEvents,
    nextCursor: cursorEvent ? getFeedEventKey(cursorEvent) : null,
    savedPositions: await listSavedPositions(database, orgId, pageEvents),
  };
}
