import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

type Cell = string | number | boolean | Date | null;

export function buildWorkbook(rowsBySheetName: Record<string, Cell[][]>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'm/d/yy',
  }));

  return writeExcelFile(sheets).toBuffer();
}

/** Builds an archive of `unpackedBytes` zeros whose headers both state a size of 100 bytes. */
export function buildMisdeclaredArchive(unpackedBytes: number): Buffer {
  const archive = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(unpackedBytes) }),
  );

  archive.writeUInt32LE(100, 22);
  archive.writeUInt32LE(100, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}
