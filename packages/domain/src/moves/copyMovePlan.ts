import type { Move } from '../model/move';
import type { MoveEdit } from '../model/movePlan';
import type { Stop } from '../model/stop';
import type { Vehicle } from '../model/vehicle';
import { isStopOfVehicle, listFollowUpVehicles, renumberStops } from './itinerary';
import { toMoveEdit, toStopPlan, toVehiclePlan } from './toMoveEdit';

/** The date and the windows belong to the original trip, and its driver may be elsewhere. */
function copyPlan(move: Move, id: string, stops: Stop[], vehicles: Vehicle[]): MoveEdit {
  return {
    ...toMoveEdit(move),
    id,
    revision: 1,
    driverId: null,
    plannedDate: null,
    // The ids of stops and vehicles are unique only within their move, so the copy keeps them.
    stops: renumberStops(
      stops.map((stop) => ({ ...toStopPlan(stop), windowStart: null, windowEnd: null })),
    ),
    vehicles: vehicles.map(toVehiclePlan),
  };
}

function isStopOfAny(vehicles: Vehicle[], stop: Stop): boolean {
  return vehicles.some((vehicle) => isStopOfVehicle(vehicle, stop.id));
}

/** Starts another order of the same customer on the same stops. Its vehicles are yet to be added. */
export function buildDuplicatePlan(move: Move, id: string): MoveEdit {
  const followUpVehicles = listFollowUpVehicles(move);
  const stops = move.stops.filter(
    (stop) => stop.removedAt === null || isStopOfAny(followUpVehicles, stop),
  );

  return { ...copyPlan(move, id, stops, []), externalReference: null };
}

/** Starts the move that hauls `vehicles`, which `move` left behind, between their own stops. */
export function buildFollowUpPlan(move: Move, id: string, vehicles: Vehicle[]): MoveEdit {
  return copyPlan(
    move,
    id,
    move.stops.filter((stop) => isStopOfAny(vehicles, stop)),
    vehicles,
  );
}
