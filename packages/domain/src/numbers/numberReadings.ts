import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

/** `1,234.50` and `1.234,50`, each also without grouping or grouped by spaces. */
const NOTATION_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:,(\d*))?$/,
];

/** The digits before and after the decimal separator. */
interface NumberReading {
  whole: string;
  fraction: string;
}

/** Lists the readings of a typed number, fewest decimals first: two for `1,234`, none for `1,2,3`. */
export function listNumberReadings(numberText: string): NumberReading[] {
  const readings = NOTATION_PATTERNS.flatMap((pattern) => {
    const [, whole = '', fraction = ''] = pattern.exec(numberText) ?? [];

    return whole || fraction ? [{ whole: whole.replace(/\D/g, ''), fraction }] : [];
  });

  return sortBy(uniqBy(readings, 'whole'), ({ fraction }) => fraction.length);
}

/** Reads an odometer or hour meter. Neither shows three decimals, so `84,212` is a whole number. */
export function parseMeterReading(text: string): number | undefined {
  const [reading] = listNumberReadings(text.trim());

  return reading && Number(`${reading.whole}.${reading.fraction}`);
}
