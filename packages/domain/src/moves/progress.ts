import type { Move, MoveStatus } from '../model/move';
import type { Stop, StopStatus } from '../model/stop';
import type { Vehicle } from '../model/vehicle';
import { listActiveStops, listActiveVehicles } from './itinerary';
import { findConditionReport, findDeliveryRefusal, findScan, findStopEvent } from './records';

type Itinerary = Pick<Move, 'stops' | 'vehicles'>;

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
  const report = scan && findConditionReport(move, vehicle.id, vehicle.dropoffStopId);
  if (!report || findDeliveryRefusal(move, vehicle.id, vehicle.dropoffStopId)) return null;

  return report.createdAt > scan.scannedAt ? report.createdAt : scan.scannedAt;
}

function deriveVehicleProgress(move: Move, vehicle: Vehicle): Vehicle {
  const pickedUpAt = derivePickedUpAt(move, vehicle);
  const deliveredAt = deriveDeliveredAt(move, vehicle);

  const isUnchanged = pickedUpAt === vehicle.pickedUpAt && deliveredAt === vehicle.deliveredAt;
  return isUnchanged ? vehicle : { ...vehicle, pickedUpAt, deliveredAt };
}

function deriveMoveStatus(move: Move, itinerary: Itinerary): MoveStatus {
  if (move.status === 'cancelled') return 'cancelled';

  const stops = listActiveStops(itinerary);
  if (stops.every((stop) => stop.status === 'pending')) return move.driverId ? 'assigned' : 'draft';

  const isComplete =
    stops.every((stop) => stop.status === 'departed') &&
    listActiveVehicles(itinerary).every((vehicle) => vehicle.deliveredAt !== null);

  return isComplete ? 'completed' : 'in_progress';
}

/** Lists the rows of `rows` that `otherRows` does not have at the same index. */
function listChangedRows<Row>(rows: Row[], otherRows: Row[]): Row[] {
  return rows === otherRows ? [] : rows.filter((row, index) => row !== otherRows[index]);
}

/** Returns the ids of the vehicles that have a changed record, or of all if their list changed. */
function getChangedVehicleIds(move: Move, previous: Move): Set<string | null> {
  const vehicles = move.vehicles === previous.vehicles ? [] : move.vehicles;
  const records = [
    ...listChangedRows(move.scans, previous.scans),
    ...listChangedRows(move.conditionReports, previous.conditionReports),
    ...listChangedRows(move.exceptions, previous.exceptions),
  ];

  return new Set([...vehicles.map(({ id }) => id), ...records.map(({ vehicleId }) => vehicleId)]);
}

/** Like `map`, but returns `rows` itself if no row changed. */
function updateRows<Row>(rows: Row[], updateRow: (row: Row) => Row): Row[] {
  const updatedRows = rows.map(updateRow);

  return listChangedRows(updatedRows, rows).length > 0 ? updatedRows : rows;
}

/**
 * Computes the statuses and progress timestamps from the move's accepted records. An unchanged row
 * or list keeps its identity, so that comparing two versions of a move is cheap.
 *
 * @param previous The move before the change. Only the vehicles that differ from it are recomputed.
 */
export function deriveProgress(move: Move, previous = move): Itinerary & Pick<Move, 'status'> {
  const changedVehicleIds = getChangedVehicleIds(move, previous);

  const stops = updateRows(move.stops, (stop) => deriveStopProgress(move, stop));
  const vehicles = updateRows(move.vehicles, (vehicle) =>
    changedVehicleIds.has(vehicle.id) ? deriveVehicleProgress(move, vehicle) : vehicle,
  );

  return { stops, vehicles, status: deriveMoveStatus(move, { stops, vehicles }) };
}
