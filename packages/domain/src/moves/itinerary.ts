import type { Move } from '../model/move';
import type { Stop, StopPlan } from '../model/stop';
import type { Vehicle, VehiclePlan } from '../model/vehicle';

export function isMoveOpen(move: Pick<Move, 'status'>): boolean {
  return move.status !== 'completed' && move.status !== 'cancelled';
}

export function canCancelMove(move: Pick<Move, 'status'>): boolean {
  return move.status === 'draft' || move.status === 'assigned';
}

export function listActiveStops(move: Pick<Move, 'stops'>): Stop[] {
  return move.stops.filter((stop) => stop.removedAt === null);
}

export function listActiveVehicles(move: Pick<Move, 'vehicles'>): Vehicle[] {
  return move.vehicles.filter((vehicle) => vehicle.removedAt === null);
}

export function renumberStops<Row extends StopPlan>(stops: Row[]): Row[] {
  return stops.map((stop, index) => ({ ...stop, seq: index + 1 }));
}

export function findStop(move: Pick<Move, 'stops'>, stopId: string | null): Stop | undefined {
  return move.stops.find((stop) => stop.id === stopId);
}

export function findVehicle(
  move: Pick<Move, 'vehicles'>,
  vehicleId: string | null,
): Vehicle | undefined {
  return move.vehicles.find((vehicle) => vehicle.id === vehicleId);
}

export function isStopOfVehicle(vehicle: VehiclePlan, stopId: string): boolean {
  return vehicle.pickupStopId === stopId || vehicle.dropoffStopId === stopId;
}

/** Lists the vehicles that are planned for pick-up or drop-off at the stop. */
export function listStopVehicles(move: Pick<Move, 'vehicles'>, stopId: string): Vehicle[] {
  return listActiveVehicles(move).filter((vehicle) => isStopOfVehicle(vehicle, stopId));
}

/** Returns the stop that the driver is checked in at, or else the first pending one. */
export function findNextStop(move: Pick<Move, 'stops'>): Stop | undefined {
  const stops = listActiveStops(move);

  return (
    stops.find((stop) => stop.status === 'arrived') ??
    stops.find((stop) => stop.status === 'pending')
  );
}

/** True if every vehicle was left behind or removed. */
export function isMoveEmpty(move: Pick<Move, 'vehicles'>): boolean {
  return listActiveVehicles(move).length === 0;
}

/** A move in progress cannot be cancelled, so removing its vehicles is how it is called off. */
export function canSaveWithoutVehicles(move: Pick<Move, 'status' | 'vehicles'>): boolean {
  return move.status === 'in_progress' || isMoveEmpty(move);
}

/** Returns the stop whose departure completes an empty move as a dry run. */
export function findDryRunStop(move: Move): Stop | undefined {
  if (!isMoveOpen(move) || !isMoveEmpty(move)) return undefined;

  return move.stops.find((stop) => stop.status === 'arrived');
}

export function isDryRun(move: Pick<Move, 'status' | 'vehicles'>): boolean {
  return move.status === 'completed' && isMoveEmpty(move);
}

/** Lists the vehicles that were not loaded and still have to be hauled. */
export function listFollowUpVehicles(move: Move): Vehicle[] {
  return move.vehicles.filter(
    (vehicle) => vehicle.removedAt !== null && vehicle.removalReason !== 'edited',
  );
}
