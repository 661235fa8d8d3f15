import type { Authorship } from '../model/capturedRecord';
import type { ConditionReport } from '../model/conditionReport';
import type { Exception } from '../model/exception';
import type { Move } from '../model/move';
import type { Photo } from '../model/photo';
import type { Scan } from '../model/scan';
import type { Signature, SignerRole } from '../model/signature';
import type { StopEvent, StopEventType } from '../model/stopEvent';
import type { Vehicle } from '../model/vehicle';

/** A conflicting record counts for nothing until a dispatcher accepts it. */
function isAcceptedAtStop(record: Authorship & { stopId: string | null }, stopId: string): boolean {
  return record.stopId === stopId && !record.isConflict;
}

export function findStopEvent(
  move: Move,
  stopId: string,
  type: StopEventType,
): StopEvent | undefined {
  return move.stopEvents.find(
    (event) => isAcceptedAtStop(event, stopId) && event.type === type && event.undoneAt === null,
  );
}

export function findScan(move: Move, vehicleId: string, stopId: string): Scan | undefined {
  return move.scans.find((scan) => scan.vehicleId === vehicleId && isAcceptedAtStop(scan, stopId));
}

export function isVehicleScanned(move: Move, vehicleId: string): boolean {
  return move.scans.some((scan) => scan.vehicleId === vehicleId && !scan.isConflict);
}

export function findFirstScan(move: Move, stopId: string): Scan | undefined {
  return move.scans.find((scan) => isAcceptedAtStop(scan, stopId));
}

/** Returns the latest report of the vehicle at the stop. */
export function findConditionReport(
  move: Move,
  vehicleId: string,
  stopId: string,
): ConditionReport | undefined {
  return move.conditionReports.findLast(
    (report) => report.vehicleId === vehicleId && isAcceptedAtStop(report, stopId),
  );
}

/** Lists the vehicle's superseded reports, and those from a stop that is no longer its own. */
export function listOtherReports(move: Move, vehicle: Vehicle): ConditionReport[] {
  const currentReports = [vehicle.pickupStopId, vehicle.dropoffStopId].map((stopId) =>
    findConditionReport(move, vehicle.id, stopId),
  );

  return move.conditionReports.filter(
    (report) =>
      report.vehicleId === vehicle.id && !report.isConflict && !currentReports.includes(report),
  );
}

export function findSignature(
  move: Move,
  stopId: string,
  signerRole: SignerRole,
): Signature | undefined {
  return move.signatures.findLast(
    (signature) => isAcceptedAtStop(signature, stopId) && signature.signerRole === signerRole,
  );
}

export function findCustomerUnavailableException(
  move: Move,
  stopId: string,
): Exception | undefined {
  return move.exceptions.findLast(
    (exception) => isAcceptedAtStop(exception, stopId) && exception.type === 'customer_unavailable',
  );
}

export function findDeliveryRefusal(
  move: Move,
  vehicleId: string,
  stopId: string,
): Exception | undefined {
  return move.exceptions.find(
    (exception) =>
      isAcceptedAtStop(exception, stopId) &&
      exception.vehicleId === vehicleId &&
      exception.reasonCode === 'delivery_refused',
  );
}

/** A customer's signature locks the stop's condition reports, as does departure. */
export function areConditionReportsLocked(move: Move, stopId: string): boolean {
  return listLockingRecords(move, stopId).some((record) => !record.isConflict);
}

/** Lists the stop's customer signatures and departures, conflicting ones included. */
export function listLockingRecords(move: Move, stopId: string): (Signature | StopEvent)[] {
  return [
    ...move.signatures.filter((signature) => signature.signerRole === 'customer'),
    ...move.stopEvents.filter((event) => event.type === 'departure' && event.undoneAt === null),
  ].filter((record) => record.stopId === stopId);
}

/** Lists the photos of a condition report, service record, exception or expense. */
export function listRecordPhotos(move: Move, recordId: string): Photo[] {
  return move.photos.filter((photo) => photo.ownerId === recordId);
}
