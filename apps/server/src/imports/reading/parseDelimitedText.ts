import { CsvError, parse } from 'csv-parse/sync';
import max from 'lodash/max.js';
import orderBy from 'lodash/orderBy.js';

import { hasContent, isVin, normalizeCell, type Row } from './cells';
import { MAX_HEADER_ROW_COUNT, MAX_SHEET_ROW_COUNT } from './findTable';
import { countRecognisedColumns } from './recogniseColumns';
import { SpreadsheetError } from './SpreadsheetError';

/** The comma is last because it also occurs in the cells of the other formats. */
const DELIMITERS = ['\t', ';', '|', ','];
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const MAX_SAMPLE_LENGTH = 65_536;

/** Counts empty rows too, of which a spreadsheet program can save tens of thousands. */
const MAX_LINE_COUNT = 100_000;

/** Chooses the delimiter that yields the most column names, and then the most VINs. */
function chooseDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, MAX_SAMPLE_LENGTH).replaceAll('"', '');
  const lines = sample.split(/[\r\n]+/, MAX_HEADER_ROW_COUNT);

  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map(
    (delimiter) => {
      const rows = lines.map((line) => line.split(delimiter));

      return {
        delimiter,
        nameCount: max(rows.map(countRecognisedColumns)),
        vinCount: rows.flat().filter(isVin).length,
      };
    },
  );

  return orderBy(candidates, ['nameCount', 'vinCount'], ['desc', 'desc'])[0]?.delimiter ?? ',';
}

/** A stray quote makes one cell of all the lines up to the next quote. */
function containsOtherRow(cell: string, delimiter: string): boolean {
  const [, ...laterLines] = cell.split(/[\r\n]/);

  return laterLines.some((line) => line.includes(delimiter) && line.split(delimiter).some(isVin));
}

export function parseDelimitedText(text: string): Row[] {
  const delimiter = chooseDelimiter(text);
  const rows: Row[] = [];
  let line = 0;

  function addRow(cells: string[]): null {
    line += 1;
    if (hasContent(cells)) {
      rows.push({ line, cells: cells.map((cell) => cell && normalizeCell(cell)) });
    }

    if (cells.some((cell) => containsOtherRow(cell, delimiter))) {
      throw new SpreadsheetError('unclosed_quote', line);
    }
    if (rows.length > MAX_SHEET_ROW_COUNT || line > MAX_LINE_COUNT) {
      throw new SpreadsheetError('too_many_rows');
    }

    return null;
  }

  try {
    parse(text, {
      delimiter,
      record_delimiter: LINE_BREAKS,
      bom: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record: addRow,
    });
  } catch (error) {
    throw error instanceof CsvError ? new SpreadsheetError('unclosed_quote', line + 1) : error;
  }

  return rows;
}
