// An edit can overwrite a vehicle or a stop with another under the same id. An offline driver's
// records refer to that id, so the move keeps what was overwritten, and a scan can restore it.
import omit from 'lodash/omit.js';

import type { Move } from '../../model/move';
import type { MovePlan } from '../../model/movePlan';
import type { Scan } from '../../model/scan';
import type { StopPlan } from '../../model/stop';
import { findRecordPosition, isOffSiteCheckIn, measureStopEvent } from '../../moves/checkIn';
import { findFirstScan, findStopEvent } from '../../moves/records';
import { toStopPlan, toVehiclePlan } from '../../moves/toMoveEdit';
import { calculateDistanceM } from '../../routes/distance';
import { patchById, requireById } from './collections';

/** A corrected spelling or a moved pin is still the same site. */
function isOtherSite(stop: StopPlan, other: StopPlan): boolean {
  return stop.address !== other.address && isOffSiteCheckIn(stop, other);
}

/** Adds the stops and vehicles that `plan` overwrites to those that the move already keeps. */
export function collectReplacements(
  move: Move,
  plan: MovePlan,
): Pick<Move, 'replacedStops' | 'replacedVehicles'> {
  const stops = move.stops
    .filter((stop) => plan.stops.some((next) => next.id === stop.id && isOtherSite(stop, next)))
    .map((stop) => ({ ...toStopPlan(stop), lastRevision: move.revision }));
  const vehicles = move.vehicles
    .filter(({ id, identifier }) =>
      plan.vehicles.some((next) => next.id === id && next.identifier !== identifier),
    )
    .map(toVehiclePlan);

  return {
    replacedStops: [...move.replacedStops, ...stops],
    replacedVehicles: [...move.replacedVehicles, ...vehicles],
  };
}

/**
 * At a stop's first scan, restores the site that the driver's phone showed at the check-in, unless
 * the driver's position is nearer to the new one.
 */
export function restoreVisitedStop(move: Move, scan: Scan): Move {
  const checkIn = findStopEvent(move, scan.stopId, 'check_in');
  if (!checkIn || findFirstScan(move, scan.stopId)?.id !== scan.id) return move;

  const stop = requireById(move.stops, scan.stopId, 'stopId');
  const seenPlan = move.replacedStops.find(
    ({ id, lastRevision }) => id === stop.id && lastRevision >= checkIn.moveRevision,
  );
  if (!seenPlan || stop.status === 'departed') return move;

  const position = findRecordPosition(scan) ?? findRecordPosition(checkIn) ?? seenPlan;
  if (calculateDistanceM(stop, position) < calculateDistanceM(seenPlan, position)) return move;

  return {
    ...move,
    stops: patchById(move.stops, stop.id, omit(seenPlan, 'seq', 'lastRevision')),
    stopEvents: patchById(move.stopEvents, checkIn.id, measureStopEvent(seenPlan, checkIn)),
  };
}
