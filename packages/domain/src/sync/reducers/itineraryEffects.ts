// What a driver captured overrides edits that they had not seen. These functions change the
// move's stops and vehicles to agree with an accepted record.
import type { Exception } from '../../model/exception';
import type { Move } from '../../model/move';
import type { Scan } from '../../model/scan';
import type { StopEvent } from '../../model/stopEvent';
import type { RemovalReason, Vehicle } from '../../model/vehicle';
import { findVehicle, listStopVehicles } from '../../moves/itinerary';
import { findScan, findStopEvent } from '../../moves/records';
import { patchById, requireById } from './collections';

/** Replaces a vehicle, restores the stops that it needs and removes unvisited stops it left empty. */
function replaceVehicle(move: Move, vehicle: Vehicle, at: string): Move {
  const previous = requireById(move.vehicles, vehicle.id, 'vehicleId');
  const affectedStopIds = [previous, vehicle].flatMap(({ pickupStopId, dropoffStopId }) => [
    pickupStopId,
    dropoffStopId,
  ]);
  const vehicles = patchById(move.vehicles, vehicle.id, vehicle);

  const stops = move.stops.map((stop) => {
    if (!affectedStopIds.includes(stop.id)) return stop;

    const isVisited = findStopEvent(move, stop.id, 'check_in') !== undefined;
    const isNeeded = isVisited || listStopVehicles({ vehicles }, stop.id).length > 0;
    return { ...stop, removedAt: isNeeded ? null : (stop.removedAt ?? at) };
  });

  return { ...move, stops, vehicles };
}

function removeUnscannedVehicle(
  move: Move,
  vehicle: Vehicle,
  removalReason: RemovalReason,
  at: string,
): Move {
  if (vehicle.removedAt !== null || findScan(move, vehicle.id, vehicle.pickupStopId)) return move;

  return replaceVehicle(move, { ...vehicle, removedAt: at, removalReason }, at);
}

/** A scanned vehicle is on the move, and its first scan of each kind fixes the stop. */
export function applyScanEffect(move: Move, scan: Scan): Move {
  const vehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  const { kind } = requireById(move.stops, scan.stopId, 'stopId');

  const stopField = kind === 'pickup' ? 'pickupStopId' : 'dropoffStopId';
  const isScannedAtPlannedStop = findScan(move, vehicle.id, vehicle[stopField]) !== undefined;
  const stopId = isScannedAtPlannedStop ? vehicle[stopField] : scan.stopId;

  const scannedVehicle = { ...vehicle, [stopField]: stopId, removedAt: null, removalReason: null };
  return replaceVehicle(move, scannedVehicle, scan.scannedAt);
}

/** A visited stop is on the move, and a departure leaves behind the vehicles of an unseen edit. */
export function applyStopEventEffect(move: Move, event: StopEvent): Move {
  const visitedMove = { ...move, stops: patchById(move.stops, event.stopId, { removedAt: null }) };

  const hasUnseenEdit = event.moveRevision !== move.revision;
  if (event.type !== 'departure' || !hasUnseenEdit) return visitedMove;

  return listStopVehicles(move, event.stopId)
    .filter((vehicle) => vehicle.pickupStopId === event.stopId)
    .reduce(
      (current, vehicle) =>
        removeUnscannedVehicle(current, vehicle, 'added_after_departure', event.at),
      visitedMove,
    );
}

export function applyExceptionEffect(move: Move, exception: Exception): Move {
  const vehicle = findVehicle(move, exception.vehicleId);
  if (!vehicle || exception.reasonCode !== 'vehicle_unavailable') return move;

  return removeUnscannedVehicle(move, vehicle, 'unavailable', exception.createdAt);
}
