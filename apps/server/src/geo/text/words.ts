import { distance } from 'fastest-levenshtein';
import deburr from 'lodash/deburr.js';

import { ABBREVIATIONS } from './abbreviations';

const ORDINAL_PATTERN = /^(\d+)(?:st|nd|rd|th)$/;
const HOUSE_NUMBER_PATTERN = /^\d{1,6}[a-z]?$/;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TWO_TYPO_WORD_LENGTH = 9;

/** Splits into lower-case words of letters and digits: "O'Fallon N.W." gives ofallon, nw. */
export function splitWords(text: string): string[] {
  const plainText = deburr(text)
    .toLowerCase()
    .replace(/['’]|(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/\b(north|south)[ -](east|west)\b/g, '$1$2');

  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the form in which a word is compared: "street" gives st, and "14th" gives 14. */
export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word.replace(ORDINAL_PATTERN, '$1');
}

/** Returns a key that is equal for spellings that differ in case, punctuation or abbreviation. */
export function toSearchKey(text: string): string {
  return splitWords(text).map(abbreviateWord).join(' ');
}

/** Also ignores spaces, which vary in town names: La Grange, LaGrange. */
export function toTownKey(words: string[]): string {
  return words.map(abbreviateWord).join('');
}

export function isHouseNumber(word: string): boolean {
  return HOUSE_NUMBER_PATTERN.test(word);
}

function sortLetters(word: string): string {
  return Array.from(word).sort().join('');
}

/** Allows one wrong, missing, extra or displaced letter, and two in a long word. */
export function isTypoOf(typed: string, word: string): boolean {
  if (word.length < MIN_TYPO_WORD_LENGTH || Math.abs(typed.length - word.length) > 1) return false;

  const editCount = distance(typed, word);
  if (editCount !== 2) return editCount < 2;

  return word.length >= MIN_TWO_TYPO_WORD_LENGTH || sortLetters(typed) === sortLetters(word);
}
