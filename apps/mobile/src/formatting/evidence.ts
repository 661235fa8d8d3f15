import {
  type CapturedPhoto,
  type ConditionReport,
  type DamageMark,
  type Exception,
  isVehicleReasonCode,
  isZoneId,
} from '@tiedown/domain';

import { i18n } from '@/locales';

import { joinDetails } from './joinDetails';
import { formatNumber } from './numbers';

/** About one metre. */
const COORDINATE_DECIMAL_PLACES = 5;

export function formatZone(zone: string): string {
  return isZoneId(zone) ? i18n.t(zone, { ns: 'zones' }) : zone;
}

/** Returns "Dent · Left rear door". */
export function formatMark({ type, zone }: DamageMark): string {
  return joinDetails([i18n.t(`damageType.${type}`), formatZone(zone)]);
}

/** Returns "Dent · Left rear door · Minor · Below the handle". */
export function formatMarkDetails(mark: DamageMark): string {
  const severity = mark.severity && i18n.t(`damageSeverity.${mark.severity}`);

  return joinDetails([formatMark(mark), severity, mark.note]);
}

/** Returns "84,212 mi", or null for a report without a reading. */
export function formatMeterReading({
  meterReading,
  meterUnit,
}: Pick<ConditionReport, 'meterReading' | 'meterUnit'>): string | null {
  if (meterReading === null) return null;

  const reading = formatNumber(meterReading);

  return meterUnit ? `${reading} ${i18n.t(`meterUnit.${meterUnit}`)}` : reading;
}

/** Returns "32.77670, -96.79700", or says that the record has no position. */
export function formatPosition({ lat, lon }: Pick<CapturedPhoto, 'lat' | 'lon'>): string {
  if (lat === null || lon === null) return i18n.t('locationUnavailable');

  return `${lat.toFixed(COORDINATE_DECIMAL_PLACES)}, ${lon.toFixed(COORDINATE_DECIMAL_PLACES)}`;
}

/** Returns "Empty", "¼", "½", "¾" or "Full", or a percentage between them. */
export function formatFuelLevel(fuelPct: number): string {
  const quarters = [
    i18n.t('condition.fuelEmpty', { ns: 'capture' }),
    '¼',
    '½',
    '¾',
    i18n.t('condition.fuelFull', { ns: 'capture' }),
  ];

  return quarters[fuelPct / 25] ?? formatNumber(fuelPct / 100, { style: 'percent' });
}

/** Returns "Customer unavailable · After hours". A reason about a vehicle needs no type before it. */
export function formatExceptionTitle({
  type,
  reasonCode,
}: Pick<Exception, 'type' | 'reasonCode'>): string {
  return joinDetails([
    !isVehicleReasonCode(reasonCode) && i18n.t(`exceptionType.${type}`),
    reasonCode && i18n.t(`reasonCode.${reasonCode}`),
  ]);
}
