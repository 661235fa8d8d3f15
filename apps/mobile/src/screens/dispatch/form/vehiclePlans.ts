import type { MoveEdit, StopKind, StopPlan, VehiclePlan } from '@tiedown/domain';

type Itinerary = Pick<MoveEdit, 'stops' | 'vehicles'>;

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
