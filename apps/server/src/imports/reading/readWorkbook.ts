import { MAX_UNPACKED_SPREADSHEET_BYTES } from '@tiedown/domain/src/model/limits';
import { zipSync } from 'fflate';
import sumBy from 'lodash/sumBy.js';
import readExcelFile, { type SheetData } from 'read-excel-file/node';
import yauzl from 'yauzl';

import { hasContent, normalizeCell, type Row, type Sheet } from './cells';
import { SpreadsheetError } from './SpreadsheetError';

/**
 * Returns an uncompressed copy of the archive. An archive can misstate its sizes, so the limit
 * applies to the bytes as they are inflated, and the workbook parser inflates nothing itself.
 */
async function inflateArchive(content: Buffer): Promise<Buffer> {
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

  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }).buffer);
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
  const sheets = await readExcelFile(await inflateArchive(content));

  // A workbook stores a repeated text once, so its cells can be far larger than its files.
  if (sumBy(sheets, ({ data }) => countCharacters(data)) > MAX_UNPACKED_SPREADSHEET_BYTES) {
    throw new SpreadsheetError('unpacked_too_large');
  }

  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: listRows(data) }));
}
