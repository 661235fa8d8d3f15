import deburr from 'lodash/deburr';

/** Removes accents and case, so that a search for "pena" finds "Peña". */
export function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}
