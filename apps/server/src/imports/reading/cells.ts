import { validateIdentifier } from '@tiedown/domain/src/identifiers/validateIdentifier';

export interface Row {
  /** The row number that a spreadsheet program shows. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: Row[];
}

/** Exports write `="02128"` or `'02128` to stop Excel from converting a value. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(?=[=+@-]|\d\S*$)/s;
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

/** Gives text that looks the same one spelling. Line breaks are kept. */
export function normalizeCell(text: string): string {
  return text
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/[\s\p{Control}]+/gu, ' ').trim())
    .filter(Boolean)
    .join('\n')
    .replace(TEXT_MARKER_PATTERN, '$1')
    .trim();
}

/** False also for a row of dashes or other punctuation. */
export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

export function isVin(cell: string): boolean {
  return /\d/.test(cell) && validateIdentifier(cell, 'vin').status !== 'format_error';
}
