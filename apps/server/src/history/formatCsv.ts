import { stringify } from 'csv-stringify/sync';

type CsvCell = string | number | null;

/** Excel would drop these texts' leading zeros or last digits, or take 12E4 or 9-3 for a value. */
const NUMBER_LIKE_PATTERN = /^(0\d+|\d{12,}|\d+e\d+|\d{1,2}[-/]\d{1,4})$/i;

/** Keeps a stock or order number text in Excel, in the way that a formula is escaped. */
export function protectCode(code: string | null): string | null {
  return code && NUMBER_LIKE_PATTERN.test(code) ? `'${code}` : code;
}

/** Yields a CSV file in parts. Excel needs the byte order mark to read it as UTF-8. */
export async function* formatCsv<Row>(
  batches: AsyncIterable<Row[]>,
  columns: Record<string, (row: Row) => CsvCell>,
): AsyncGenerator<string> {
  const options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some programs also split on these, which would start a cell in the middle of a text.
    quoted_match: /[;\t\r\n]/,
  };

  yield stringify([Object.keys(columns)], { ...options, bom: true });

  for await (const rows of batches) {
    yield stringify(
      rows.map((row) => Object.values(columns).map((getCell) => getCell(row))),
      options,
    );
  }
}
