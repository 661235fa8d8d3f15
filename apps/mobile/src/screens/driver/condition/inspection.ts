import {
  type ConditionReport,
  findConditionReport,
  findStop,
  findVehicle,
  type Move,
  type Stop,
  type Vehicle,
} from '@tiedown/domain';

/** One vehicle at one stop, with what is already on record. */
export interface Inspection {
  move: Move;
  stop: Stop;
  vehicle: Vehicle;
  report: ConditionReport | undefined;
  /** Set at a drop-off only. */
  pickupReport: ConditionReport | undefined;
}

export function findInspection(
  move: Move,
  stopId: string,
  vehicleId: string,
): Inspection | undefined {
  const stop = findStop(move, stopId);
  const vehicle = findVehicle(move, vehicleId);
  if (!stop || !vehicle) return undefined;

  const report = findConditionReport(move, vehicleId, stopId);
  const pickupReport =
    stop.kind === 'dropoff'
      ? findConditionReport(move, vehicleId, vehicle.pickupStopId)
      : undefined;

  return { move, stop, vehicle, report, pickupReport };
}
