import {
  type ColumnMapping,
  emailSchema,
  type ImportChoices,
  type ImportField,
  type ImportProblem,
  MAX_NAME_LENGTH,
} from '@tiedown/domain';
import truncate from 'lodash/truncate.js';

import { normalizeCell } from '../reading/cells';
import type { TableRow } from '../reading/findTable';

/** What people and programs write for "no value". */
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/a|null|none|nan|tb[ad]|unknown)$/i;

/** A spreadsheet saves a long number as 1.23457E+11, which has lost its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

/** A character that could not be decoded, or the error of a formula. */
const UNREADABLE_TEXT_PATTERN = /\uFFFD|^#(REF!|VALUE!|NAME\?|DIV\/0!|#+)$/;

/** Undoes "2003.0" and "40,112,233". A single separator stays: "100,101" may be two numbers. */
function removeNumberFormat(text: string): string {
  return text
    .replace(/\p{Decimal_Number}/gu, (digit) => digit.normalize('NFKC'))
    .replace(/^(\d+)[.,]00?$/, '$1')
    .replace(/^\d{1,3}([., ]\d{3}){2,}$/, (number) => number.replace(/\D/g, ''));
}

export type LineReader = ReturnType<typeof createLineReader>;

/** Reads a row's cells by field, and collects their problems. An empty or invalid cell gives null. */
export function createLineReader(
  { line, cells, hasExtraCells }: TableRow,
  mapping: ColumnMapping,
  corrections: ImportChoices['corrections'] = [],
) {
  const problems: ImportProblem[] = [];

  function getCell(field: ImportField): string {
    const correction = corrections.findLast((candidate) => candidate.field === field);
    const text = correction
      ? normalizeCell(correction.value)
      : (cells[mapping.indexOf(field)] ?? '');

    return PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }

  function reportProblem(
    code: ImportProblem['code'],
    field: ImportField | null,
    { value = field ? getCell(field) : '', detail = null }: Partial<ImportProblem> = {},
  ): null {
    problems.push({
      line,
      code,
      field,
      value: truncate(value, { length: MAX_NAME_LENGTH }),
      detail,
    });
    return null;
  }

  function readText(field: ImportField, maxLength: number): string | null {
    const text = getCell(field);
    if (text.length > maxLength) {
      return reportProblem('text_too_long', field, { detail: String(maxLength) });
    }
    if (UNREADABLE_TEXT_PATTERN.test(text)) return reportProblem('unreadable_text', field);

    return text || null;
  }

  function readName(field: ImportField): string | null {
    return readText(field, MAX_NAME_LENGTH)?.replaceAll('\n', ' ') ?? null;
  }

  /** Reads text that a spreadsheet may have taken for a number, such as a stock number. */
  function readCode(field: ImportField): string | null {
    if (SCIENTIFIC_NOTATION_PATTERN.test(getCell(field))) {
      return reportProblem('number_truncated', field);
    }

    const text = readName(field);
    return text && removeNumberFormat(text);
  }

  function readEmail(field: ImportField): string | null {
    const text = readName(field);

    return text && (emailSchema.safeParse(text).data ?? reportProblem('email_invalid', field));
  }

  if (hasExtraCells) reportProblem('extra_cells', null, { value: cells.join(' | ') });

  return { line, problems, getCell, reportProblem, readText, readName, readCode, readEmail };
}
