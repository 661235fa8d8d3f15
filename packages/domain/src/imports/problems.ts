import { z } from 'zod';

import { IMPORT_FIELDS } from './fields';

/** A line with one of these is not imported until it is corrected. */
const ERROR_CODES = [
  'extra_cells',
  'unreadable_text',
  'text_too_long',
  'number_truncated',
  'identifier_missing',
  'identifier_length',
  'identifier_repeated',
  'id_kind_unknown',
  'vin_length',
  'vin_forbidden_letter',
  'vin_character',
  'year_invalid',
  'boolean_invalid',
  'email_invalid',
  'date_invalid',
  'date_ambiguous',
  'address_not_found',
  'address_ambiguous',
] as const;

/** A line with one of these is imported unless it is skipped. */
const WARNING_CODES = [
  'vin_check_digit',
  'class_unknown',
  'date_unlikely',
  'date_differs',
  'reference_missing',
  'reference_in_use',
  'on_other_line',
  'on_open_move',
  'on_completed_move',
] as const;

export const importProblemSchema = z.object({
  /** The row number that a spreadsheet program shows. */
  line: z.int(),
  code: z.enum([...ERROR_CODES, ...WARNING_CODES]),
  /** Null if the problem is in no single cell. */
  field: z.enum(IMPORT_FIELDS).nullable(),
  value: z.string(),
  /** The other line or move, the limit or the candidate towns that the message names. */
  detail: z.string().nullable(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export function isImportError({ code }: ImportProblem): boolean {
  return ERROR_CODES.some((errorCode) => errorCode === code);
}

/** The fields beside `code` and `message` in the error response to a file that cannot be read. */
export const spreadsheetRefusalSchema = z.object({
  reason: z.enum([
    'file_too_large',
    'unpacked_too_large',
    'too_many_rows',
    'too_many_columns',
    'unsupported_format',
    'macintosh_csv',
    'unclosed_quote',
    'no_rows',
  ]),
  line: z.int().optional(),
});
export type SpreadsheetRefusal = z.infer<typeof spreadsheetRefusalSchema>;
