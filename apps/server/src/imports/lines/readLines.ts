import {
  type ColumnMapping,
  type DateOrder,
  type ImportChoices,
  MAX_TEXT_LENGTH,
} from '@tiedown/domain';
import { differenceInYears } from 'date-fns/differenceInYears';
import groupBy from 'lodash/groupBy.js';

import { mapInBatches } from '../mapInBatches';
import type { TableRow } from '../reading/findTable';
import { createLineReader, type LineReader } from './lineReader';
import { inferDateOrder, isDateAmbiguous, parseDate } from './parseDate';
import { readStop } from './readStop';
import { readVehicle } from './readVehicle';

export type Line = ReturnType<typeof readLine> & { needsDateOrder: boolean };

function readPlannedDate(
  { getCell, reportProblem }: LineReader,
  order: DateOrder | null,
  now: Date,
) {
  const text = getCell('plannedDate');
  if (!text) return null;

  const readings = parseDate(text);
  if (!order && isDateAmbiguous(readings)) return reportProblem('date_ambiguous', 'plannedDate');

  const date = (order && readings[order]) ?? readings.month_first ?? readings.day_first;
  if (!date) return reportProblem('date_invalid', 'plannedDate');

  // A two-digit year can also come first: 27-02-15 reads as a day in 2015.
  if (!/\d{4}/.test(text) && differenceInYears(date, now) !== 0) {
    reportProblem('date_unlikely', 'plannedDate', { detail: date });
  }
  return date;
}

function readLine(reader: LineReader, dateOrder: DateOrder | null, now: Date) {
  const { line, problems, reportProblem } = reader;

  return {
    line,
    problems,
    reportProblem,
    externalReference: reader.readCode('externalReference'),
    customerName: reader.readName('customerName'),
    customerPhone: reader.readCode('customerPhone'),
    customerEmail: reader.readEmail('customerEmail'),
    plannedDate: readPlannedDate(reader, dateOrder, now),
    notes: reader.readText('notes', MAX_TEXT_LENGTH),
    vehicle: readVehicle(reader, now.getFullYear()),
    pickup: readStop(reader, 'pickup'),
    dropoff: readStop(reader, 'dropoff'),
  };
}

/** Reads the rows that are not skipped, with their corrections. */
export async function readLines(
  rows: TableRow[],
  mapping: ColumnMapping,
  choices: ImportChoices,
  now: Date,
): Promise<Line[]> {
  const correctionsByLine = groupBy(choices.corrections, 'line');
  const skippedLines = new Set(choices.skippedLines);

  // A typed correction proves nothing about the order of the file's own dates.
  const dateIndex = mapping.indexOf('plannedDate');
  const provenOrder = inferDateOrder(
    await mapInBatches(rows, ({ cells }) => parseDate(cells[dateIndex] ?? '')),
  );

  const keptRows = rows.filter(({ line }) => !skippedLines.has(line));

  return mapInBatches(keptRows, (row) => {
    const reader = createLineReader(row, mapping, correctionsByLine[row.line]);
    const needsDateOrder =
      !provenOrder && isDateAmbiguous(parseDate(reader.getCell('plannedDate')));

    return { ...readLine(reader, provenOrder ?? choices.dateOrder, now), needsDateOrder };
  });
}
