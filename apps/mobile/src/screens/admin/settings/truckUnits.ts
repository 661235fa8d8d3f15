import { type DistanceUnit, organisationSettingsSchema } from '@tiedown/domain';
import round from 'lodash/round';

const INCHES_PER_FOOT = 12;
const DISPLAYED_DECIMAL_PLACES = 2;

/** Each unit in metres or kilograms, which is how the organisation stores it. */
const METRIC_VALUE_BY_UNIT = { m: 1, ft: 0.3048, kg: 1, lb: 0.453_592_37 };
type TruckUnit = keyof typeof METRIC_VALUE_BY_UNIT;

export const TRUCK_FIELDS = [
  'truckHeightM',
  'truckWidthM',
  'truckLengthM',
  'truckWeightKg',
] as const;
export type TruckFieldName = (typeof TRUCK_FIELDS)[number];

export function getTruckUnit(fieldName: TruckFieldName, distanceUnit: DistanceUnit): TruckUnit {
  if (fieldName === 'truckWeightKg') return distanceUnit === 'mi' ? 'lb' : 'kg';

  return distanceUnit === 'mi' ? 'ft' : 'm';
}

export function toMetricValue(value: number, unit: TruckUnit): number {
  return value * METRIC_VALUE_BY_UNIT[unit];
}

export function fromMetricValue(metricValue: number, unit: TruckUnit): number {
  return round(metricValue / METRIC_VALUE_BY_UNIT[unit], DISPLAYED_DECIMAL_PLACES);
}

/** Returns the largest whole value in `unit` that the settings schema accepts. */
export function getMaxValue(fieldName: TruckFieldName, unit: TruckUnit): number {
  const { maxValue } = organisationSettingsSchema.shape[fieldName].unwrap();

  return Math.floor(fromMetricValue(maxValue ?? Infinity, unit));
}

export function toFeetAndInches(decimalFeet: number): { feet: number; inches: number } {
  const totalInches = Math.round(decimalFeet * INCHES_PER_FOOT);

  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
