import deburr from 'lodash/deburr.js';

/** Folds letter case, accents and compatibility characters, such as full-width digits. */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase();
}
