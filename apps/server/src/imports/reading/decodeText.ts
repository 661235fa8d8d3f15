import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { SpreadsheetError } from './SpreadsheetError';

/** Detection takes half a second per megabyte, so it reads this far around the first accent. */
const SAMPLE_RADIUS_BYTES = 32_768;

const NON_ASCII_PATTERN = /\P{ASCII}/u;

/** What no English, Spanish or French word has, and a word read in the wrong encoding usually does. */
const GARBLED_WORD_PATTERNS = [
  // Another alphabet's letter, or a rare symbol: "JosŽ", "Gonz‡lez".
  /[^\p{ASCII}À-ÏÑ-Üß-ïñ-ü\u00AD¡¿«»°ºª©®™¼½¾£€‘’“”–—•…]/u,
  // Punctuation in place of a letter: "Mu–oz", "L—pez".
  /\p{L}[‘“”–—•™][\p{Ll}’—]|\p{Ll}—$/u,
  // An apostrophe that is no contraction, elision or possessive: "Garc’a", "D’az", "Manat’".
  /(\p{Lu}|\p{L}{2})’(?!(s|t|d|m|ll|re|ve)\b)[a-z]|[a-rt-z]’$/u,
  // An accented letter in the wrong case: "JoeÕs", "OÕBrien", "çvila", "GARCêA".
  /\p{Ll}[À-Ü]|[À-Ü]\p{Lu}\p{Ll}|(^|[-'])[çêëîò]|[çêîò]\p{Lu}/u,
];

function isGarbled(word: string): boolean {
  return GARBLED_WORD_PATTERNS.some((pattern) => pattern.test(word));
}

/** @throws {SpreadsheetError} `ambiguous_encoding`, with the first word that may be misread. */
function assertLegible(text: string): void {
  // Only Excel's "CSV (Macintosh)" ends lines with CR, and it never reads correctly.
  const isMacintosh = /\r(?![\r\n])/.test(text);

  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const words = NON_ASCII_PATTERN.test(line) ? line.split(/[\s,;|"]+/) : [];
    const value = words.find(
      (word) => NON_ASCII_PATTERN.test(word) && (isMacintosh || isGarbled(word)),
    );

    if (value) throw new SpreadsheetError('ambiguous_encoding', index + 1, value);
  }
}

export function decodeText(bytes: Buffer): string {
  const accentIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = Math.max(0, accentIndex - SAMPLE_RADIUS_BYTES);
  const encoding = detect(bytes.subarray(sampleStart, accentIndex + SAMPLE_RADIUS_BYTES));
  if (!encoding) throw new SpreadsheetError('unsupported_format');

  const text = iconv.decode(bytes, encoding);

  // Any other encoding is a guess, and Mac Roman is not among the candidates.
  if (!encoding.startsWith('UTF')) assertLegible(text);

  return text;
}
