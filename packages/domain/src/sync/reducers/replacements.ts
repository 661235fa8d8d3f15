// An edit can overwrite a vehicle or a stop with another under the same id. An offline driver's
// records refer to that id, so the move keeps what was overwritten, and a scan can restore it.
import omit from 'lodash/omit.js';

import type { Authorship } from '../../model/capturedRecord';
import type { Move } from '../../model/move';
import type { MovePlan } from '../../model/movePlan';
import type { Scan } from '../../model/scan';
import type { StopPlan } from '../../model/stop';
import type { VehiclePlan } from '../../model/vehicle';
import { findRecordPosition, isOffSiteCheckIn, measureStopEvent } from '../../moves/checkIn';
import { findFirstScan, findScan, findStopEvent } from '../../moves/records';
import { isReadingOf } from '../../moves/scanMatching';
import { toStopPlan, toVehiclePlan } from '../../moves/toMoveEdit';
import { calculateDistanceM } from '../../routes/distance';
import { RejectionError } from '../rejection';
import { findById, patchById, requireById, upsertById } from './collections';

/** A corrected spelling or a moved pin is still the same site. */
function isOtherSite(stop: StopPlan, other: StopPlan): boolean {
  return stop.address !== other.address && isOffSiteCheckIn(stop, other);
}

/** Adds the stops and vehicles that `plan` overwrites to those that the move already keeps. */
export function collectReplacements(
  move: Move,
  plan: MovePlan,
): Pick<Move, 'replacedStops' | 'replacedVehicles'> {
  const stops = move.stops
    .filter((stop) => plan.stops.some((next) => next.id === stop.id && isOtherSite(stop, next)))
    .map((stop) => ({ ...toStopPlan(stop), lastRevision: move.revision }));
  const vehicles = move.vehicles
    .filter(({ id, identifier }) =>
      plan.vehicles.some((next) => next.id === id && next.identifier !== identifier),
    )
    .map(toVehiclePlan);

  return {
    replacedStops: [...move.replacedStops, ...stops],
    replacedVehicles: [...move.replacedVehicles, ...vehicles],
  };
}

function findScannedPlan(move: Move, scan: Scan): VehiclePlan | undefined {
  return move.replacedVehicles.findLast(
    ({ id, identifier }) => id === scan.vehicleId && isReadingOf(identifier, scan.rawValue),
  );
}

/** A reducer cannot generate an id, because the phone and the server must get the same result. */
function getNewVehicleId(move: Move, scan: Scan): string {
  if (findById(move.vehicles, scan.id)) {
    throw new RejectionError('duplicate_id', `scan id ${scan.id} is the id of a vehicle`);
  }

  return scan.id;
}

/**
 * Gives the scan's `vehicleId` back to the vehicle that the driver scanned. The vehicle that had
 * overwritten it stays due, under a new id.
 */
export function restoreScannedVehicle(move: Move, scan: Scan): Move {
  const scannedPlan = findScannedPlan(move, scan);
  if (!scannedPlan) return move;

  const vehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  const isEditConfirmed = move.scans.some(
    ({ vehicleId, rawValue, isConflict }) =>
      vehicleId === vehicle.id && !isConflict && isReadingOf(vehicle.identifier, rawValue),
  );
  if (isEditConfirmed) return move;

  const vehicles = patchById(move.vehicles, vehicle.id, scannedPlan);
  return { ...move, vehicles: [...vehicles, { ...vehicle, id: getNewVehicleId(move, scan) }] };
}

/**
 * If an accepted scan has settled the `vehicleId` of the conflicting `scan` on another vehicle, moves
 * its author's conflicting records to the vehicle that they scanned.
 */
export function separateScannedVehicle(move: Move, scan: Scan): Move {
  const vehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  const isSettled = findScan(move, vehicle.id, vehicle.pickupStopId) !== undefined;
  if (!isSettled || isReadingOf(vehicle.identifier, scan.rawValue)) return move;

  const scannedPlan = findScannedPlan(move, scan);
  const scannedVehicle =
    move.vehicles.find(({ identifier }) => isReadingOf(identifier, scan.rawValue)) ??
    (scannedPlan && { ...vehicle, ...scannedPlan, id: getNewVehicleId(move, scan) });
  if (!scannedVehicle) return move;

  const relinkRecord = <Row extends Authorship & { vehicleId: string | null }>(record: Row): Row =>
    record.isConflict && record.authorId === scan.authorId && record.vehicleId === vehicle.id
      ? { ...record, vehicleId: scannedVehicle.id }
      : record;

  return {
    ...move,
    vehicles: upsertById(move.vehicles, scannedVehicle),
    scans: move.scans.map(relinkRecord),
    conditionReports: move.conditionReports.map(relinkRecord),
    serviceRecords: move.serviceRecords.map(relinkRecord),
    exceptions: move.exceptions.map(relinkRecord),
  };
}

/**
 * At a stop's first scan, restores the site that the driver's phone showed at the check-in, unless
 * the driver's position is nearer to the new one.
 */
export function restoreVisitedStop(move: Move, scan: Scan): Move {
  const checkIn = findStopEvent(move, scan.stopId, 'check_in');
  if (!checkIn || findFirstScan(move, scan.stopId)?.id !== scan.id) return move;

  const stop = requireById(move.stops, scan.stopId, 'stopId');
  const seenPlan = move.replacedStops.find(
    ({ id, lastRevision }) => id === stop.id && lastRevision >= checkIn.moveRevision,
  );
  if (!seenPlan || stop.status === 'departed') return move;

  const position = findRecordPosition(scan) ?? findRecordPosition(checkIn) ?? seenPlan;
  if (calculateDistanceM(stop, position) < calculateDistanceM(seenPlan, position)) return move;

  return {
    ...move,
    stops: patchById(move.stops, stop.id, omit(seenPlan, 'seq', 'lastRevision')),
    stopEvents: patchById(move.stopEvents, checkIn.id, measureStopEvent(seenPlan, checkIn)),
  };
}
