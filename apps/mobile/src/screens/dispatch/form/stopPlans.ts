import { renumberStops, type StopKind, type StopPlan } from '@tiedown/domain';
import pickBy from 'lodash/pickBy';

import type { PickedAddress } from '@/components/AddressPicker';

const BLANK_SITE_DETAILS = {
  name: null,
  contactName: null,
  contactPhone: null,
  contactEmail: null,
  instructions: null,
};

/** Its coordinates are never saved: the address is required, and is set together with them. */
export function buildBlankStop(id: string, kind: StopKind): StopPlan {
  return {
    id,
    kind,
    seq: 0,
    address: '',
    lat: 0,
    lon: 0,
    coordinatePrecision: 'exact',
    timeZone: null,
    ...BLANK_SITE_DETAILS,
    windowStart: null,
    windowEnd: null,
  };
}

export function hasAddress(stop: StopPlan): boolean {
  return stop.address !== '';
}

/** Returns the name, contact and instructions that are filled in. */
export function getSiteDetails(stop: StopPlan): Partial<StopPlan> {
  return pickBy(stop, (value, field) => field in BLANK_SITE_DETAILS && Boolean(value));
}

/** Another address clears the site's details, or its documents would go to the previous contact. */
export function applyPickedAddress(stop: StopPlan, picked: PickedAddress): StopPlan {
  return picked.address === stop.address
    ? { ...stop, ...picked }
    : { ...stop, ...BLANK_SITE_DETAILS, ...picked };
}

/** A drop-off goes last. A pick-up goes before the first drop-off that the driver has not reached. */
export function insertStop(
  stops: StopPlan[],
  stop: StopPlan,
  visitedStopIds: string[] = [],
): StopPlan[] {
  const dropoffIndex = stops.findIndex(
    ({ id, kind }) => kind === 'dropoff' && !visitedStopIds.includes(id),
  );
  const index = stop.kind === 'pickup' && dropoffIndex >= 0 ? dropoffIndex : stops.length;

  return renumberStops([...stops.slice(0, index), stop, ...stops.slice(index)]);
}

/** Returns a second visit to the site of `stop`, of the opposite kind. */
export function buildReturnStop(stop: StopPlan, id: string): StopPlan {
  return {
    ...stop,
    id,
    kind: stop.kind === 'pickup' ? 'dropoff' : 'pickup',
    instructions: null,
    windowStart: null,
    windowEnd: null,
  };
}

/** Appends the way back, as in a dealer swap: the same addresses in reverse, with opposite kinds. */
export function appendReturnTrip(stops: StopPlan[], createId: () => string): StopPlan[] {
  const returnStops = [...stops].reverse().map((stop) => buildReturnStop(stop, createId()));

  return renumberStops([...stops, ...returnStops]);
}

export function moveStop(stops: StopPlan[], fromIndex: number, toIndex: number): StopPlan[] {
  const reordered = [...stops];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));

  return renumberStops(reordered);
}
