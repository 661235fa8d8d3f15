import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';
import jschardet from 'jschardet';

import { isVin, type Sheet } from './cells';
import { findTable, type Table } from './findTable';
import { parseDelimitedText } from './parseDelimitedText';
import { readWorkbook } from './readWorkbook';
import { SpreadsheetError } from './SpreadsheetError';

const ZIP_SIGNATURE = '504b0304';

/** The first bytes of .xls and password-protected workbooks, PDF, PNG and JPEG. */
const UNSUPPORTED_SIGNATURE_PATTERN = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

/** With more candidates, a short Windows-1252 file can be taken for Cyrillic or Greek. */
const DETECTION_OPTIONS = {
  detectEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'],
  minimumThreshold: 0,
};

export interface SpreadsheetInput {
  /** A file's bytes, or pasted text. */
  content: Uint8Array | string;
  /** Null chooses the first sheet with a VIN. */
  sheetIndex: number | null;
}

export interface Spreadsheet extends Table {
  sheetNames: string[];
  sheetIndex: number;
}

/** Excel's "CSV (Macintosh)" ends its lines with CR, and has accents that the decoder misreads. */
function isAccentedMacintoshCsv(bytes: Buffer): boolean {
  const firstLineEnd = /\r*\n|\r/.exec(bytes.toString('latin1'))?.[0];

  // UTF-16 has NUL bytes.
  return firstLineEnd === '\r' && !isUtf8(bytes) && !bytes.includes(0);
}

async function readSheets(content: SpreadsheetInput['content']): Promise<Sheet[]> {
  if (typeof content === 'string') return [{ name: '', rows: parseDelimitedText(content) }];

  const bytes = Buffer.from(content);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) {
    throw new SpreadsheetError('unsupported_format');
  }
  if (isAccentedMacintoshCsv(bytes)) throw new SpreadsheetError('macintosh_csv');

  // The detector names no encoding for text without accents.
  return readSheets(
    iconv.decode(bytes, jschardet.detect(bytes, DETECTION_OPTIONS).encoding || 'ascii'),
  );
}

/** @throws {SpreadsheetError} If the content is no table, or is past a limit. */
export async function readSpreadsheet({
  content,
  sheetIndex,
}: SpreadsheetInput): Promise<Spreadsheet> {
  const allSheets = await readSheets(content).catch((error: unknown) => {
    throw error instanceof SpreadsheetError ? error : new SpreadsheetError('unsupported_format');
  });

  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  const sheet =
    sheetIndex === null
      ? (sheets.find(({ rows }) => rows.some(({ cells }) => cells.some(isVin))) ?? sheets[0])
      : sheets[sheetIndex];
  if (!sheet) throw new SpreadsheetError('no_rows');

  return {
    ...findTable(sheet.rows),
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex: sheets.indexOf(sheet),
  };
}
