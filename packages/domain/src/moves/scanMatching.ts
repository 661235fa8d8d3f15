import { extractIdentifier, stripScannerFraming } from '../identifiers/extractIdentifier';
import type { Move } from '../model/move';
import type { Vehicle, VehiclePlan } from '../model/vehicle';
import { isStopOfVehicle } from './itinerary';
import { findScan } from './records';

export const IDENTIFIER_SUFFIX_LENGTH = 6;

export type ScanMatch =
  | { status: 'matched' | 'already_scanned'; vehicle: Vehicle }
  | { status: 'wrong_stop'; vehicle: Vehicle; expectedStopId: string }
  | { status: 'not_on_move'; identifier: string };

/** A vehicle reported unavailable stays scannable: if the yard finds it, the scan restores it. */
function listScannableVehicles(move: Move, stopId: string): Vehicle[] {
  return move.vehicles.filter(
    (vehicle) =>
      vehicle.removedAt === null ||
      (vehicle.removalReason === 'unavailable' && vehicle.pickupStopId === stopId),
  );
}

export function matchScan(move: Move, stopId: string, barcodePayload: string): ScanMatch {
  const identifier = extractIdentifier(barcodePayload);
  const content = stripScannerFraming(barcodePayload);
  const vehicles = listScannableVehicles(move, stopId);

  // An identifier of another kind can contain a VIN-shaped field, so the whole content goes first.
  const vehicle =
    vehicles.find((candidate) => candidate.identifier === content) ??
    vehicles.find((candidate) => candidate.identifier === identifier);
  if (!vehicle) return { status: 'not_on_move', identifier };

  if (!isStopOfVehicle(vehicle, stopId)) {
    const expectedStopId = vehicle.pickedUpAt ? vehicle.dropoffStopId : vehicle.pickupStopId;
    return { status: 'wrong_stop', vehicle, expectedStopId };
  }

  const isScanned = vehicle.removedAt === null && findScan(move, vehicle.id, stopId) !== undefined;
  return { status: isScanned ? 'already_scanned' : 'matched', vehicle };
}

/** `rawValue` is a barcode's payload, or the last characters that the driver typed. */
function isReadingOf(identifier: string, rawValue: string): boolean {
  return (
    identifier === stripScannerFraming(rawValue) || identifier.endsWith(extractIdentifier(rawValue))
  );
}

/** Returns `vehicle`, or the vehicle that an edit overwrote with it if `rawValue` reads that one. */
export function getSeenVehicle(move: Move, vehicle: Vehicle, rawValue: string | null): VehiclePlan {
  if (!rawValue || isReadingOf(vehicle.identifier, rawValue)) return vehicle;

  const replacedVehicle = move.replacedVehicles.findLast(
    ({ id, identifier }) => id === vehicle.id && isReadingOf(identifier, rawValue),
  );
  return replacedVehicle ?? vehicle;
}

/** Lists the vehicles whose identifier ends with `typedText`, given six or more characters. */
export function listVehiclesBySuffix(move: Move, stopId: string, typedText: string): Vehicle[] {
  const suffix = extractIdentifier(typedText);
  if (suffix.length < IDENTIFIER_SUFFIX_LENGTH) return [];

  return listScannableVehicles(move, stopId).filter(({ identifier }) =>
    identifier.endsWith(suffix),
  );
}
