import type { Move, MoveStatus } from '../model/move';
import type { Stop, StopStatus } from '../model/stop';
import type { Vehicle } from '../model/vehicle';
import { listActiveStops, listActiveVehicles } from './itinerary';
import { findConditionReport, findDeliveryRefusal, findScan, findStopEvent } from './records';

function deriveStopStatus(arrivedAt: string | null, departedAt: string | null): StopStatus {
  if (departedAt) return 'departed';

  return arrivedAt ? 'arrived' : 'pending';
}

function deriveStopProgress(move: Move, stop: Stop): Stop {
  const arrivedAt = findStopEvent(move, stop.id, 'check_in')?.at ?? null;
  const departedAt = findStopEvent(move, stop.id, 'departure')?.at ?? null;

  const status = deriveStopStatus(arrivedAt, departedAt);

  const isUnchanged =
    status === stop.status && arrivedAt === stop.arrivedAt && departedAt === stop.departedAt;
  return isUnchanged ? stop : { ...stop, status, arrivedAt, departedAt };
}

function derivePickedUpAt(move: Move, vehicle: Vehicle): string | null {
  const scan = findScan(move, vehicle.id, vehicle.pickupStopId);

  return scan && vehicle.removedAt === null ? scan.scannedAt : null;
}

function deriveDeliveredAt(move: Move, vehicle: Vehicle): string | null {
  const scan = findScan(move, vehicle.id, vehicle.dropoffStopId);
  const report = findConditionReport(move, vehicle.id, vehicle.dropoffStopId);
  if (!scan || !report || findDeliveryRefusal(move, vehicle.id, vehicle.dropoffStopId)) return null;

  return report.createdAt > scan.scannedAt ? report.createdAt : scan.scannedAt;
}

function deriveVehicleProgress(move: Move, vehicle: Vehicle): Vehicle {
  const pickedUpAt = derivePickedUpAt(move, vehicle);
  const deliveredAt = deriveDeliveredAt(move, vehicle);

  const isUnchanged = pickedUpAt === vehicle.pickedUpAt && deliveredAt === vehicle.deliveredAt;
  return isUnchanged ? vehicle : { ...vehicle, pickedUpAt, deliveredAt };
}

function deriveMoveStatus(move: Move): MoveStatus {
  if (move.status === 'cancelled') return 'cancelled';

  const stops = listActiveStops(move);
  if (stops.every((stop) => stop.status === 'pending')) return move.driverId ? 'assigned' : 'draft';

  const isComplete =
    stops.every((stop) => stop.status === 'departed') &&
    listActiveVehicles(move).every((vehicle) => vehicle.deliveredAt !== null);

  return isComplete ? 'completed' : 'in_progress';
}

/**
 * Recomputes every status and progress timestamp from the move's accepted records. An unchanged
 * stop or vehicle keeps its identity, so that comparing two versions of a move is cheap.
 */
export function deriveProgress(move: Move): Move {
  const progressedMove = {
    ...move,
    stops: move.stops.map((stop) => deriveStopProgress(move, stop)),
    vehicles: move.vehicles.map((vehicle) => deriveVehicleProgress(move, vehicle)),
  };

  return { ...progressedMove, status: deriveMoveStatus(progressedMove) };
}
