// A record's `vehicleId` is a row of the move as the driver's phone had it. Since then, an edit
// may have typed another identifier over that row, or entered the vehicle again in another row.
// These functions link each accepted record to the row of the vehicle that the driver saw.
import type { Authorship, VehicleReference } from '../../model/capturedRecord';
import type { Move } from '../../model/move';
import type { Scan } from '../../model/scan';
import type { Vehicle, VehiclePlan } from '../../model/vehicle';
import { findVehicle, listActiveVehicles } from '../../moves/itinerary';
import { isVehicleScanned } from '../../moves/records';
import { getSeenVehicle } from '../../moves/scanMatching';
import { toVehiclePlan } from '../../moves/toMoveEdit';
import { RejectionError } from '../rejection';
import { findById, patchById, requireById, upsertById } from './collections';

/** A vehicle that was scanned and then left behind can be entered again as a new row. */
function findScannedVehicle(move: Move, identifier: string | null): Vehicle | undefined {
  return move.vehicles.find(
    (vehicle) =>
      vehicle.identifier === identifier &&
      vehicle.removalReason !== 'unavailable' &&
      isVehicleScanned(move, vehicle.id),
  );
}

function findVehicleByIdentifier(move: Move, identifier: string | null, preferredId: string) {
  const vehicles = move.vehicles.filter((vehicle) => vehicle.identifier === identifier);

  return (
    findScannedVehicle(move, identifier) ??
    findById(vehicles, preferredId) ??
    listActiveVehicles({ vehicles })[0] ??
    vehicles[0]
  );
}

/** A conflicting record stays as it was sent, until it is accepted. */
export function linkRecord<Row extends Authorship & VehicleReference>(
  move: Move,
  record: Row,
): Row {
  const sentVehicle = findVehicle(move, record.vehicleId);
  if (!sentVehicle || record.isConflict) return record;

  const vehicle =
    findVehicleByIdentifier(move, record.vehicleIdentifier, sentVehicle.id) ??
    findScannedVehicle(move, sentVehicle.identifier) ??
    sentVehicle;

  return vehicle === sentVehicle ? record : { ...record, vehicleId: vehicle.id };
}

export function linkRecords(move: Move): Move {
  return {
    ...move,
    conditionReports: move.conditionReports.map((report) => linkRecord(move, report)),
    serviceRecords: move.serviceRecords.map((record) => linkRecord(move, record)),
    exceptions: move.exceptions.map((exception) => linkRecord(move, exception)),
  };
}

/** A reducer cannot generate an id, because the phone and the server must get the same result. */
function getNewVehicleId(move: Move, scan: Scan): string {
  if (findById(move.vehicles, scan.id)) {
    throw new RejectionError('duplicate_id', `scan id ${scan.id} is the id of a vehicle`);
  }

  return scan.id;
}

/**
 * Puts `scannedPlan` back on the move, beside the `vehicle` that had overwritten it. The first of
 * the two to be scanned has the row's id, and the other gets a new one.
 */
function restoreVehicle(move: Move, vehicle: Vehicle, scannedPlan: VehiclePlan, scan: Scan): Move {
  const newId = getNewVehicleId(move, scan);

  if (isVehicleScanned(move, vehicle.id)) {
    const existing = findVehicleByIdentifier(move, scannedPlan.identifier, vehicle.id);
    const scannedVehicle = existing ?? { ...vehicle, ...scannedPlan, id: newId };

    return {
      ...move,
      vehicles: upsertById(move.vehicles, scannedVehicle),
      scans: upsertById(move.scans, { ...scan, vehicleId: scannedVehicle.id }),
    };
  }

  return {
    ...move,
    vehicles: [...patchById(move.vehicles, vehicle.id, scannedPlan), { ...vehicle, id: newId }],
    // Another driver's phone may still show `vehicle` under its former id.
    replacedVehicles: [...move.replacedVehicles, toVehiclePlan(vehicle)],
    scans: upsertById(move.scans, scan),
  };
}

/** Stores the accepted `scan` under the vehicle that it read. */
export function linkScan(move: Move, scan: Scan): Move {
  const sentVehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  const scannedPlan = getSeenVehicle(move, sentVehicle, scan.rawValue);
  const scannedVehicle = findScannedVehicle(move, scannedPlan.identifier);

  if (!scannedVehicle && scannedPlan !== sentVehicle) {
    return linkRecords(restoreVehicle(move, sentVehicle, scannedPlan, scan));
  }

  const vehicleId = (scannedVehicle ?? sentVehicle).id;
  return { ...move, scans: upsertById(move.scans, { ...scan, vehicleId }) };
}
