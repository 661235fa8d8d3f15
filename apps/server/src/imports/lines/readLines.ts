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

export type Line = ReturnType<typeof readLine>;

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

  // This also catches 27-02-15 for 2027-02-15, which is a valid date in 2015.
  if (differenceInYears(date, now) !== 0)
    reportProblem('date_unlikely', 'plannedDate', { detail: date });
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
) {
  const correctionsByLine = groupBy(choices.corrections, 'line');
  const skippedLines = new Set(choices.skippedLines);

  // A typed correction proves nothing about the order of the file's own dates.
  const dateIndex = mapping.indexOf('plannedDate');
  const provenOrder = inferDateOrder(
    await mapInBatches(rows, ({ cells }) => parseDate(cells[dateIndex] ?? '')),
  );

  const readers = rows
    .filter(({ line }) => !skippedLines.has(line))
    .map((row) => createLineReader(row, mapping, correctionsByLine[row.line]));
  const dateTexts = new Set(readers.map(({ getCell }) => getCell('plannedDate')));

  return {
    lines: await mapInBatches(readers, (reader) =>
      readLine(reader, provenOrder ?? choices.dateOrder, now),
    ),
    needsDateOrder: !provenOrder && [...dateTexts].map(parseDate).some(isDateAmbiguous),
  };
}
