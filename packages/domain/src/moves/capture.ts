import type { MeterUnit } from '../model/conditionReport';
import type { VEHICLE_REASON_CODES } from '../model/exception';
import type { Move } from '../model/move';
import type { DistanceUnit } from '../model/organisation';
import type { Vehicle, VehicleClass } from '../model/vehicle';
import { listDueVehicles } from './departure';
import { findStop } from './itinerary';
import { findConditionReport } from './records';

/** A reason code that changes whether a vehicle is due, with the vehicles that it can apply to. */
export interface VehicleReason {
  reasonCode: (typeof VEHICLE_REASON_CODES)[number];
  vehicles: Vehicle[];
}

/** Returns the vehicle reason that a driver can report, which needs a check-in at the stop. */
export function findVehicleReason(move: Move, stopId: string | null): VehicleReason | undefined {
  const stop = findStop(move, stopId);
  if (stop?.status !== 'arrived') return undefined;

  const isPickup = stop.kind === 'pickup';
  const vehicles = listDueVehicles(move, stop.id);
  if (vehicles.length === 0) return undefined;

  return { reasonCode: isPickup ? 'vehicle_unavailable' : 'delivery_refused', vehicles };
}

/** A customer cannot sign while any is left: the signature would lock out its report. */
export function listUninspectedVehicles(move: Move, stopId: string): Vehicle[] {
  return listDueVehicles(move, stopId).filter(({ id }) => !findConditionReport(move, id, stopId));
}

/** Lists the units that a vehicle's meter may count in, the most likely first. */
export function listMeterUnits(
  vehicleClass: VehicleClass,
  distanceUnit: DistanceUnit,
): [MeterUnit, ...MeterUnit[]] {
  if (vehicleClass === 'boat' || vehicleClass === 'aircraft') return ['h'];

  const otherUnit = distanceUnit === 'mi' ? 'km' : 'mi';

  return vehicleClass === 'other' ? ['h', distanceUnit, otherUnit] : [distanceUnit, otherUnit];
}

/** Returns the time zone of the stop at which a condition report or an exception was captured. */
export function findRecordTimeZone(move: Move, recordId: string): string | null {
  const record = [...move.conditionReports, ...move.exceptions].find(({ id }) => id === recordId);

  return findStop(move, record?.stopId ?? null)?.timeZone ?? null;
}

/** An administrator's phone also holds the expenses of the move's other drivers. */
export function listDriverExpenses(move: Move, driverId: string): Move['expenses'] {
  return move.expenses.filter((expense) => expense.driverId === driverId);
}
