import { isStopOfVehicle, type MoveOutboxItem, type MovePlan } from '@tiedown/domain';

import {
  buildCheckInItem,
  buildDepartureItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
} from './items';

/** Builds all that a driver captures at a stop, from check-in to departure. */
export function buildVisitItems(plan: MovePlan, stopId: string): MoveOutboxItem[] {
  const stop = plan.stops.find(({ id }) => id === stopId);
  if (!stop) throw new RangeError(`stopId ${stopId} is not a stop of move ${plan.id}`);

  const stopKey = { moveId: plan.id, stopId };
  const vehicleItems = plan.vehicles
    .filter((vehicle) => isStopOfVehicle(vehicle, stopId))
    .flatMap(({ id: vehicleId, identifier }) => [
      buildScanItem({ ...stopKey, vehicleId, rawValue: identifier }),
      buildReportItem({ ...stopKey, vehicleId, phase: stop.kind }),
    ]);
  const signatureItems = stop.kind === 'dropoff' ? [buildSignatureItem(stopKey)] : [];

  return [
    buildCheckInItem(stopKey),
    ...vehicleItems,
    ...signatureItems,
    buildDepartureItem(stopKey),
  ];
}
