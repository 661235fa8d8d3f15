import type { MoveEdit, StopPlan, VehiclePlan } from '@tiedown/domain';
import pick from 'lodash/pick';

import { formatDate, formatDateTime, formatStopTitle } from '@/formatting';
import { i18n } from '@/locales';
import type { moveForm } from '@/locales/en/moveForm';

/** A row's values as the form shows them, under the keys of their labels. */
export type FieldTexts = Partial<Record<keyof typeof moveForm.fields, string | null>>;

export function formatDetailFields(
  plan: MoveEdit,
  getMemberName: (userId: string) => string,
): FieldTexts {
  return {
    ...pick(plan, 'customerName', 'customerPhone', 'customerEmail', 'externalReference', 'notes'),
    plannedDate: plan.plannedDate && formatDate(plan.plannedDate),
    driverId: plan.driverId && getMemberName(plan.driverId),
  };
}

export function formatStopFields(stop: StopPlan): FieldTexts {
  return {
    ...pick(stop, 'address', 'name', 'contactName', 'contactPhone', 'contactEmail', 'instructions'),
    position: `${stop.lat}, ${stop.lon}`,
    windowStart: stop.windowStart && formatDateTime(stop.windowStart, stop.timeZone),
    windowEnd: stop.windowEnd && formatDateTime(stop.windowEnd, stop.timeZone),
  };
}

export function formatVehicleFields(vehicle: VehiclePlan, stops: StopPlan[]): FieldTexts {
  function formatStop(stopId: string): string | null {
    const stop = stops.find(({ id }) => id === stopId);
    return stop ? formatStopTitle(stop) : null;
  }

  return {
    ...pick(vehicle, 'identifier', 'make', 'model', 'colour', 'stockNumber'),
    idKind: i18n.t(`idKind.${vehicle.idKind}`),
    class: i18n.t(`vehicleClass.${vehicle.class}`),
    year: vehicle.year?.toString() ?? null,
    isInoperable: i18n.t(vehicle.isInoperable ? 'changes.yes' : 'changes.no', { ns: 'moveForm' }),
    pickupStopId: formatStop(vehicle.pickupStopId),
    dropoffStopId: formatStop(vehicle.dropoffStopId),
  };
}
