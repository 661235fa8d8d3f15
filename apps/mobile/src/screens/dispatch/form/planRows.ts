import {
  type MoveEdit,
  renumberStops,
  type StopKind,
  type StopPlan,
  type VehiclePlan,
} from '@tiedown/domain';

import type { PickedAddress } from '@/components/AddressPicker';

const PLACE_FIELDS = ['name', 'contactName', 'contactPhone', 'contactEmail'] as const;

type Itinerary = Pick<MoveEdit, 'stops' | 'vehicles'>;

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
    name: null,
    contactName: null,
    contactPhone: null,
    contactEmail: null,
    instructions: null,
    windowStart: null,
    windowEnd: null,
  };
}

export function hasAddress(stop: StopPlan): boolean {
  return stop.address !== '';
}

/** Clears the name and contact that came with `previous`, and keeps those that were typed. */
export function applyPickedAddress(
  stop: StopPlan,
  picked: PickedAddress,
  previous: PickedAddress | null,
): StopPlan {
  const clearedStop = { ...stop };
  for (const field of PLACE_FIELDS) {
    if (stop[field] === previous?.[field] && picked.address !== stop.address)
      clearedStop[field] = null;
  }

  return { ...clearedStop, ...picked };
}

/** Prefers a stop that no vehicle uses, then the previous vehicle's if that is among `stops`. */
export function suggestStopIds({ stops, vehicles }: Itinerary) {
  const previous = vehicles.at(-1);

  function suggestStopId(kind: StopKind): string {
    const field = `${kind}StopId` as const;
    const stopIds = stops.filter((stop) => stop.kind === kind).map((stop) => stop.id);
    const unusedStopId = stopIds.find((stopId) =>
      vehicles.every((vehicle) => vehicle[field] !== stopId),
    );

    return (
      unusedStopId ?? stopIds.find((stopId) => stopId === previous?.[field]) ?? stopIds[0] ?? ''
    );
  }

  return { pickupStopId: suggestStopId('pickup'), dropoffStopId: suggestStopId('dropoff') };
}

/** Takes the previous vehicle's class. */
export function buildBlankVehicle(id: string, itinerary: Itinerary): VehiclePlan {
  const previous = itinerary.vehicles.at(-1);

  return {
    id,
    identifier: '',
    idKind: previous?.idKind ?? 'vin',
    class: previous?.class ?? 'car',
    year: null,
    make: null,
    model: null,
    colour: null,
    stockNumber: null,
    isInoperable: false,
    ...suggestStopIds(itinerary),
  };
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

/** Appends the way back, as in a dealer swap: the same places in reverse, with opposite kinds. */
export function appendReturnTrip(stops: StopPlan[], createId: () => string): StopPlan[] {
  const returnStops = [...stops].reverse().map((stop): StopPlan => ({
    ...stop,
    id: createId(),
    kind: stop.kind === 'pickup' ? 'dropoff' : 'pickup',
    instructions: null,
    windowStart: null,
    windowEnd: null,
  }));

  return renumberStops([...stops, ...returnStops]);
}

export function moveStop(stops: StopPlan[], fromIndex: number, toIndex: number): StopPlan[] {
  const reordered = [...stops];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));

  return renumberStops(reordered);
}

/** Gives a vehicle whose stop is gone the only other stop of that kind, or else none. */
export function relinkVehicles(
  { stops, vehicles }: Itinerary,
  openStops: StopPlan[],
): VehiclePlan[] {
  function resolveStopId(kind: StopKind, stopId: string): string {
    if (stops.some((stop) => stop.id === stopId)) return stopId;

    const [candidate, otherCandidate] = openStops.filter((stop) => stop.kind === kind);
    return candidate && !otherCandidate ? candidate.id : '';
  }

  return vehicles.map((vehicle) => ({
    ...vehicle,
    pickupStopId: resolveStopId('pickup', vehicle.pickupStopId),
    dropoffStopId: resolveStopId('dropoff', vehicle.dropoffStopId),
  }));
}
