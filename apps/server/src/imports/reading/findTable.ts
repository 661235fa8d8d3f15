import type { ColumnMapping } from '@tiedown/domain';
import {
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
} from '@tiedown/domain/src/model/limits';
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';

import { isVin, type Row } from './cells';
import { countRecognisedColumns, recogniseColumns } from './recogniseColumns';
import { SpreadsheetError } from './SpreadsheetError';

/** The header and the title rows above it. */
export const MAX_HEADER_ROW_COUNT = 30;
export const MAX_SHEET_ROW_COUNT = MAX_HEADER_ROW_COUNT + MAX_SPREADSHEET_ROW_COUNT;

export interface TableRow extends Row {
  /** An unquoted separator in a value shifts the later cells into the wrong columns. */
  hasExtraCells: boolean;
}

export interface Table {
  /** Each is empty if the table has no header. */
  columnNames: string[];
  recognisedMapping: ColumnMapping;
  rows: TableRow[];
}

function countValues({ cells }: Row): number {
  return compact(cells).length;
}

function countMappedColumns(rows: Row[], header: Row): number {
  const names = header.cells.slice(0, MAX_SPREADSHEET_COLUMN_COUNT);

  return compact(recogniseColumns(names, rows[rows.indexOf(header) - 1]?.cells)).length;
}

function findHeader(rows: Row[]): Row | undefined {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const firstVinRow = topRows.find(({ cells }) => cells.some(isVin));
  const candidates = firstVinRow ? topRows.slice(0, topRows.indexOf(firstVinRow)) : topRows;
  const referenceRow = firstVinRow ?? maxBy(topRows, countValues);
  const isWide = (row: Row) => referenceRow && countValues(row) > countValues(referenceRow) / 2;

  // A title such as "Customer, Acme" can hold one column's name, but is narrower than the table.
  const namedRows = candidates.filter(
    (row) => countRecognisedColumns(row.cells) > (isWide(row) ? 0 : 1),
  );
  if (namedRows.length > 0) return maxBy(namedRows, (row) => countMappedColumns(rows, row));

  // Unlike a header, a row of data has a year, a ZIP code or an identifier.
  const firstWideRow = candidates.find(isWide);
  return firstWideRow?.cells.some((cell) => /\d{3}/.test(cell)) ? undefined : firstWideRow;
}

function recogniseIdentifierColumn(mapping: ColumnMapping, rows: Row[]): ColumnMapping {
  const vinIndex = rows.find(({ cells }) => cells.some(isVin))?.cells.findIndex(isVin);

  return mapping.includes('identifier')
    ? mapping
    : mapping.map((field, index) => (index === vinIndex ? 'identifier' : field));
}

/** Separates a sheet's titles, its header and its rows of data. */
export function findTable(sheetRows: Row[]): Table {
  const header = findHeader(sheetRows);
  const headerIndex = header ? sheetRows.indexOf(header) : -1;

  // A printed report repeats its header on each page.
  const rows = sheetRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => !isEqual(cells, header?.cells));
  if (rows.length === 0) throw new SpreadsheetError('no_rows');
  if (rows.length > MAX_SPREADSHEET_ROW_COUNT) throw new SpreadsheetError('too_many_rows');

  const columnCount = header?.cells.length ?? Math.max(...rows.map(({ cells }) => cells.length));
  if (columnCount > MAX_SPREADSHEET_COLUMN_COUNT) throw new SpreadsheetError('too_many_columns');

  // Some programs end each line but the header with a separator. One line cannot show that.
  const hasTrailingSeparators =
    rows.length > 1 && rows.every(({ cells }) => cells.length > columnCount);
  const maxCellCount = hasTrailingSeparators ? columnCount + 1 : columnCount;
  const columnNames = header?.cells ?? times(columnCount, () => '');
  const mapping = recogniseColumns(columnNames, sheetRows[headerIndex - 1]?.cells);

  return {
    columnNames,
    recognisedMapping: recogniseIdentifierColumn(mapping, rows),
    rows: rows.map(({ line, cells }) => ({
      line,
      cells: cells.slice(0, columnCount),
      hasExtraCells: cells.length > maxCellCount || cells.slice(columnCount).some(Boolean),
    })),
  };
}
