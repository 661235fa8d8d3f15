import { type DateOrder, dateSchema } from '@tiedown/domain';

import { foldText } from '../../foldText';

/** The ISO date under each order of day and month. It is null where that order gives no date. */
type DateReadings = Record<DateOrder, string | null>;

const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

const TIME_PATTERN = /[ t,]+(at )?\d{1,2}(:\d\d[\d:.]*| ?[ap]m)[ a-z.]*([+-][\d:]+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*/;
const FILLER_PATTERN = /(?<=\d)(st|nd|rd|th)\b|\b(of|del?)\b/g;
const MAX_DATE_LENGTH = 60;

/** In "Feb 25-27" and "2/25-27" the last number is a day, and not the year. */
const DAY_RANGE_PATTERN = /[ /]\d{1,2} ?[-–&] ?\d\d$/;

/** A spreadsheet stores a date as days since 1899-12-30. These cover the years 2009 to 2064. */
const SERIAL_NUMBER_PATTERN = /^[45]\d{4}([.,]\d+)?$/;

function buildDate(year: string, month: string, day: string): string | null {
  const fullYear = year.length === 2 ? `20${year}` : year;

  return (
    dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ??
    null
  );
}

function splitDate(text: string): string[] {
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return splitDate(new Date(Date.UTC(1899, 11, 30 + parseInt(text))).toISOString());
  }

  const dateText = foldText(text)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');

  return DAY_RANGE_PATTERN.test(dateText) ? [] : (dateText.match(/\d+|[a-z]+/g) ?? []);
}

/** Returns the month's number, or "0" for another word. */
function parseMonthName(word: string): string {
  const isMatch = (name: string) => word.length >= 3 && name.startsWith(word);

  return String(MONTH_NAMES.findIndex((names) => names.some(isMatch)) + 1);
}

function buildSingleReading(date: string | null): DateReadings {
  return { month_first: date, day_first: date };
}

/** Reads a date as it is written, in no time zone. A date without a year has no reading. */
export function parseDate(text: string): DateReadings {
  const [first, second, third, extra] = text.length > MAX_DATE_LENGTH ? [] : splitDate(text);
  if (!first || !second || !third || extra) return buildSingleReading(null);

  const isWord = (part: string) => /^[a-z]/.test(part);
  if (isWord(first)) return buildSingleReading(buildDate(third, parseMonthName(first), second));

  const middleMonth = isWord(second) ? parseMonthName(second) : second;
  if (first.length === 4) return buildSingleReading(buildDate(first, middleMonth, third));
  if (isWord(second)) return buildSingleReading(buildDate(third, middleMonth, first));

  return {
    month_first: buildDate(third, first, second),
    day_first: buildDate(third, second, first),
  };
}

export function isDateAmbiguous({ month_first, day_first }: DateReadings): boolean {
  return month_first !== null && day_first !== null && month_first !== day_first;
}

/** Returns the order that a column's dates prove, or null if they prove neither or both. */
export function inferDateOrder(dates: DateReadings[]): DateOrder | null {
  const isMonthFirst = dates.some((date) => date.month_first && !date.day_first);
  const isDayFirst = dates.some((date) => date.day_first && !date.month_first);
  if (isMonthFirst === isDayFirst) return null;

  return isMonthFirst ? 'month_first' : 'day_first';
}
