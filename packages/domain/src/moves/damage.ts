import type { DamageMark } from '../model/conditionReport';
import type { Move } from '../model/move';
import type { Vehicle } from '../model/vehicle';
import { findConditionReport } from './records';

/** A changed note does not make damage new; a changed severity does. */
function isSameDamage(first: DamageMark, second: DamageMark): boolean {
  return (
    first.zone === second.zone &&
    first.type === second.type &&
    first.severity === second.severity &&
    first.x === second.x &&
    first.y === second.y
  );
}

/** Returns the elements of `dropoffMarks` that no pick-up mark accounts for. Each accounts for one. */
export function listNewMarks(pickupMarks: DamageMark[], dropoffMarks: DamageMark[]): DamageMark[] {
  const newMarks = [...dropoffMarks];

  for (const pickupMark of pickupMarks) {
    const index = newMarks.findIndex((mark) => isSameDamage(mark, pickupMark));
    if (index >= 0) newMarks.splice(index, 1);
  }

  return newMarks;
}

/** Lists the damage that the report at `stopId` has and the vehicle's pick-up report lacks. */
export function listNewDamage(move: Move, vehicle: Vehicle, stopId: string): DamageMark[] {
  const pickupReport = findConditionReport(move, vehicle.id, vehicle.pickupStopId);
  const laterReport = findConditionReport(move, vehicle.id, stopId);

  return listNewMarks(pickupReport?.marks ?? [], laterReport?.marks ?? []);
}
