import {
  type ConditionReport,
  countNewMarks,
  type DamageMark,
  getZoneName,
  type Handover,
  type Photo,
  type Remark,
  type Site,
  type StopRecord,
  type VehicleOutcome,
  type VehicleRecord,
} from '@tiedown/domain';
import compact from 'lodash/compact.js';
import lowerCase from 'lodash/lowerCase.js';
import memoize from 'lodash/memoize.js';
import upperFirst from 'lodash/upperFirst.js';

import { OUTCOME_CHIPS, PHASE_LABELS, REASON_LABELS, type Tone } from './labels';

type DescribedVehicle = VehicleRecord['vehicle'];

export interface CaptionedPhoto extends Photo {
  caption: string;
  timeZone: string;
}

interface Alert {
  text: string;
  tone: Tone;
}

const IRREGULAR_OUTCOMES: VehicleOutcome[] = ['refused', 'not_picked_up', 'not_delivered'];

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

/** Lists what a reader must not miss: new damage, irregular outcomes and a missing signature. */
export function listAlerts({ vehicles, absence }: StopRecord): Alert[] {
  const damagedCount = vehicles.filter((vehicle) => countNewMarks(vehicle) > 0).length;
  const alerts: Alert[] = [];

  if (damagedCount > 0) {
    alerts.push({ text: `New damage on ${formatCount(damagedCount, 'vehicle')}`, tone: 'danger' });
  }

  for (const outcome of IRREGULAR_OUTCOMES) {
    const count = vehicles.filter((vehicle) => vehicle.outcome === outcome).length;
    const { label, tone } = OUTCOME_CHIPS[outcome];
    const text = `${formatCount(count, 'vehicle')} ${label.toLowerCase()}`;
    if (count > 0) alerts.push({ text, tone });
  }

  if (absence) {
    alerts.push({
      text: `Subject to inspection: ${formatAbsenceReason(absence)}`,
      tone: 'warning',
    });
  }

  return alerts;
}

/** `site` is the stop at which the remarks were made. */
export function listCaptionedPhotos(
  { inspections, remarks }: Pick<VehicleRecord, 'inspections' | 'remarks'>,
  site: Site,
): CaptionedPhoto[] {
  const addCaptions = (photos: Photo[], title: string, { timeZone }: Site) =>
    photos.map((photo) => {
      const caption = joinDetails([title, photo.angle && upperFirst(photo.angle)]);
      return { ...photo, caption, timeZone };
    });

  return [
    ...inspections.flatMap((inspection) =>
      addCaptions(inspection.photos, PHASE_LABELS[inspection.site.kind], inspection.site),
    ),
    ...remarks.flatMap((remark) => addCaptions(remark.photos, formatRemarkTitle(remark), site)),
  ];
}
