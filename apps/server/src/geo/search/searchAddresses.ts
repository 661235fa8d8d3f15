import { calculateDistanceM, type GeoSearchResult, parseCoordinates } from '@tiedown/domain';
import uniqBy from 'lodash/uniqBy.js';
import uniqWith from 'lodash/uniqWith.js';

import type { Database } from '../../database/database';
import { type Gazetteer, loadGazetteer } from '../gazetteer/gazetteer';
import { searchEarlierStops } from './earlierStops';
import { suggestTowns } from './matchTowns';
import { parseAddress, type ParsedAddress } from './parseAddress';
import type { SearchQuery } from './searchConditions';
import { searchFeatures } from './searchFeatures';
import { buildCoordinatesResult, buildLocalityResult } from './searchResults';

const MAX_RESULT_COUNT = 10;
/** Towns and ZIP codes rank last, and keep this many results however much else matches. */
const RESERVED_LOCALITY_COUNT = 3;
const DUPLICATE_DISTANCE_M = 300;
const ZIP_PREFIX_PATTERN = /^\d{3,4}$/;

function searchZipPrefix(gazetteer: Gazetteer, prefix: string): GeoSearchResult[] {
  return [...gazetteer.zipAreasByCode.values()]
    .filter((area) => area.zipCode.startsWith(prefix))
    .slice(0, RESERVED_LOCALITY_COUNT)
    .map((area) => buildLocalityResult(area, null));
}

function searchLocalities(gazetteer: Gazetteer, address: ParsedAddress): GeoSearchResult[] {
  const { text, streetWords, localities } = address;
  if (ZIP_PREFIX_PATTERN.test(text)) return searchZipPrefix(gazetteer, text);

  const results = localities
    .slice(0, MAX_RESULT_COUNT)
    .map((locality) => buildLocalityResult(locality, streetWords.length > 0 ? text : null));
  if (localities.length > 0 && (streetWords.length > 0 || address.zipCode)) return results;

  const { towns = [], remainder = [] } = suggestTowns(gazetteer, address.segments) ?? {};
  const suggestions = towns
    .slice(0, MAX_RESULT_COUNT)
    .map((town) => buildLocalityResult(town, remainder.length > 0 ? text : null));

  // A word can be both a town's name and the start of a larger town's: Spring, Springfield.
  return [...results.slice(0, 1), ...suggestions, ...results.slice(1)];
}

/** "12 Franklin NE" is a street in the north-east or a town in Nebraska, so both are tried. */
function listQueries(
  address: ParsedAddress,
  localityResults: GeoSearchResult[],
  allowsTypos: boolean,
): SearchQuery[] {
  const queries = [
    {
      words: address.streetWords,
      centres: localityResults.filter((result) => result.matchedArea !== null),
      allowsTypos,
    },
    {
      words: address.segments.flat(),
      centres: address.zipCode ? address.localities : [],
      allowsTypos,
    },
  ];

  return uniqBy(queries, ({ words }) => words.join()).filter(({ words }) => words.length > 0);
}

function removeDuplicates(results: GeoSearchResult[]): GeoSearchResult[] {
  return uniqWith(
    results,
    (result, earlier) =>
      result.address === earlier.address &&
      (result.name === null || result.name === earlier.name) &&
      (result.source === 'street' || calculateDistanceM(result, earlier) < DUPLICATE_DISTANCE_M),
  );
}

/** Searches the organisation's earlier stops, then the imported extract, then towns and ZIP codes. */
export async function searchAddresses(
  database: Database,
  orgId: string,
  text: string,
): Promise<GeoSearchResult[]> {
  const position = parseCoordinates(text);
  if (position) return [buildCoordinatesResult(position)];

  const gazetteer = await loadGazetteer();
  const address = parseAddress(gazetteer, text);
  const localityResults = removeDuplicates(searchLocalities(gazetteer, address));

  async function searchDatabase({ allowsTypos }: { allowsTypos: boolean }) {
    const queries = listQueries(address, localityResults, allowsTypos);
    const namesOnlyLocality = address.hasExplicitLocality && address.streetWords.length === 0;

    const results = await Promise.all([
      ...queries.map((query) => searchEarlierStops(database, orgId, query)),
      searchFeatures(database, gazetteer, address, namesOnlyLocality ? [] : queries),
    ]);
    return removeDuplicates(results.flat());
  }

  const strictResults = await searchDatabase({ allowsTypos: false });
  const isSpelledCorrectly =
    address.streetWords.length === 0 || strictResults.some((result) => result.matchedArea === null);
  const results = isSpelledCorrectly ? strictResults : await searchDatabase({ allowsTypos: true });

  const reservedCount = Math.min(localityResults.length, RESERVED_LOCALITY_COUNT);
  return removeDuplicates([
    ...results.slice(0, MAX_RESULT_COUNT - reservedCount),
    ...localityResults,
  ]).slice(0, MAX_RESULT_COUNT);
}
