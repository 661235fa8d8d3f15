import pick from 'lodash/pick.js';

import type { Move } from '../model/move';
import { moveDetailsSchema, type MoveEdit } from '../model/movePlan';
import { type StopPlan, stopPlanSchema } from '../model/stop';
import { type VehiclePlan, vehiclePlanSchema } from '../model/vehicle';
import { listActiveStops, listActiveVehicles, renumberStops } from './itinerary';

const MOVE_DETAIL_FIELDS = moveDetailsSchema.keyof().options;
const STOP_PLAN_FIELDS = stopPlanSchema.keyof().options;
const VEHICLE_PLAN_FIELDS = vehiclePlanSchema.keyof().options;

export function toStopPlan(stop: StopPlan): StopPlan {
  return pick(stop, STOP_PLAN_FIELDS);
}

export function toVehiclePlan(vehicle: VehiclePlan): VehiclePlan {
  return pick(vehicle, VEHICLE_PLAN_FIELDS);
}

/** Returns the payload of an edit that changes nothing: the starting point of every edit. */
export function toMoveEdit(move: Move): MoveEdit {
  return {
    ...pick(move, MOVE_DETAIL_FIELDS),
    revision: move.revision,
    stops: renumberStops(listActiveStops(move).map(toStopPlan)),
    vehicles: listActiveVehicles(move).map(toVehiclePlan),
  };
}
