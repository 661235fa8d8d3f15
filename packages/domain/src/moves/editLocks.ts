import isEqual from 'lodash/isEqual.js';

import type { Move } from '../model/move';
import type { MovePlan } from '../model/movePlan';
import type { Stop } from '../model/stop';
import type { Vehicle, VehiclePlan } from '../model/vehicle';
import type { Rejection } from '../sync/rejection';
import { findVehicle, isStopOfVehicle, listActiveVehicles } from './itinerary';
import { areConditionReportsLocked, findFirstScan, isVehicleScanned } from './records';
import { toStopPlan, toVehiclePlan } from './toMoveEdit';

function listStopViolations(move: Move, stop: Stop, plan: MovePlan): Rejection[] {
  const planned = plan.stops.find(({ id }) => id === stop.id);

  // An offline driver may have captured records whose meaning depends on the stop's kind.
  if (planned && planned.kind !== stop.kind) {
    return [{ code: 'stop_locked', message: `kind of stop ${stop.id} cannot change` }];
  }

  const isRemovedAfterCheckIn = !planned && stop.status !== 'pending';
  const isChangedAfterDeparture =
    stop.status === 'departed' && !isEqual(toStopPlan(stop), { ...planned, seq: stop.seq });

  if (isRemovedAfterCheckIn || isChangedAfterDeparture) {
    return [{ code: 'stop_locked', message: `stop ${stop.id} is ${stop.status}` }];
  }

  // The address says where the scanned vehicles changed hands.
  return planned && planned.address !== stop.address && findFirstScan(move, stop.id)
    ? [{ code: 'stop_locked', message: `address of stop ${stop.id} cannot change after a scan` }]
    : [];
}

/** A scanned vehicle can only be redirected, and only until it is delivered. */
function canEditScannedVehicle(vehicle: Vehicle, planned: VehiclePlan | undefined): boolean {
  if (vehicle.removedAt !== null) return !planned || planned.identifier === vehicle.identifier;

  const dropoffStopId = vehicle.deliveredAt ? vehicle.dropoffStopId : planned?.dropoffStopId;
  return isEqual(planned, { ...toVehiclePlan(vehicle), dropoffStopId });
}

function listVehicleViolations(move: Move, vehicle: Vehicle, plan: MovePlan): Rejection[] {
  const planned = plan.vehicles.find(({ id }) => id === vehicle.id);

  return !isVehicleScanned(move, vehicle.id) || canEditScannedVehicle(vehicle, planned)
    ? []
    : [{ code: 'vehicle_locked', message: `vehicle ${vehicle.identifier} is already scanned` }];
}

function listAdditionViolations(planned: VehiclePlan, move: Move): Rejection[] {
  const current = findVehicle({ vehicles: listActiveVehicles(move) }, planned.id);

  return [planned.pickupStopId, planned.dropoffStopId]
    .filter((stopId) => !current || !isStopOfVehicle(current, stopId))
    .filter((stopId) => areConditionReportsLocked(move, stopId))
    .map((stopId) => ({
      code: 'stop_locked',
      message: `vehicle ${planned.identifier} cannot join stop ${stopId}: it is signed for or departed`,
    }));
}

/** Lists the ways in which `plan` would change work that the driver has already done. */
export function listEditViolations(move: Move, plan: MovePlan): Rejection[] {
  const violations = [
    ...move.stops.flatMap((stop) => listStopViolations(move, stop, plan)),
    ...move.vehicles.flatMap((vehicle) => listVehicleViolations(move, vehicle, plan)),
    ...plan.vehicles.flatMap((planned) => listAdditionViolations(planned, move)),
  ];

  if (move.status === 'in_progress' && plan.driverId === null) {
    violations.push({ code: 'driver_required', message: 'driverId is null on a move in progress' });
  }

  return violations;
}
