import { ACCORD, buildMove, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { changePhoneTimeZone } from '@tiedown/dev/testing/jest/changePhoneTimeZone';
import { DEFAULT_ORGANISATION_SETTINGS } from '@tiedown/domain';

import { applyLanguage } from '@/locales';

import {
  createTextMatcher,
  formatDate,
  formatDayTime,
  formatDistance,
  formatDuration,
  formatEmailAddress,
  formatExpenseCategory,
  formatInitials,
  formatMoney,
  formatMoveTitle,
  formatRelativeDate,
  formatRelativeTime,
  formatStopSequence,
  formatTime,
  formatTownAndRegion,
  formatVehicleCount,
  formatVehicleTitle,
  formatWindow,
} from '.';

// Friday, 10:00 AM in Honolulu.
const NOW = '2027-01-08T20:00:00.000Z';
const HONOLULU = 'Pacific/Honolulu';

/** Intl puts a narrow no-break space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

beforeAll(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterAll(() => jest.useRealTimers());

test.each([
  [1_258_500, 'mi', '782 mi'],
  [1_258_500, 'km', '1,259 km'],
  [640, 'mi', '0.4 mi'],
])('formats %i m in %s as %s', (distanceM, unit, expected) => {
  expect(formatDistance(distanceM, unit)).toBe(expected);
});

test.each([
  [2_700, '45 min'],
  [7_190, '2 h'],
  [43_500, '12 h 05'],
])('formats %i s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [6_550, 'USD', '65.50 USD'],
  [6_550, 'JPY', '6,550 JPY'],
  [6_550, 'KWD', '6.550 KWD'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test("omits the abbreviation of the phone's own time zone", () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(formatTime(NOW, timeZone)).toMatch(/^\d+:\d\d\s[AP]M$/);
});

test.each([
  ['2027-01-09T09:30:00.000Z', '11:30 PM HST'],
  ['2027-01-09T10:30:00.000Z', 'Sat 12:30 AM HST'],
  ['2027-01-15T20:00:00.000Z', 'Jan 15, 10:00 AM HST'],
  ['2027-01-07T20:00:00.000Z', 'Jan 7, 10:00 AM HST'],
])("formats %s by the day in the stop's time zone as %s", (timestamp, expected) => {
  expect(normalizeSpaces(formatDayTime(timestamp, HONOLULU))).toBe(expected);
});

test.each([
  [NOW, '2027-01-08T23:00:00.000Z', '10:00 AM – 1:00 PM HST'],
  [NOW, '2027-01-09T23:00:00.000Z', '10:00 AM – Sat 1:00 PM HST'],
  [NOW, null, 'from 10:00 AM HST'],
  [null, NOW, 'by 10:00 AM HST'],
])('formats the window from %s to %s as %s', (windowStart, windowEnd, expected) => {
  expect(normalizeSpaces(formatWindow({ windowStart, windowEnd, timeZone: HONOLULU }))).toBe(
    expected,
  );
});

test('keeps the day of a date that has no time', () => {
  expect(formatDate('2027-01-08')).toBe('Jan 8, 2027');
});

test.each([
  ['2027-01-09T20:00:00.000Z', 'just now'],
  ['2027-01-08T19:56:00.000Z', '4 min ago'],
  ['2027-01-08T17:00:00.000Z', '3 h ago'],
  ['2027-01-07T19:00:00.000Z', '1 day ago'],
])('formats the time since %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});

test.each([
  ['100 Auction Way, Dallas, TX 75236', 'Dallas, TX'],
  ['Gate 4, 100 Auction Way, Fort Worth TX 76102-1234, USA', 'Fort Worth, TX'],
  ['8277 Lawson Rd, Milton, ON L9T 5C7', 'Milton, ON'],
  ['Tampa, FL', 'Tampa, FL'],
  ['12 Harbor St, Tampa, Florida 33602', 'Tampa'],
  ['32.7767, -96.797', '32.7767, -96.797'],
])('finds the town of %s', (address, expected) => {
  expect(formatTownAndRegion(address)).toBe(expected);
});

test('titles a move by its first and last town', () => {
  expect(formatMoveTitle(buildMove())).toBe('Dallas → Atlanta');
});

test('titles a round trip with the town between its ends', () => {
  const [pickup, dropoff] = buildMove().stops;
  const stops = [pickup, dropoff, { ...dropoff, seq: 3, address: pickup.address }];

  expect(formatMoveTitle({ stops })).toBe('Dallas → Atlanta → Dallas');
});

test('titles a move within one town by the names of its stops', () => {
  const [pickup, dropoff] = buildMove().stops;
  const stops = [
    pickup,
    { ...dropoff, name: 'Uptown Honda', address: '1 Elm St, Dallas, TX 75209' },
  ];

  expect(formatMoveTitle({ stops })).toBe('North Dallas Auction → Uptown Honda');
});

test('elides the middle of a long stop sequence', () => {
  const towns = ['Dallas', 'Tyler', 'Waco', 'Austin', 'Bryan', 'Laredo'];
  const stops = towns.map((town) => ({
    ...DALLAS_PICKUP,
    address: `${town}, TX`,
    removedAt: null,
  }));

  expect(formatStopSequence({ stops })).toBe('Dallas → Tyler → Waco → … → Laredo');
});

test('names the stops of a sequence that share a town, and merges repeats', () => {
  const names = ['Lakeside Honda', 'Uptown Honda', 'Uptown Honda', 'Lakeside Honda'];
  const stops = names.map((name, index) => ({
    ...DALLAS_PICKUP,
    id: String(index),
    name,
    removedAt: null,
  }));

  expect(formatStopSequence({ stops })).toBe('Lakeside Honda → Uptown Honda → Lakeside Honda');
});

test('titles a vehicle with no make or model by its class', () => {
  expect(formatVehicleTitle({ ...ACCORD, class: 'boat', make: null, model: null })).toBe(
    '2003 Boat',
  );
});

test.each([
  [['boat'], '1 boat'],
  [['boat', 'car'], '2 vehicles'],
  [[], '0 vehicles'],
])('counts the classes %j as %s', (classes, expected) => {
  expect(formatVehicleCount(classes.map((name) => ({ class: name })))).toBe(expected);
});

test('takes initials from the first and last name', () => {
  expect(formatInitials('ángel del Río')).toBe('ÁR');
});

test.each([
  ['pena', true],
  ['dallas, PEÑA', true],
  ['', true],
  ['pena tampa', false],
])('matches the query %j against "Peña Motors Dallas": %s', (query, expected) => {
  expect(createTextMatcher(query)('Peña Motors Dallas')).toBe(expected);
});

describe('after the phone changes its time zone', () => {
  changePhoneTimeZone(HONOLULU);

  test('formats a time in the new time zone', () => {
    expect(normalizeSpaces(formatTime(NOW))).toBe('10:00 AM');
  });

  test('keeps the day of an ISO date', () => {
    expect(formatDate('2027-01-08')).toBe('Jan 8, 2027');
  });

  test("counts the days to an ISO date from the phone's day", () => {
    jest.setSystemTime(new Date('2027-01-08T23:00-10:00'));

    expect(formatRelativeDate('2027-01-09')).toBe('Tomorrow');
  });
});

test('lets an email address wrap before its "@" and each dot but the last', () => {
  const segments = formatEmailAddress('dana.whitfield@lakeside.example').split('\u200B');

  expect(segments).toEqual(['dana', '.whitfield', '@lakeside.example']);
});

describe('an expense category in Spanish', () => {
  beforeEach(() => applyLanguage('es'));
  afterEach(() => applyLanguage(null));

  test.each(DEFAULT_ORGANISATION_SETTINGS.expenseCategories)('%s is translated', (category) => {
    expect(formatExpenseCategory(category)).not.toBe(category);
  });

  test("stays as typed if it is the organisation's own", () => {
    expect(formatExpenseCategory('Permits: oversize')).toBe('Permits: oversize');
  });
});
