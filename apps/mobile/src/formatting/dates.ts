import type { StopPlan } from '@tiedown/domain';
import { formatISO } from 'date-fns/formatISO';
import memoize from 'lodash/memoize';

import { i18n } from '@/locales';

import { getPhoneTimeZone } from './getPhoneTimeZone';

/** An IANA time zone. Null or undefined means the phone's. */
type TimeZone = string | null | undefined;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DAYS_PER_WEEK = 7;

const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' } as const;
const MONTH_DAY_FIELDS = { month: 'short', day: 'numeric' } as const;
const NUMERIC_DATE_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

// Constructing an Intl formatter is slow on Hermes.
const getDateTimeFormat = memoize(
  (locale: string, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  (locale, options) => JSON.stringify([locale, options]),
);

function formatFields(
  date: Date,
  fields: Intl.DateTimeFormatOptions,
  timeZone?: TimeZone,
  locale = i18n.language,
): string {
  const options = { ...fields, timeZone: timeZone ?? getPhoneTimeZone() };

  // A no-break space keeps "PM" on the line of its time.
  return getDateTimeFormat(locale, options)
    .format(date)
    .replace(/(:\d\d) /, '$1\u00A0');
}

/** An ISO date is the same day everywhere. It parses as midnight in UTC, so it is read in UTC. */
function parseDateOrTimestamp(text: string, timeZone?: TimeZone) {
  return { date: new Date(text), timeZone: text.includes('T') ? timeZone : 'UTC' };
}

function getEpochDay(date: Date, timeZone: TimeZone): number {
  const [month, day, year] = formatFields(date, NUMERIC_DATE_FIELDS, timeZone, 'en-US').split('/');

  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
}

function countDaysFromToday(date: Date, timeZone?: TimeZone): number {
  return getEpochDay(date, timeZone) - getEpochDay(new Date(), timeZone);
}

/** Returns "1:25 PM", with the abbreviation of `timeZone` where its time differs from the phone's. */
export function formatTime(timestamp: string, timeZone?: TimeZone): string {
  const date = new Date(timestamp);
  const time = formatFields(date, TIME_FIELDS, timeZone);
  if (!timeZone || time === formatFields(date, TIME_FIELDS)) return time;

  return formatFields(date, { ...TIME_FIELDS, timeZoneName: 'short' }, timeZone);
}

/** Prefixes `text` with nothing today, the weekday in the coming week, and otherwise the date. */
function prefixDay(text: string, date: Date, timeZone: TimeZone): string {
  const dayCount = countDaysFromToday(date, timeZone);
  if (dayCount === 0) return text;

  return dayCount > 0 && dayCount < DAYS_PER_WEEK
    ? `${formatFields(date, { weekday: 'short' }, timeZone)} ${text}`
    : `${formatFields(date, MONTH_DAY_FIELDS, timeZone)}, ${text}`;
}

/** Returns "1:25 PM" today, "Sat 1:25 PM" in the coming week, and otherwise "Jan 2, 1:25 PM". */
export function formatDayTime(timestamp: string, timeZone?: TimeZone): string {
  return prefixDay(formatTime(timestamp, timeZone), new Date(timestamp), timeZone);
}

/** Returns "Jan 8, 2027" for an ISO date or timestamp. */
export function formatDate(dateOrTimestamp: string, timeZone?: TimeZone): string {
  const parsed = parseDateOrTimestamp(dateOrTimestamp, timeZone);

  return formatFields(parsed.date, { ...MONTH_DAY_FIELDS, year: 'numeric' }, parsed.timeZone);
}

/** Returns "Jan 8, 2027, 1:25 PM". */
export function formatDateTime(timestamp: string, timeZone?: TimeZone): string {
  return `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Sat, Jan 9" for an ISO date or timestamp. */
export function formatRelativeDate(dateOrTimestamp: string): string {
  const { date, timeZone } = parseDateOrTimestamp(dateOrTimestamp);
  const dayCount = getEpochDay(date, timeZone) - getEpochDay(new Date(), getPhoneTimeZone());

  if (dayCount === 0) return i18n.t('format.today');
  if (dayCount === 1) return i18n.t('format.tomorrow');
  if (dayCount === -1) return i18n.t('format.yesterday');

  return formatFields(date, { weekday: 'short', ...MONTH_DAY_FIELDS }, timeZone);
}

/** Returns "Friday, January 8". */
export function formatLongDate(date: Date): string {
  return formatFields(date, { weekday: 'long', month: 'long', day: 'numeric' });
}

/** Returns "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatRelativeTime(timestamp: string, nowMs = Date.now()): string {
  const elapsedMs = nowMs - Date.parse(timestamp);

  if (elapsedMs < MINUTE_MS) return i18n.t('format.justNow');
  if (elapsedMs < HOUR_MS) {
    return i18n.t('format.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t('format.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  }

  return i18n.t('format.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
}

function formatTimeRange(start: string, end: string, timeZone: TimeZone): string {
  const startDate = new Date(start);
  const isSameDay = getEpochDay(startDate, timeZone) === getEpochDay(new Date(end), timeZone);
  const startText = prefixDay(formatFields(startDate, TIME_FIELDS, timeZone), startDate, timeZone);

  return `${startText} – ${isSameDay ? formatTime(end, timeZone) : formatDayTime(end, timeZone)}`;
}

/** Returns "6:00 AM – 9:00 AM", "from 6:00 AM", "by 5:00 PM", or null for a stop with no window. */
export function formatWindow({
  windowStart,
  windowEnd,
  timeZone,
}: Pick<StopPlan, 'windowStart' | 'windowEnd' | 'timeZone'>): string | null {
  if (windowStart && windowEnd) return formatTimeRange(windowStart, windowEnd, timeZone);
  if (windowEnd) return i18n.t('format.windowUntil', { time: formatDayTime(windowEnd, timeZone) });

  return windowStart && i18n.t('format.windowFrom', { time: formatDayTime(windowStart, timeZone) });
}

/** Returns the phone's calendar date of `date` as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
