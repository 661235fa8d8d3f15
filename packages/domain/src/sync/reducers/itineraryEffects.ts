// What a driver captured overrides edits that they had not seen. These functions change the
// move's stops and vehicles to agree with an accepted record.
import type { ConditionReport } from '../../model/conditionReport';
import type { Exception } from '../../model/exception';
import type { Move } from '../../model/move';
import type { Scan } from '../../model/scan';
import type { StopEvent } from '../../model/stopEvent';
import type { RemovalReason, Vehicle } from '../../model/vehicle';
import {
  findStop,
  findVehicle,
  isDryRun,
  isMoveEmpty,
  isStopOfVehicle,
  listActiveVehicles,
  listStopVehicles,
} from '../../moves/itinerary';
import {
  findDeliveryRefusal,
  findFirstScan,
  findScan,
  findStopEvent,
  isVehicleScanned,
} from '../../moves/records';
import { patchById, requireById } from './collections';
import { restoreVisitedStop } from './replacements';
import { linkRecords, linkScan } from './vehicleLinks';

/** Replaces a vehicle, restores the stops that it needs and removes unvisited stops it left empty. */
function replaceVehicle(move: Move, vehicle: Vehicle, at: string): Move {
  const previous = requireById(move.vehicles, vehicle.id, 'vehicleId');
  const affectedStopIds = [previous, vehicle].flatMap(({ pickupStopId, dropoffStopId }) => [
    pickupStopId,
    dropoffStopId,
  ]);
  const vehicles = patchById(move.vehicles, vehicle.id, vehicle);
  const isEmpty = isMoveEmpty({ vehicles });

  const stops = move.stops.map((stop) => {
    if (!affectedStopIds.includes(stop.id) && !isEmpty) return stop;

    const isVisited = findStopEvent(move, stop.id, 'check_in') !== undefined;
    const isNeeded = isVisited || listStopVehicles({ vehicles }, stop.id).length > 0;
    return { ...stop, removedAt: isNeeded ? null : (stop.removedAt ?? at) };
  });

  return { ...move, stops, vehicles };
}

function removeVehicles(
  move: Move,
  vehicles: Vehicle[],
  removalReason: RemovalReason,
  at: string,
): Move {
  return vehicles.reduce(
    (current, vehicle) => replaceVehicle(current, { ...vehicle, removedAt: at, removalReason }, at),
    move,
  );
}

/** Lists the unscanned rows under which a dispatcher has entered `vehicle` again. */
function listDuplicates(move: Move, vehicle: Vehicle): Vehicle[] {
  return listActiveVehicles(move).filter(
    ({ id, identifier }) => identifier === vehicle.identifier && !isVehicleScanned(move, id),
  );
}

function isOnItinerary(move: Move, vehicle: Vehicle): boolean {
  const stops = move.stops.filter((stop) => isStopOfVehicle(vehicle, stop.id));

  return [vehicle, ...stops].every((row) => row.removedAt === null);
}

/** A scanned vehicle is on the move once, and its first scan of each kind fixes the stop. */
function confirmVehicle(move: Move, scan: Scan): Move {
  const vehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  const { kind } = requireById(move.stops, scan.stopId, 'stopId');
  const duplicates = listDuplicates(move, vehicle);

  const stopField = kind === 'pickup' ? 'pickupStopId' : 'dropoffStopId';
  const isScannedAtPlannedStop = findScan(move, vehicle.id, vehicle[stopField]) !== undefined;
  if (isScannedAtPlannedStop && isOnItinerary(move, vehicle) && duplicates.length === 0) {
    return move;
  }

  const scannedVehicle = {
    ...vehicle,
    dropoffStopId: (duplicates[0] ?? vehicle).dropoffStopId,
    [stopField]: isScannedAtPlannedStop ? vehicle[stopField] : scan.stopId,
    removedAt: null,
    removalReason: null,
  };
  const scannedMove = replaceVehicle(move, scannedVehicle, scan.scannedAt);

  return linkRecords(removeVehicles(scannedMove, duplicates, 'edited', scan.scannedAt));
}

/** Undoes the departure with which a dispatcher closed a dry run: the driver is still loading. */
function reopenDryRun(move: Move, { stopId, scannedAt }: Scan): Move {
  const departure = isDryRun(move) ? findStopEvent(move, stopId, 'departure') : undefined;
  if (!departure || move.assigneeIds.includes(departure.authorId)) return move;

  return { ...move, stopEvents: patchById(move.stopEvents, departure.id, { undoneAt: scannedAt }) };
}

/** The scan of a refused vehicle has no effect, so that it does not undo the redirect. */
function applyScanEffect(move: Move, scan: Scan): Move {
  if (findDeliveryRefusal(move, scan.vehicleId, scan.stopId)) return move;

  return confirmVehicle(restoreVisitedStop(reopenDryRun(move, scan), scan), scan);
}

/** Stores a new or conflicting scan as accepted, and applies its effect. */
export function acceptScan(move: Move, scan: Scan): Move {
  const linkedMove = linkScan(move, { ...scan, isConflict: false });

  return applyScanEffect(linkedMove, requireById(linkedMove.scans, scan.id, 'id'));
}

/** A report completes a delivery, so it also overrides a redirect that followed the scan. */
export function applyReportEffect(move: Move, { vehicleId, stopId }: ConditionReport): Move {
  const scan = findScan(move, vehicleId, stopId);
  const isRedirected = !isStopOfVehicle(requireById(move.vehicles, vehicleId, 'vehicleId'), stopId);

  return scan && isRedirected ? applyScanEffect(move, scan) : move;
}

/**
 * Depart waits for every vehicle that is due. So an unscanned one came with an edit that the
 * driver had not seen, or that reached them after the load was signed for.
 */
function canHaveLateAddition(move: Move, departure: StopEvent): boolean {
  const isLoaded = findFirstScan(move, departure.stopId) !== undefined;

  return departure.moveRevision !== move.revision || (isLoaded && move.revision > 1);
}

function restoreStop(move: Move, stopId: string): Move {
  if (findStop(move, stopId)?.removedAt === null) return move;

  return { ...move, stops: patchById(move.stops, stopId, { removedAt: null }) };
}

/** A visited stop is on the move, and a departure leaves behind the vehicles added too late. */
export function applyStopEventEffect(move: Move, event: StopEvent): Move {
  const visitedMove = restoreStop(move, event.stopId);
  if (event.type !== 'departure' || !canHaveLateAddition(move, event)) return visitedMove;

  // The driver loaded what they scanned, even if the scan still waits as a conflict.
  const scans = move.scans.filter(
    ({ id, isConflict, authorId }) =>
      !isConflict || (authorId === event.authorId && !move.reviewedRecordIds.includes(id)),
  );
  const unscannedVehicles = listActiveVehicles(move).filter(
    ({ id, pickupStopId }) =>
      pickupStopId === event.stopId && !scans.some((scan) => scan.vehicleId === id),
  );

  return removeVehicles(visitedMove, unscannedVehicles, 'added_after_departure', event.at);
}

/** A scanned vehicle can still prove impossible to load, until the driver departs with it. */
export function applyExceptionEffect(move: Move, exception: Exception): Move {
  const vehicle = findVehicle(move, exception.vehicleId);
  if (!vehicle || exception.reasonCode !== 'vehicle_unavailable') return move;

  const { id, identifier, pickupStopId, removedAt } = vehicle;
  const isSeenVehicle = (exception.vehicleIdentifier ?? identifier) === identifier;
  const isDue = removedAt === null && pickupStopId === exception.stopId;
  const isLoaded =
    findScan(move, id, pickupStopId) && findStop(move, pickupStopId)?.status === 'departed';

  return isSeenVehicle && isDue && !isLoaded
    ? removeVehicles(move, [vehicle], 'unavailable', exception.createdAt)
    : move;
}
