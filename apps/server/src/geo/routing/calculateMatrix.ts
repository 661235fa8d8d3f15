import type { Coordinates, GeoMatrix } from '@tiedown/domain';

import { estimateLeg, getRouteSource, toLeg } from './legs';
import { findRoadPathMatrix, type RoadGraph } from './roadGraph';
import type { TruckDimensions } from './routingEngine';

/** Measures each pair of stops on the first of `graphs` that serves it. */
export async function calculateMatrix(
  graphs: RoadGraph[],
  stops: Coordinates[],
  truck: TruckDimensions,
): Promise<GeoMatrix> {
  const rows = stops.map((from, fromIndex) =>
    stops.map((to, toIndex) => ({ from, fromIndex, to, toIndex, leg: estimateLeg(from, to) })),
  );
  const pairs = rows.flat().filter((pair) => pair.fromIndex !== pair.toIndex);

  for (const graph of graphs) {
    const estimatedPairs = pairs.filter((pair) => pair.leg.source === 'estimated');
    if (estimatedPairs.length === 0) break;

    const paths = await findRoadPathMatrix(graph, stops, truck);
    for (const pair of estimatedPairs) {
      const path = paths[pair.fromIndex]?.[pair.toIndex];
      if (path) pair.leg = toLeg(graph.source, [pair.from, pair.to], path) ?? pair.leg;
    }
  }

  return {
    routeSource: getRouteSource(pairs.map((pair) => pair.leg)),
    durationsS: rows.map((row) => row.map((pair) => pair.leg.durationS)),
  };
}
