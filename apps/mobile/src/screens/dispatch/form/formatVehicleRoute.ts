import { isStopOfVehicle, type StopPlan, type VehiclePlan } from '@tiedown/domain';

import { formatTown } from '@/formatting';

import { formatStopLabel } from './formatStopLabel';
import { hasAddress } from './stopPlans';

/** Returns "Dallas → Atlanta". A stop that shares its town, as in a dealer swap, gets its label. */
export function formatVehicleRoute(vehicle: VehiclePlan, stops: StopPlan[]): string {
  function formatStop(stop: StopPlan): string {
    const town = formatTown(stop.address);
    const isTownShared = stops.some(
      (other) => other.address !== stop.address && formatTown(other.address) === town,
    );

    return isTownShared ? formatStopLabel(stop) : town;
  }

  return stops
    .filter((stop) => hasAddress(stop) && isStopOfVehicle(vehicle, stop.id))
    .map(formatStop)
    .join(' → ');
}
