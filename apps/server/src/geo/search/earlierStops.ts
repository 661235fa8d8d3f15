import { type AddressPosition, type GeoSearchResult, stopPlanSchema } from '@tiedown/domain';
import { sql } from 'kysely';
import type { z } from 'zod';

import { acquireAdvisoryLock } from '../../database/advisoryLock';
import { upsertRows } from '../../database/batchQueries';
import type { Database } from '../../database/database';
import { buildSearchVector } from '../text/searchTerms';
import { toSearchKey } from '../text/words';
import { matchSearchQuery, type SearchQuery } from './searchConditions';
import { buildSearchResult } from './searchResults';

const MAX_RESULT_COUNT = 4;

/** What a search prefills. Instructions are left out, because they hold one move's release code. */
export const earlierStopSchema = stopPlanSchema.pick({
  address: true,
  lat: true,
  lon: true,
  coordinatePrecision: true,
  name: true,
  contactName: true,
  contactPhone: true,
  contactEmail: true,
});
export const EARLIER_STOP_FIELDS = earlierStopSchema.keyof().options;

type EarlierStop = z.infer<typeof earlierStopSchema>;
type DatedStop = EarlierStop & { lastUsedAt: string };

function toSearchResult(stop: EarlierStop): GeoSearchResult {
  return buildSearchResult(stop, { ...stop, source: 'earlier_stop' });
}

function selectEarlierStops(database: Database, orgId: string) {
  return database.selectFrom('earlierStops').select(EARLIER_STOP_FIELDS).where('orgId', '=', orgId);
}

function selectByAddress(database: Database, orgId: string, addresses: string[]) {
  return selectEarlierStops(database, orgId)
    .select('addressKey')
    .where('addressKey', '=', sql<string>`ANY(${addresses.map(toSearchKey)})`);
}

/** The newer use wins, but takes away neither an exact position nor the only known contact. */
function mergeStops(first: DatedStop, second: DatedStop): DatedStop {
  const [older, newer] = first.lastUsedAt <= second.lastUsedAt ? [first, second] : [second, first];

  const losesPrecision =
    older.coordinatePrecision === 'exact' && newer.coordinatePrecision !== 'exact';
  const { lat, lon, coordinatePrecision } = losesPrecision ? older : newer;

  const hasContact = [newer.contactName, newer.contactPhone, newer.contactEmail].some(Boolean);
  const name = newer.name || older.name;
  const { contactName, contactPhone, contactEmail } =
    hasContact || name !== older.name ? newer : older;

  return { ...newer, lat, lon, coordinatePrecision, name, contactName, contactPhone, contactEmail };
}

/** Keeps one row per organisation and address. */
export async function saveEarlierStops(
  database: Database,
  orgId: string,
  stops: DatedStop[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // A row lock would not cover an address that two concurrent calls both add.
    await acquireAdvisoryLock(transaction, 'earlier_stops', orgId);

    const addresses = stops.map((stop) => stop.address);
    const savedStops = await selectByAddress(transaction, orgId, addresses)
      .select('lastUsedAt')
      .execute();
    const stopsByKey = new Map<string, DatedStop>(
      savedStops.map((stop) => [stop.addressKey, stop]),
    );

    for (const stop of stops) {
      const addressKey = toSearchKey(stop.address);
      stopsByKey.set(addressKey, mergeStops(stopsByKey.get(addressKey) ?? stop, stop));
    }

    const rows = [...stopsByKey].map(([addressKey, stop]) => {
      const terms = buildSearchVector([stop.name, stop.address].join(' '));
      return { ...stop, orgId, addressKey, terms };
    });
    await upsertRows(transaction, 'earlierStops', rows);
  });
}

export function saveAddressPosition(
  database: Database,
  orgId: string,
  position: AddressPosition,
  savedAt: Date,
): Promise<void> {
  const stop = earlierStopSchema.parse({ ...position, coordinatePrecision: 'exact' });

  return saveEarlierStops(database, orgId, [{ ...stop, lastUsedAt: savedAt.toISOString() }]);
}

/** Returns the matches, the most recently used first. */
export async function searchEarlierStops(
  database: Database,
  orgId: string,
  query: SearchQuery,
): Promise<GeoSearchResult[]> {
  const stops = await selectEarlierStops(database, orgId)
    .where(matchSearchQuery(query))
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_RESULT_COUNT)
    .execute();

  return stops.map(toSearchResult);
}

/** Returns the earlier stops at exactly these addresses, by `toSearchKey` of the address. */
export async function findEarlierStops(
  database: Database,
  orgId: string,
  addresses: string[],
): Promise<Map<string, GeoSearchResult>> {
  const stops = await selectByAddress(database, orgId, addresses).execute();

  return new Map(stops.map(({ addressKey, ...stop }) => [addressKey, toSearchResult(stop)]));
}
