import { calculateDistanceM, type GeoSearchResult } from '@tiedown/domain';
import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';

import type { Database } from '../../database/database';
import type { FeatureRow } from '../../database/tables/geo';
import type { Gazetteer } from '../gazetteer/gazetteer';
import { abbreviateWord, toSearchKey } from '../text/words';
import { findEnclosingTown, findHouseNumber, type ParsedAddress } from './parseAddress';
import { matchSearchQuery, type SearchQuery } from './searchConditions';
import { buildSearchResult } from './searchResults';

/** Bounds the work for a query as broad as "st". */
const MAX_SCANNED_FEATURE_COUNT = 1_000;
const MAX_RANKED_FEATURE_COUNT = 30;

/** A street has the position and town of the house whose number is nearest to the typed one. */
interface FeatureMatch extends Omit<FeatureRow, 'key' | 'streetKey' | 'terms'> {
  isExactHouse: boolean;
}

async function queryFeatures(database: Database, query: SearchQuery): Promise<FeatureMatch[]> {
  const houseNumber = findHouseNumber(query.words);
  const numericPart = houseNumber === null ? null : parseInt(houseNumber);

  const { rows } = await sql<FeatureMatch>`
    WITH scanned AS (
      SELECT name, house_number, street, street_key, town, zip_code, is_town_tagged, lat, lon
      FROM geo.features
      WHERE ${matchSearchQuery({ ...query, hasHouseNumber: houseNumber !== null })}
      LIMIT ${MAX_SCANNED_FEATURE_COUNT}
    ), ranked AS (
      SELECT * FROM scanned
      ORDER BY
        (
          SELECT 1 FROM geo.houses
          WHERE (street_key, town, numeric_part) = (scanned.street_key, scanned.town, ${numericPart})
          LIMIT 1
        ) NULLS LAST,
        length(coalesce(name, street))
      LIMIT ${MAX_RANKED_FEATURE_COUNT}
    )
    SELECT
      name, ranked.house_number, street, ranked.town,
      coalesce(house.house_number = ${houseNumber}, false) AS is_exact_house,
      coalesce(house.zip_code, ranked.zip_code) AS zip_code,
      coalesce(house.is_town_tagged, ranked.is_town_tagged) AS is_town_tagged,
      coalesce(house.lat, ranked.lat) AS lat,
      coalesce(house.lon, ranked.lon) AS lon
    FROM ranked
    LEFT JOIN LATERAL (
      SELECT * FROM geo.houses
      WHERE ${houseNumber !== null} AND (street_key, town) = (ranked.street_key, ranked.town)
      ORDER BY abs(numeric_part - ${numericPart}), house_number <> ${houseNumber}
      FETCH FIRST 1 ROW WITH TIES
    ) house ON true
  `.execute(database);

  return rows;
}

/** Returns the edit distance from the typed words to the closest way of writing the feature. */
function countEdits({ name, houseNumber, street, town }: FeatureMatch, words: string[]): number {
  const typedKey = words.map(abbreviateWord).join(' ');
  const spellings = name
    ? [[name], [houseNumber, street], [name, houseNumber, street]]
    : [[street], [findHouseNumber(words), street]];

  const editCounts = spellings.map((parts) => {
    const key = toSearchKey([...parts, town].join(' '));

    // The text may be unfinished, and a typo can make it a letter shorter or longer.
    return [-1, 0, 1].map((offset) => distance(typedKey, key.slice(0, typedKey.length + offset)));
  });

  return Math.min(...editCounts.flat());
}

function toSearchResult(
  match: FeatureMatch,
  town: string,
  query: SearchQuery,
  unit: string | undefined,
): GeoSearchResult {
  const { name, street, zipCode } = match;
  const typedNumber = findHouseNumber(query.words)?.toUpperCase();
  const formatAddress = (streetParts: unknown[], townParts: unknown[]) =>
    compact([streetParts, townParts].map((parts) => compact(parts).join(' '))).join(', ');

  if (name) {
    const address = formatAddress(street ? [match.houseNumber, street, unit] : [name], [
      town,
      zipCode,
    ]);
    return buildSearchResult(match, {
      source: 'business',
      coordinatePrecision: 'exact',
      address,
      name,
    });
  }

  if (match.isExactHouse) {
    const address = formatAddress([typedNumber, street, unit], [town, zipCode]);
    return buildSearchResult(match, { source: 'address', coordinatePrecision: 'exact', address });
  }

  const area = formatAddress([street], [town]);
  return buildSearchResult(match, {
    source: 'street',
    coordinatePrecision: 'street',
    address: formatAddress([typedNumber, street, unit], [town]),
    matchedArea: typedNumber ? area : null,
  });
}

const SOURCE_ORDER = ['address', 'business', 'street'];

/** Searches the imported addresses, businesses and streets, and returns the best match first. */
export async function searchFeatures(
  database: Database,
  gazetteer: Gazetteer,
  address: ParsedAddress,
  queries: SearchQuery[],
): Promise<GeoSearchResult[]> {
  const [locality] = address.localities;

  function rankMatch(match: FeatureMatch, query: SearchQuery) {
    const typedTown = findEnclosingTown(gazetteer, address, match);
    const result = toSearchResult(match, typedTown ?? match.town, query, address.unit);

    return {
      result,
      editCount: countEdits(match, query.words),
      isInOtherTown: typedTown === undefined,
      // A typed house number asks for a house. Without one, a street precedes the shops on it.
      sourceRank: SOURCE_ORDER.indexOf(result.source) * (findHouseNumber(query.words) ? 1 : -1),
      distanceM: locality ? calculateDistanceM(locality, match) : 0,
    };
  }

  const matches = await Promise.all(
    queries.map(async (query) =>
      (await queryFeatures(database, query)).map((match) => rankMatch(match, query)),
    ),
  );

  return sortBy(matches.flat(), ['editCount', 'isInOtherTown', 'sourceRank', 'distanceM']).map(
    ({ result }) => result,
  );
}
