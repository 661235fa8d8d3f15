import { getCurrencyDecimalPlaces, type Organisation } from '@tiedown/domain';
import memoize from 'lodash/memoize';

import { i18n } from '@/locales';

const METRES_PER_UNIT = { mi: 1609.344, km: 1000 };
const MIN_WHOLE_DISTANCE = 10;

// Constructing an Intl formatter is slow on Hermes, and lists format several values per row.
const getNumberFormat = memoize(
  (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  (locale, options) => JSON.stringify([locale, options]),
);

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  return getNumberFormat(i18n.language, options).format(value);
}

/** Returns "782 mi", or "3.4 mi" for a short distance. */
export function formatDistance(distanceM: number, unit: Organisation['distanceUnit']): string {
  const value = distanceM / METRES_PER_UNIT[unit];
  const maximumFractionDigits = value < MIN_WHOLE_DISTANCE ? 1 : 0;

  return i18n.t(`format.distance.${unit}`, {
    distance: formatNumber(value, { maximumFractionDigits }),
  });
}

/** Returns "45 min", "2 h" or "12 h 40". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return i18n.t('format.minutes', { minutes });
  if (minutes === 0) return i18n.t('format.hours', { hours });

  return i18n.t('format.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** Returns "65.50 USD". The code replaces the symbol, because several currencies share "$". */
export function formatMoney(amountMinor: number, currency: string): string {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const amount = formatNumber(amountMinor / 10 ** decimalPlaces, {
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  });

  return `${amount} ${currency}`;
}
