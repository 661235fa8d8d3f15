import type { Move } from '../model/move';
import type { MoveEdit } from '../model/movePlan';
import type { Stop, StopPlan } from '../model/stop';
import { listVehiclesNeedingDropoff } from './departure';
import { listActiveStops, renumberStops } from './itinerary';
import { toMoveEdit } from './toMoveEdit';

interface RedirectTargets {
  /** The drop-offs still ahead that can take the vehicles. */
  plannedStops: Stop[];
  /** Their pick-up, if they share one. */
  origin: Stop | undefined;
}

/** Finds where on its own itinerary a move can leave the vehicles that need a drop-off. */
export function findRedirectTargets(move: Move): RedirectTargets {
  const vehicles = listVehiclesNeedingDropoff(move);
  const stops = listActiveStops(move);
  const origins = stops.filter(({ id }) => vehicles.some((vehicle) => vehicle.pickupStopId === id));

  const plannedStops = stops
    .filter(({ kind, status }) => kind === 'dropoff' && status === 'pending')
    .filter(({ id }) => vehicles.every((vehicle) => vehicle.dropoffStopId !== id))
    .filter(({ seq }) => origins.every((origin) => origin.seq < seq));

  return { plannedStops, origin: origins.length === 1 ? origins[0] : undefined };
}

/** Sends the vehicles that need a drop-off to `stop`, which is appended if the move lacks it. */
export function buildRedirectPlan(move: Move, stop: StopPlan): MoveEdit {
  const plan = toMoveEdit(move);
  const vehicleIds = listVehiclesNeedingDropoff(move).map(({ id }) => id);
  const isPlanned = plan.stops.some(({ id }) => id === stop.id);

  return {
    ...plan,
    stops: isPlanned ? plan.stops : renumberStops([...plan.stops, stop]),
    vehicles: plan.vehicles.map((vehicle) =>
      vehicleIds.includes(vehicle.id) ? { ...vehicle, dropoffStopId: stop.id } : vehicle,
    ),
  };
}
