import { MAX_UNPACKED_SPREADSHEET_BYTES } from '@tiedown/domain/src/model/limits';
import { zipSync } from 'fflate';
import min from 'lodash/min.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import readExcelFile, { type SheetData } from 'read-excel-file/node';
import yauzl from 'yauzl';

import { hasContent, normalizeCell, type Row, type Sheet } from './cells';
import { MAX_SHEET_ROW_COUNT } from './findTable';
import { SpreadsheetError } from './SpreadsheetError';

/** Of all sheets together. A sheet that is not imported, such as a rate table, can be long. */
const MAX_WORKBOOK_ROW_COUNT = 50_000;

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** From a row's first value or inline text to the row's end. A tag can have a namespace prefix. */
const FILLED_ROW_PATTERN = /<(?:\w+:)?[vt]>[^<].*?(?:<\/(?:\w+:)?row>|$)/gs;

/**
 * Returns the archive's files by path. An archive can misstate its sizes, so the limit applies to
 * the bytes as they are inflated.
 */
async function inflateArchive(content: Buffer): Promise<Map<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(content, { validateEntrySizes: false });
  const files = new Map<string, Buffer>();
  let remainingBytes = MAX_UNPACKED_SPREADSHEET_BYTES;

  for await (const entry of archive.eachEntry()) {
    const stream: AsyncIterable<Buffer> = await archive.openReadStreamPromise(entry);
    const chunks: Buffer[] = [];

    for await (const chunk of stream) {
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) throw new SpreadsheetError('unpacked_too_large');
      chunks.push(chunk);
    }
    files.set(entry.fileName, Buffer.concat(chunks));
  }

  return files;
}

/** Counts rows in the raw XML, because parsing a workbook far past the limit takes seconds. */
function assertRowCounts(files: Map<string, Buffer>): void {
  const rowCounts = [...files]
    .filter(([path]) => WORKSHEET_PATH_PATTERN.test(path))
    .flatMap(([, xml]) => xml.toString('latin1').match(FILLED_ROW_PATTERN)?.length ?? []);

  if ((min(rowCounts) ?? 0) > MAX_SHEET_ROW_COUNT || sum(rowCounts) > MAX_WORKBOOK_ROW_COUNT) {
    throw new SpreadsheetError('too_many_rows');
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);

  return typeof value === 'string' ? normalizeCell(value) : '';
}

function countCharacters(data: SheetData): number {
  return sumBy(data, (values) =>
    sumBy(values, (value) => (typeof value === 'string' ? value.length : 0)),
  );
}

function listRows(data: SheetData): Row[] {
  return data.flatMap((values, index) => {
    const cells = values.map(formatCell);

    return hasContent(cells) ? { line: index + 1, cells } : [];
  });
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const files = await inflateArchive(content);
  assertRowCounts(files);

  // The parser gets an uncompressed archive, so that it inflates nothing past the limit.
  const archive = zipSync(Object.fromEntries(files), { level: 0 });
  const sheets = await readExcelFile(Buffer.from(archive.buffer));

  // A workbook stores a repeated text once, so its cells can be far larger than its files.
  if (sumBy(sheets, ({ data }) => countCharacters(data)) > MAX_UNPACKED_SPREADSHEET_BYTES) {
    throw new SpreadsheetError('unpacked_too_large');
  }

  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: listRows(data) }));
}
