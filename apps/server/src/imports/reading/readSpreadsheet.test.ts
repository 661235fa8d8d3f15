import { readSample } from '@tiedown/dev/testing/imports/samples';
import { buildMisdeclaredArchive, buildWorkbook } from '@tiedown/dev/testing/imports/workbooks';
import { MAX_SPREADSHEET_ROW_COUNT, MAX_UNPACKED_SPREADSHEET_BYTES } from '@tiedown/domain';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { normalizeCell } from './cells';
import { readSpreadsheet } from './readSpreadsheet';
import { SpreadsheetError } from './SpreadsheetError';

const VIN = '1HGCM82633A004352';
const TEXT = readSample('broker.csv').toString().replace('Bayview', 'Peña’s');
const [HEADER] = TEXT.split('\n');

function readContent(content, sheetIndex = null) {
  return readSpreadsheet({ content, sheetIndex });
}

/** Returns each row as an object of its recognised fields. */
async function readRecords(content) {
  const { rows, recognisedMapping } = await readContent(content);

  return rows.map(({ cells, hasExtraCells }) => ({
    hasExtraCells,
    ...Object.fromEntries(
      recognisedMapping.flatMap((field, index) => (field ? [[field, cells[index]]] : [])),
    ),
  }));
}

describe('text', () => {
  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT.replace('’', '\x92'), 'latin1')],
    ['UTF-8 with CR line ends', Buffer.from(TEXT.replaceAll('\n', '\r'))],
    ['UTF-16 with CRLF', Buffer.from(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}`, 'utf16le')],
    [
      'Windows-1252 with CRLF',
      Buffer.from(TEXT.replace('’', '\x92').replaceAll('\n', '\r\n'), 'latin1'),
    ],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['no-break spaces', TEXT.replaceAll(' ', '\u00A0')],
    ['mixed line ends', TEXT.replace('\n', '\r\n').replace('No\n', 'No\r')],
    ['a space after each separator', TEXT.replace(/,(?! )/g, ', ')],
    ['title rows', `Weekly loads; north\nCustomer,Acme\n\n${TEXT}`],
    ['a separator line', `sep=,\n${TEXT}`],
    ['a header in capitals', TEXT.replace(HEADER, HEADER.toUpperCase())],
    ['a repeated header', `${TEXT}${HEADER}\n`],
    ['empty rows', TEXT.replaceAll('\n', '\n,,,\n  \n')],
  ])('reads %s like the clean file', async (_case, content) => {
    expect(await readRecords(content)).toEqual(await readRecords(TEXT));
  });

  test('does not take two Windows-1252 accents in a row for Cyrillic', async () => {
    const { rows } = await readContent(Buffer.from(`VIN,Customer\n${VIN},Zúñiga`, 'latin1'));

    expect(rows[0].cells).toEqual([VIN, 'Zúñiga']);
  });

  test('returns the cells that were written, in any dialect', async () => {
    const cells = fc.string({ unit: fc.constantFrom(...'ab1é ,;|\t"\n') });
    const options = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
      quoted: fc.boolean(),
      bom: fc.boolean(),
    });

    const property = fc.asyncProperty(
      fc.array(fc.tuple(cells, fc.constant(VIN), cells), { minLength: 1 }),
      options,
      async (rows, dialect) => {
        const text = stringify([['Customer', 'VIN', 'Notes'], ...rows], {
          ...dialect,
          quoted_match: /\n/,
        });

        const table = await readContent(text);

        expect(table.rows.map((row) => row.cells)).toEqual(
          rows.map((row) => row.map(normalizeCell)),
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('numbers lines as a spreadsheet program does', async () => {
    const { rows } = await readContent(`Title\n\nVIN,Notes\n${VIN},"two\nlines"\n\n${VIN},`);

    expect(rows.map(({ line }) => line)).toEqual([4, 6]);
  });

  test.each([
    ['one line', TEXT.replaceAll('"', ''), [false, false, true]],
    [
      'every line, before an empty last cell',
      `VIN,Customer,Colour,Notes\n${VIN},Acme, Inc.,Red,`,
      [true],
    ],
  ])('flags cells shifted by an unquoted separator in %s', async (_case, text, expected) => {
    expect((await readRecords(text)).map((row) => row.hasExtraCells)).toEqual(expected);
  });

  test('keeps the first row of a table without a header', async () => {
    const { rows, recognisedMapping } = await readContent(`Acme\t1HGCM82633A00435O\nAcme\t${VIN}`);

    expect({ rowCount: rows.length, recognisedMapping }).toEqual({
      rowCount: 2,
      recognisedMapping: [null, 'identifier'],
    });
  });
});

describe('columns', () => {
  test.each([
    [
      'VIN,Origin,City,Destination,City',
      ['pickupAddress', 'pickupCity', 'dropoffAddress', 'dropoffCity'],
    ],
    [
      ',Pickup,,Delivery,\nVIN,City,ZIP,City,ZIP',
      ['pickupCity', 'pickupZip', 'dropoffCity', 'dropoffZip'],
    ],
    ['VIN,Date,Shipper,pickup_date,Customer', [null, null, 'plannedDate', 'customerName']],
    [
      'VIN,Stock No.,Delivery Date,Ciudad de entrega,Price',
      ['stockNumber', null, 'dropoffCity', null],
    ],
  ])('recognises %j', async (header, fields) => {
    const { recognisedMapping } = await readContent(`${header}\n${VIN},a,b,c,d`);

    expect(recognisedMapping).toEqual(['identifier', ...fields]);
  });
});

describe('workbooks', () => {
  const LONG_SHEET = Array(MAX_SPREADSHEET_ROW_COUNT + 100).fill([1]);
  const SHEETS = {
    Cover: [['Weekly loads']],
    Loads: [
      ['Title'],
      [],
      ['VIN', 'Ship date', 'Pickup ZIP', 'Inop'],
      [VIN, new Date('2027-02-03'), 2128, true],
    ],
  };

  test('reads typed cells from the first sheet with a VIN', async () => {
    const { rows } = await readContent(await buildWorkbook(SHEETS));

    expect(rows).toMatchObject([{ line: 4, cells: [VIN, '2027-02-03', '2128', 'true'] }]);
  });

  test('reads the chosen sheet', async () => {
    const { rows } = await readContent(
      await buildWorkbook({ ...SHEETS, Later: [['VIN'], [VIN]] }),
      2,
    );

    expect(rows).toMatchObject([{ line: 2, cells: [VIN] }]);
  });

  test('reads a workbook that also has a sheet past the row limit', async () => {
    const { rows } = await readContent(await buildWorkbook({ ...SHEETS, Rates: LONG_SHEET }));

    expect(rows).toHaveLength(1);
  });

  test('refuses a sheet past the row limit before parsing it', async () => {
    const unparsableXml = strToU8('<row><c><v>1</v></row>'.repeat(LONG_SHEET.length));

    await expect(
      readContent(zipSync({ 'xl/worksheets/sheet1.xml': unparsableXml })),
    ).rejects.toMatchObject({ refusal: { reason: 'too_many_rows' } });
  });

  test('reads or refuses a workbook with any byte changed', async () => {
    const workbook = await buildWorkbook(SHEETS);

    const property = fc.asyncProperty(
      fc.nat(workbook.length - 1),
      fc.nat(255),
      async (index, byte) => {
        const outcome = await readContent(workbook.with(index, byte)).catch((error) => error);

        expect(outcome instanceof SpreadsheetError || outcome.rows?.length > 0).toBe(true);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('refusals', () => {
  const buildRows = (rowCount) => `VIN\n${`${VIN}\n`.repeat(rowCount)}`;

  test('accepts the maximum row count', async () => {
    expect((await readContent(buildRows(MAX_SPREADSHEET_ROW_COUNT))).rows).toHaveLength(
      MAX_SPREADSHEET_ROW_COUNT,
    );
  });

  test.each([
    ['an empty file', Buffer.alloc(0), { reason: 'no_rows' }],
    ['a header alone', HEADER, { reason: 'no_rows' }],
    ['one row too many', buildRows(MAX_SPREADSHEET_ROW_COUNT + 1), { reason: 'too_many_rows' }],
    ['300 columns', `${VIN}${',a'.repeat(299)}`, { reason: 'too_many_columns' }],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { reason: 'unsupported_format' }],
    [
      'a CSV (Macintosh) with an accent',
      Buffer.from(`VIN,Customer\r${VIN},Garc\x92a`, 'latin1'),
      { reason: 'macintosh_csv' },
    ],
    ['an unclosed quote', `VIN,Notes\n${VIN},"big\n`, { reason: 'unclosed_quote', line: 2 }],
    [
      'a quote that encloses a row',
      `VIN,Notes\n${VIN},"big\n${VIN},20"\n`,
      { reason: 'unclosed_quote', line: 2 },
    ],
  ])('refuses %s', async (_case, content, refusal) => {
    await expect(readContent(content)).rejects.toMatchObject({ refusal });
  });

  test('refuses an archive that is larger than it states', async () => {
    const archive = buildMisdeclaredArchive(MAX_UNPACKED_SPREADSHEET_BYTES + 1);

    await expect(readContent(archive)).rejects.toMatchObject({
      refusal: { reason: 'unpacked_too_large' },
    });
  });

  test('reads or refuses any bytes', async () => {
    const property = fc.asyncProperty(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      async (bytes) => {
        const outcome = await readContent(bytes).catch((error) => error);

        expect(outcome instanceof SpreadsheetError || outcome.rows?.length > 0).toBe(true);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
