import orderBy from 'lodash/orderBy.js';

import type { Gazetteer } from '../gazetteer/gazetteer';
import type { Town } from '../gazetteer/gazetteerFile';
import { REGION_NAMES } from '../gazetteer/regions';
import { ABBREVIATIONS } from '../text/abbreviations';
import { isHouseNumber, isTypoOf, toTownKey } from '../text/words';
import { listSuffixes, type Segments, splitRegion } from './splitAddress';

const MAX_TOWN_WORD_COUNT = 5;
const MIN_PREFIX_LENGTH = 2;

const TOWN_KEYS_BY_ALIAS = new Map([
  ['nyc', 'newyork'],
  ['newyorkcity', 'newyork'],
  ['quebeccity', 'quebec'],
]);

interface TownMatch {
  /** In descending order of population. */
  towns: Town[];
  /** What precedes the town. */
  remainder: Segments;
}

type TownSuffix = ReturnType<typeof listSuffixes>[number];

/** Rejects the towns in "12 Bristol Ct" (Bristol, CT) and in "12 Oak Lane" (Lane, KS). */
function canBeTown({ words, remainder, isWholeSegment }: TownSuffix): boolean {
  const isStreetName = remainder.at(-1)?.every(isHouseNumber);
  const isStreetType = words.every((word) => ABBREVIATIONS.has(word));

  return isWholeSegment || !(isStreetName || isStreetType);
}

/** Returns the towns that `listTowns` finds for the longest suffix of the address. */
function matchSuffix(
  segments: Segments,
  listTowns: (suffix: TownSuffix) => Town[],
): TownMatch | null {
  for (const suffix of listSuffixes(segments, MAX_TOWN_WORD_COUNT).filter(canBeTown)) {
    const towns = listTowns(suffix);
    if (towns.length > 0) return { towns, remainder: suffix.remainder };
  }

  return null;
}

/** Reads the end of the address as "town, region", or else as a town alone. */
function matchAddressEnd(
  segments: Segments,
  listTowns: (suffix: TownSuffix, hasRegion: boolean) => Town[],
): TownMatch | null {
  const { region, remainder = [] } = splitRegion(segments) ?? {};
  const regionalMatch = matchSuffix(remainder, (suffix) =>
    listTowns(suffix, true).filter((town) => town.region === region),
  );
  if (regionalMatch) return regionalMatch;

  // "New York" is the city after a street address, and the state after an unknown town.
  const precedingWord = remainder.at(-1)?.[0];
  const isRegion = precedingWord !== undefined && !isHouseNumber(precedingWord);
  const regionWordCount = isRegion ? segments.flat().length - remainder.flat().length : 0;

  return matchSuffix(segments, (suffix) =>
    suffix.words.length > regionWordCount ? listTowns(suffix, false) : [],
  );
}

function listNamedTowns(gazetteer: Gazetteer, words: string[]): Town[] {
  const key = toTownKey(words);

  return gazetteer.townsByKey.get(TOWN_KEYS_BY_ALIAS.get(key) ?? key) ?? [];
}

/** Finds the towns whose whole name ends the address. */
export function matchTowns(gazetteer: Gazetteer, segments: Segments): TownMatch | null {
  return matchAddressEnd(segments, ({ words }) => listNamedTowns(gazetteer, words));
}

function listSimilarTowns({ townsByKey }: Gazetteer, words: string[]): Town[] {
  const typedKey = toTownKey(words);
  if (typedKey.length < MIN_PREFIX_LENGTH || /^\d/.test(typedKey)) return [];

  const completions: Town[] = [];
  const corrections: Town[] = [];
  townsByKey.forEach((towns, key) => {
    if (key.startsWith(typedKey)) completions.push(...towns);
    else if (isTypoOf(typedKey, key)) corrections.push(...towns);
  });

  const groups = townsByKey.has(typedKey) ? [completions] : [completions, corrections];
  return groups.flatMap((towns) => orderBy(towns, 'population', 'desc'));
}

/** Reads the last word as a region that is still being typed: "Dallas, Tex". */
function matchPartialRegion(gazetteer: Gazetteer, segments: Segments): TownMatch | null {
  const { words = [], remainder = [] } = listSuffixes(segments, 1)[0] ?? {};

  return matchSuffix(remainder, (suffix) =>
    listNamedTowns(gazetteer, suffix.isWholeSegment ? suffix.words : []).filter((town) =>
      REGION_NAMES[town.region]?.toLowerCase().startsWith(words.join('')),
    ),
  );
}

/** Finds the towns whose name the address ends with in part, or with a typo. */
export function suggestTowns(gazetteer: Gazetteer, segments: Segments): TownMatch | null {
  const partialRegionMatch = matchPartialRegion(gazetteer, segments);
  if (partialRegionMatch && segments.length > 1) return partialRegionMatch;

  // In "12 Oak St, CA" the last segment is a region, and not the start of Calgary.
  const endsWithRegion = segments.length > 1 && splitRegion(segments) !== null;
  const similarMatch = matchAddressEnd(segments, ({ words, isWholeSegment }, hasRegion) =>
    hasRegion || (isWholeSegment && !endsWithRegion) ? listSimilarTowns(gazetteer, words) : [],
  );

  return similarMatch ?? partialRegionMatch;
}
