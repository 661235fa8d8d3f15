// Prefixes and one-letter deletions of each word are stored as lexemes of their own, so a search
// needs only exact index lookups. Two words that are one typo apart share a deletion, or one is a
// deletion of the other (the symmetric delete method).
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { ABBREVIATIONS } from './abbreviations';
import { abbreviateWord, isTypoOf, splitWords } from './words';

const PREFIX_MARKER = '>';
const DELETION_MARKER = '~';
const TOWN_MARKER = '@';
const STREET_LEXEME = '#street';

const MAX_WORD_LENGTH = 16;
/** A shorter word is a prefix only while it is being typed: "K St" must not find Kenyon Street. */
const INNER_PREFIX_PATTERN = /^\D{3,}$/;
const TYPO_TOLERANT_PATTERN = /^\D{4,}$/;

export interface TermQuery {
  /** From `splitWords`. Every word must match, in any order. */
  words: string[];
  allowsTypos: boolean;
  /** Whether the first word is a house number, which a street matches without containing it. */
  hasHouseNumber?: boolean;
}

function toPrefixLexeme(marker: string, word: string): string {
  return marker + Array.from(word).slice(0, MAX_WORD_LENGTH).join('');
}

function listPrefixLexemes(marker: string, word: string): string[] {
  const letters = Array.from(word).slice(0, MAX_WORD_LENGTH);

  return range(letters.length).map((index) => marker + letters.slice(0, index + 1).join(''));
}

function listDeletions(word: string): string[] {
  if (!TYPO_TOLERANT_PATTERN.test(word) || word.length > MAX_WORD_LENGTH) return [];

  const letters = Array.from(word);
  return range(letters.length).map((index) => letters.toSpliced(index, 1).join(''));
}

/** Words hold only letters and digits, so a lexeme needs no escaping inside its quotes. */
function joinLexemes(lexemes: string[], separator: string): string {
  return uniq(lexemes)
    .map((lexeme) => `'${lexeme}'`)
    .join(separator);
}

function listWordLexemes(word: string): string[] {
  const canonicalWord = abbreviateWord(word);

  return [
    canonicalWord,
    ...listPrefixLexemes(PREFIX_MARKER, word),
    ...listDeletions(canonicalWord).map((deletion) => DELETION_MARKER + deletion),
  ];
}

/** Builds a tsvector literal. The words of `town` narrow a search, and cannot start one. */
export function buildSearchVector(text: string, { town = '', isStreet = false } = {}): string {
  const lexemes = [
    ...splitWords(text).flatMap(listWordLexemes),
    ...splitWords(town).flatMap((word) => listPrefixLexemes(TOWN_MARKER, word)),
    ...(isStreet ? [STREET_LEXEME] : []),
  ];

  return joinLexemes(lexemes, ' ');
}

function listAbbreviations(isMatch: (spelling: string) => boolean): string[] {
  return [...ABBREVIATIONS.keys()].filter(isMatch).map(abbreviateWord);
}

function listPrefixAlternatives(word: string): string[] {
  return [
    toPrefixLexeme(PREFIX_MARKER, word),
    ...listAbbreviations((spelling) => spelling.startsWith(word)),
  ];
}

function listTypoAlternatives(word: string): string[] {
  const deletions = listDeletions(word);

  return [
    ...deletions,
    ...[word, ...deletions].map((deletion) => DELETION_MARKER + deletion),
    ...listAbbreviations((spelling) => isTypoOf(word, spelling)),
  ];
}

/** Builds a tsquery literal for vectors from `buildSearchVector`. */
export function buildSearchQuery({ words, allowsTypos, hasHouseNumber }: TermQuery): string {
  const clauses = words.map((word, index) => {
    const isPrefix =
      index === words.length - 1 || (INNER_PREFIX_PATTERN.test(word) && !ABBREVIATIONS.has(word));

    const alternatives = [abbreviateWord(word)];
    if (isPrefix) alternatives.push(...listPrefixAlternatives(word));
    if (allowsTypos && !ABBREVIATIONS.has(word)) alternatives.push(...listTypoAlternatives(word));
    if (index === 0 && hasHouseNumber) alternatives.push(STREET_LEXEME);
    if (index > (hasHouseNumber ? 1 : 0)) alternatives.push(toPrefixLexeme(TOWN_MARKER, word));

    return `(${joinLexemes(alternatives, ' | ')})`;
  });

  return uniq(clauses).join(' & ');
}
