import type { Move } from '../model/move';
import type { Vehicle } from '../model/vehicle';
import { findStop, listActiveVehicles, listStopVehicles } from './itinerary';
import {
  findConditionReport,
  findCustomerUnavailableException,
  findDeliveryRefusal,
  findScan,
  findSignature,
} from './records';

export type DepartureBlocker =
  | { type: 'check_in_missing' | 'signature_missing' }
  | { type: 'scan_missing' | 'condition_report_missing'; vehicleId: string };

/**
 * A customer signs for the inspected vehicles, which locks the stop's reports. A vehicle without one
 * was added by an edit that the offline driver had not seen.
 */
export function isAddedAfterSignature(move: Move, vehicleId: string, stopId: string): boolean {
  const isSigned = findSignature(move, stopId, 'customer') !== undefined;

  return isSigned && !findConditionReport(move, vehicleId, stopId);
}

/** Lists the vehicles that the driver has to scan and inspect at the stop. */
export function listDueVehicles(move: Move, stopId: string): Vehicle[] {
  return listStopVehicles(move, stopId).filter(
    ({ id }) => !findDeliveryRefusal(move, id, stopId) && !isAddedAfterSignature(move, id, stopId),
  );
}

/** Lists the vehicles that remain on the truck with no drop-off left to deliver them at. */
export function listVehiclesNeedingDropoff(move: Move): Vehicle[] {
  return listActiveVehicles(move).filter((vehicle) => {
    const isRefused = findDeliveryRefusal(move, vehicle.id, vehicle.dropoffStopId) !== undefined;
    const isDropoffDeparted = findStop(move, vehicle.dropoffStopId)?.status === 'departed';

    return vehicle.deliveredAt === null && (isRefused || isDropoffDeparted);
  });
}

/** A drop-off whose vehicles were all redirected has nothing to sign for. */
function isSignatureMissing(move: Move, stopId: string): boolean {
  return (
    findStop(move, stopId)?.kind === 'dropoff' &&
    listStopVehicles(move, stopId).length > 0 &&
    !findSignature(move, stopId, 'customer') &&
    !findCustomerUnavailableException(move, stopId)
  );
}

/** Lists what is missing before Depart is enabled. */
export function listDepartureBlockers(move: Move, stopId: string): DepartureBlocker[] {
  const blockers: DepartureBlocker[] = [];

  if (findStop(move, stopId)?.status === 'pending') blockers.push({ type: 'check_in_missing' });

  for (const { id: vehicleId } of listDueVehicles(move, stopId)) {
    if (!findScan(move, vehicleId, stopId)) blockers.push({ type: 'scan_missing', vehicleId });

    if (!findConditionReport(move, vehicleId, stopId)) {
      blockers.push({ type: 'condition_report_missing', vehicleId });
    }
  }

  if (isSignatureMissing(move, stopId)) blockers.push({ type: 'signature_missing' });

  return blockers;
}
