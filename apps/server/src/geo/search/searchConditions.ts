import type { Coordinates } from '@tiedown/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildSearchQuery, type TermQuery } from '../text/searchTerms';

/** How far from the typed town or ZIP code a match may be: about 45 km. */
const MAX_LATITUDE_OFFSET = 0.4;
const MAX_LONGITUDE_OFFSET = 0.5;

/** One way to read the typed text. */
export interface SearchQuery extends TermQuery {
  /** If not empty, a match must be near one of these. */
  centres: Coordinates[];
}

export function matchVicinity(
  lat: number | RawBuilder<unknown>,
  lon: number | RawBuilder<unknown>,
) {
  return sql<SqlBool>`
    abs(lat - ${lat}) < ${MAX_LATITUDE_OFFSET} AND abs(lon - ${lon}) < ${MAX_LONGITUDE_OFFSET}
  `;
}

/** Builds the condition for a table with the columns `terms`, `lat` and `lon`. */
export function matchSearchQuery(query: SearchQuery) {
  const termMatch = sql<SqlBool>`terms @@ ${buildSearchQuery(query)}::tsquery`;
  if (query.centres.length === 0) return termMatch;

  const vicinities = query.centres.map(({ lat, lon }) => matchVicinity(lat, lon));
  return sql<SqlBool>`${termMatch} AND (${sql.join(vicinities, sql` OR `)})`;
}
