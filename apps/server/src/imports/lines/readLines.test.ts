import {
  IMPORT_FIELDS,
  importChoicesSchema,
  isImportError,
  vehiclePlanSchema,
} from '@tiedown/domain';
import { ACCORD } from '@tiedown/dev/builders';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { normalizeCell } from '../reading/cells';
import { parseDate } from './parseDate';
import { readLines } from './readLines';

const NOW = new Date('2027-01-08T12:00:00Z');

function readRecords(records, choices = {}) {
  const fullRecords = records.map((record) => ({ identifier: ACCORD.identifier, ...record }));
  const rows = fullRecords.map((record, index) => ({
    line: index + 2,
    cells: Object.values(record).map(normalizeCell),
  }));

  return readLines(rows, Object.keys(fullRecords[0]), importChoicesSchema.parse(choices), NOW);
}

async function readRecord(record, choices) {
  return (await readRecords([record], choices))[0];
}

describe('dates', () => {
  test.each([
    '2027-02-15',
    '2027/2/15',
    '20270215',
    '2/15/27',
    '15.02.2027',
    '15-Feb-27',
    'FEB 15, 2027',
    'Monday, February 15th 2027',
    '15 de febrero de 2027',
    '46433',
    '2/15/2027 3:30 PM',
    '2027-02-15T23:30:00-06:00',
  ])('reads %s', async (plannedDate) => {
    expect(await readRecord({ plannedDate })).toMatchObject({
      plannedDate: '2027-02-15',
      problems: [],
    });
  });

  test('reads any date in any common format', () => {
    const dates = fc.integer({ min: 0, max: 9_000 }).map((day) => new Date(2020, 0, day));
    const formats = fc.constantFrom(
      ['M/d/yy', 'month_first'],
      ['MM-dd-yyyy HH:mm', 'month_first'],
      ['EEE MMM d yyyy', 'day_first'],
      ['dd.MM.yyyy', 'day_first'],
      ['do MMMM yyyy', 'month_first'],
      ['yyyy-MM-dd', 'day_first'],
    );

    const property = fc.property(dates, formats, (date, [pattern, order]) => {
      expect(parseDate(format(date, pattern))[order]).toBe(format(date, 'yyyy-MM-dd'));
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('takes the order from another line', async () => {
    const [line] = await readRecords([{ plannedDate: '3/4/2027' }, { plannedDate: '25/4/2027' }]);

    expect(line.plannedDate).toBe('2027-04-03');
  });

  test('takes no order from lines that contradict each other', async () => {
    const dates = ['3/4/2027', '25/4/2027', '4/25/2027'];

    const [line] = await readRecords(dates.map((plannedDate) => ({ plannedDate })));

    expect(line.problems).toMatchObject([{ code: 'date_ambiguous' }]);
  });

  test('applies the chosen order', async () => {
    const line = await readRecord({ plannedDate: '3/4/2027' }, { dateOrder: 'month_first' });

    expect(line.plannedDate).toBe('2027-03-04');
  });
});

describe('vehicles', () => {
  test.each([
    [{}, { year: 2003, make: 'Honda' }],
    [
      { year: '2004.0', make: 'ACURA.' },
      { year: 2004, make: 'Acura' },
    ],
    [
      { description: '2019 land rover Discovery Sport' },
      { year: 2019, make: 'Land Rover', model: 'Discovery Sport' },
    ],
    [{ isInoperable: 'TRUE' }, { isInoperable: true }],
    [{ isOperable: 'Sí' }, { isInoperable: false }],
    [{ isOperable: 'Non-running' }, { isInoperable: true }],
    [{ stockNumber: '="00123"' }, { stockNumber: '00123' }],
    [{ stockNumber: '40,112,233' }, { stockNumber: '40112233' }],
    [{ colour: 'N/A' }, { colour: null }],
    [
      { class: 'Boat', identifier: 'abc12345d404' },
      { idKind: 'hull', identifier: 'ABC12345D404' },
    ],
  ])('reads %j', async (record, vehicle) => {
    expect(await readRecord(record)).toMatchObject({ vehicle, problems: [] });
  });

  test('gives a valid vehicle or an error for any cell', async () => {
    const cells = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300, size: 'max' }));

    const property = fc.asyncProperty(
      fc.constantFrom(...IMPORT_FIELDS),
      cells,
      async (field, cell) => {
        const { vehicle, problems } = await readRecord({ [field]: cell });

        expect(
          problems.some(isImportError) ||
            vehiclePlanSchema.safeParse({ ...ACCORD, ...vehicle }).success,
        ).toBe(true);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['2128', '02128'],
  ['2128.0', '02128'],
  ['21281234', '02128-1234'],
])('restores the ZIP code %s', async (pickupZip, expected) => {
  const { pickup } = await readRecord({ pickupState: 'MA', pickupZip });

  expect(pickup.addressText).toBe(`MA ${expected}`);
});

test.each([
  ['plannedDate', '3/4/2027', 'date_ambiguous'],
  ['plannedDate', '2/30/2027', 'date_invalid'],
  ['plannedDate', '15-Feb', 'date_invalid'],
  ['plannedDate', '2/15-27', 'date_invalid'],
  ['plannedDate', 'Feb 25-27', 'date_invalid'],
  ['plannedDate', '27-02-15', 'date_unlikely'],
  ['identifier', '', 'identifier_missing'],
  ['identifier', '1HGCM82633A004353', 'vin_check_digit'],
  ['year', '03', 'year_invalid'],
  ['isOperable', 'x', 'boolean_invalid'],
  ['stockNumber', '1.23457E+11', 'number_truncated'],
  ['customerName', 'Pe\uFFFDa', 'unreadable_text'],
  ['dropoffContactEmail', 'ann at example.com', 'email_invalid'],
])('reports %s %j as %s', async (field, value, code) => {
  expect((await readRecord({ [field]: value })).problems).toMatchObject([
    { line: 2, field, value, code },
  ]);
});
