import { REGION_NAMES } from '../gazetteer/regions';
import { splitWords } from '../text/words';

const MAX_REGION_WORD_COUNT = 3;

const COUNTRY_PATTERN =
  /[ ,]+(?:u\.?s\.?(?:a\.?)?|united states(?: of america)?|(?<!little |la )canada)$/i;
const CANADIAN_POSTAL_CODE_PATTERN = /[ ,]+[a-z]\d[a-z] ?\d[a-z]\d$/i;
// After the code of a state whose ZIP codes start with 0, a spreadsheet may have dropped that 0.
const ZIP_CODE_PATTERN =
  /(?<!box )\b(\d{5}|(?<=\b(?:CT|MA|ME|NH|NJ|RI|VT),? )\d{4})(?:[- ]?\d{4})?$/i;
const UNFINISHED_ZIP_CODE_PATTERN = /(?<=,[a-z ]* [a-z]{2}) \d{1,4}$/i;
const UNIT_PATTERN =
  /(?<=[ ,])(?:#|(?:apt|bldg|building|dock|gate|lot|ste|suite|unit)\b\.? ?#?) ?(?:[a-z]?-?\d[\w-]*|[a-z])\b/i;

const REGIONS_BY_SPELLING = new Map(
  Object.entries(REGION_NAMES).flatMap(([code, name]) =>
    [code, name].map((spelling) => [splitWords(spelling).join(' '), code] as const),
  ),
);

/** The words of each comma-separated part of an address. */
export type Segments = string[][];

export interface AddressParts {
  /** Without the unit, the postal code and the country. */
  segments: Segments;
  /** Such as "Suite 200", as typed. */
  unit: string | undefined;
  zipCode: string | undefined;
}

export function splitAddress(text: string): AddressParts {
  const line = text
    .replace(/[\n;]/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/[ ,.]+$/, '')
    .replace(COUNTRY_PATTERN, '')
    .replace(CANADIAN_POSTAL_CODE_PATTERN, '');
  const parts = line
    .replace(ZIP_CODE_PATTERN, '')
    .replace(UNFINISHED_ZIP_CODE_PATTERN, '')
    .replace(UNIT_PATTERN, ',')
    .split(',');

  return {
    segments: parts.map(splitWords).filter((words) => words.length > 0),
    unit: UNIT_PATTERN.exec(line)?.[0],
    zipCode: ZIP_CODE_PATTERN.exec(line)?.[1]?.padStart(5, '0'),
  };
}

/** Lists each way to take up to `maxWordCount` words off the last segment, the longest first. */
export function listSuffixes(segments: Segments, maxWordCount: number) {
  const lastSegment = segments.at(-1) ?? [];

  return lastSegment
    .map((_word, index) => ({
      words: lastSegment.slice(index),
      remainder: [...segments.slice(0, -1), lastSegment.slice(0, index)].filter(
        (words) => words.length > 0,
      ),
      isWholeSegment: index === 0,
    }))
    .slice(-maxWordCount);
}

/** Returns the state or province that the address ends with, and the segments before it. */
export function splitRegion(segments: Segments): { region: string; remainder: Segments } | null {
  for (const { words, remainder } of listSuffixes(segments, MAX_REGION_WORD_COUNT)) {
    const region = REGIONS_BY_SPELLING.get(words.join(' '));
    if (region) return { region, remainder };
  }

  return null;
}
