import {
  findConditionReport,
  findDeliveryRefusal,
  findScan,
  isAddedAfterSignature,
  listDepartureBlockers,
  listStopVehicles,
  type Move,
  type Vehicle,
} from '@tiedown/domain';
import sortBy from 'lodash/sortBy';

/** In display order: the vehicles that still need work come first. */
const VEHICLE_STATES = [
  'scanned',
  'unscanned',
  'ready',
  'refused',
  'added_after_signature',
  'unavailable',
] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

function getVehicleState(move: Move, vehicle: Vehicle, stopId: string): VehicleState {
  if (vehicle.removedAt !== null) return 'unavailable';
  if (findDeliveryRefusal(move, vehicle.id, stopId)) return 'refused';
  if (isAddedAfterSignature(move, vehicle.id, stopId)) return 'added_after_signature';
  if (!findScan(move, vehicle.id, stopId)) return 'unscanned';

  return findConditionReport(move, vehicle.id, stopId) ? 'ready' : 'scanned';
}

/** Lists the stop's vehicles with their state there. */
export function listVehicleStates(move: Move, stopId: string) {
  const unavailableVehicles = move.vehicles.filter(
    (vehicle) => vehicle.removalReason === 'unavailable' && vehicle.pickupStopId === stopId,
  );

  const vehicleStates = [...listStopVehicles(move, stopId), ...unavailableVehicles].map(
    (vehicle) => ({
      vehicle,
      state: getVehicleState(move, vehicle, stopId),
    }),
  );

  return sortBy(vehicleStates, ({ state }) => VEHICLE_STATES.indexOf(state));
}

/** True while a vehicle that is due at the stop lacks its scan or its condition report. */
export function hasVehicleBlocker(move: Move, stopId: string): boolean {
  return listDepartureBlockers(move, stopId).some((blocker) => 'vehicleId' in blocker);
}
