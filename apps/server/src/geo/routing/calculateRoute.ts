import type { Coordinates, GeoRoute } from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';

import { estimateLeg, getRouteSource, type Leg, toLeg } from './legs';
import { findRoadPath, type RoadGraph } from './roadGraph';
import type { TruckDimensions } from './routingEngine';
import { simplifyGeometry } from './simplifyGeometry';

type ShapedLeg = Leg & { shape: Coordinates[] };

async function calculateLeg(
  graphs: RoadGraph[],
  [from, to]: [Coordinates, Coordinates],
  truck: TruckDimensions,
): Promise<ShapedLeg> {
  for (const graph of graphs) {
    const path = await findRoadPath(graph, [from, to], truck);
    const leg = path && toLeg(graph.source, [from, to], path);
    if (leg) return { ...leg, shape: [from, ...path.shape, to] };
  }

  return { ...estimateLeg(from, to), shape: [from, to] };
}

/** Routes each leg on the first of `graphs` that serves it. */
export async function calculateRoute(
  graphs: RoadGraph[],
  stops: Coordinates[],
  truck: TruckDimensions,
): Promise<GeoRoute> {
  const legs: ShapedLeg[] = [];

  // One leg at a time, so that a move with many stops does not hold up other requests.
  for (const [index, to] of stops.entries()) {
    const from = stops[index - 1];
    if (from) legs.push(await calculateLeg(graphs, [from, to], truck));
  }

  return {
    routeSource: getRouteSource(legs),
    distanceM: sumBy(legs, 'distanceM'),
    durationS: sumBy(legs, 'durationS'),
    geometry: simplifyGeometry(legs.map((leg) => leg.shape)),
    legs: legs.map(({ distanceM, durationS }) => ({ distanceM, durationS })),
  };
}
