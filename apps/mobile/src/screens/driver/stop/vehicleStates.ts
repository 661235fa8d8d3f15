import {
  findConditionReport,
  findDeliveryRefusal,
  findScan,
  isAddedAfterSignature,
  listStopVehicles,
  type Move,
  type Vehicle,
} from '@tiedown/domain';

export type VehicleState =
  'unscanned' | 'scanned' | 'ready' | 'refused' | 'unavailable' | 'added_after_signature';

function getVehicleState(move: Move, vehicle: Vehicle, stopId: string): VehicleState {
  if (vehicle.removedAt !== null) return 'unavailable';
  if (findDeliveryRefusal(move, vehicle.id, stopId)) return 'refused';
  if (isAddedAfterSignature(move, vehicle.id, stopId)) return 'added_after_signature';
  if (!findScan(move, vehicle.id, stopId)) return 'unscanned';

  return findConditionReport(move, vehicle.id, stopId) ? 'ready' : 'scanned';
}

/** Lists the stop's vehicles with their state there. Those reported as not there come last. */
export function listVehicleStates(move: Move, stopId: string) {
  const unavailableVehicles = move.vehicles.filter(
    (vehicle) => vehicle.removalReason === 'unavailable' && vehicle.pickupStopId === stopId,
  );

  return [...listStopVehicles(move, stopId), ...unavailableVehicles].map((vehicle) => ({
    vehicle,
    state: getVehicleState(move, vehicle, stopId),
  }));
}
