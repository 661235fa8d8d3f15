import {
  type ConditionReport,
  type DamageMark,
  getZoneName,
  type Handover,
  type Remark,
  type Site,
  type VehicleRecord,
} from '@tiedown/domain';
import compact from 'lodash/compact.js';
import lowerCase from 'lodash/lowerCase.js';
import memoize from 'lodash/memoize.js';
import upperFirst from 'lodash/upperFirst.js';

import { REASON_LABELS } from './labels';
import type { Carrier } from './moveEvidence';

type DescribedVehicle = VehicleRecord['vehicle'];

const getDateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    }),
);

/** Returns "Jan 8, 2027, 1:25 PM CST". */
export function formatDateTime(timestamp: string, timeZone: string): string {
  return getDateTimeFormat(timeZone).format(new Date(timestamp));
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return compact(details).join(' · ');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatUsdotNumber({ usdotNumber }: Carrier): string | null {
  return usdotNumber && `USDOT ${usdotNumber}`;
}

export function formatSiteTitle({ name, address }: Site): string {
  return name === null || name === '' ? address : name;
}

/** Returns "2022 Ford F-150". The class stands in for an unknown make and model. */
export function formatVehicleTitle(vehicle: DescribedVehicle): string {
  const classLabel = vehicle.class === 'other' ? 'Vehicle' : upperFirst(vehicle.class);
  const name = compact([vehicle.make, vehicle.model]).join(' ') || classLabel;

  return compact([vehicle.year, name]).join(' ');
}

export function formatVehicleDetails({ colour, stockNumber, isInoperable }: DescribedVehicle) {
  return joinDetails([colour, stockNumber && `Lot ${stockNumber}`, isInoperable && 'Inoperable']);
}

export function formatMeterReading({ meterReading, meterUnit }: ConditionReport): string | null {
  if (meterReading === null) return null;

  return compact([meterReading.toLocaleString('en-US'), meterUnit]).join(' ');
}

/** Returns "Left rear door: dent, minor". */
export function formatMark({ zone, type, severity }: DamageMark): string {
  return `${getZoneName(zone)}: ${compact([type, severity]).join(', ')}`;
}

export function formatRemarkTitle({ type, reasonCode }: Pick<Remark, 'type' | 'reasonCode'>) {
  return reasonCode ? REASON_LABELS[reasonCode] : upperFirst(lowerCase(type));
}

export function formatAbsenceReason({ reasonCode }: NonNullable<Handover['absence']>): string {
  return formatRemarkTitle({ type: 'customer_unavailable', reasonCode });
}
