import {
  calculateDistanceM,
  type Coordinates,
  estimateRoadLeg,
  type GeoRoute,
} from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';

import type { RoadGraph, RoadPath } from './roadGraph';

/** The gap between a stop and the graph is driven on local roads. */
const GAP_CIRCUITY_FACTOR = 1.2;
const GAP_SPEED_M_PER_S = 15;

/** A gap of the size of a car park never disqualifies a path. */
const NEGLIGIBLE_GAP_M = 500;
const MAX_GAP_SHARE = 0.5;

/** Between nearby stops, a long way round on the highways means that a local road is missing. */
const LOCAL_LEG_DISTANCE_M = 100_000;
const MAX_LOCAL_DETOUR_FACTOR = 1.6;

export interface Leg {
  source: GeoRoute['routeSource'];
  distanceM: number;
  durationS: number;
}

export function estimateLeg(from: Coordinates, to: Coordinates): Leg {
  return { source: 'estimated', ...estimateRoadLeg(from, to) };
}

/** Adds the snap gaps to a path. Returns null where the path says less than an estimate does. */
export function toLeg(
  source: RoadGraph['source'],
  [from, to]: [Coordinates, Coordinates],
  path: RoadPath,
): Leg | null {
  const directM = calculateDistanceM(from, to);
  if (directM === 0) return { source, distanceM: 0, durationS: 0 };
  if (path.snapGapM > Math.max(NEGLIGIBLE_GAP_M, directM * MAX_GAP_SHARE)) return null;

  const gapDistanceM = path.snapGapM * GAP_CIRCUITY_FACTOR;
  const distanceM = Math.round(path.distanceM + gapDistanceM);
  const durationS = Math.round(path.durationS + gapDistanceM / GAP_SPEED_M_PER_S);

  const isLocalDetour =
    directM < LOCAL_LEG_DISTANCE_M && distanceM > directM * MAX_LOCAL_DETOUR_FACTOR;
  return source === 'default_network' && isLocalDetour ? null : { source, distanceM, durationS };
}

/** `imported` promises truck limits, so every leg must be. Otherwise most of the distance decides. */
export function getRouteSource(legs: Leg[]): GeoRoute['routeSource'] {
  if (legs.every((leg) => leg.source === 'imported')) return 'imported';

  const roadLegs = legs.filter((leg) => leg.source !== 'estimated');
  return sumBy(roadLegs, 'distanceM') > sumBy(legs, 'distanceM') / 2
    ? 'default_network'
    : 'estimated';
}
