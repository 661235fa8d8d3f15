import polyline from '@mapbox/polyline';
import { calculateDistanceM, type Coordinates, type GeoRoute } from '@tiedown/domain';
import type { Actor } from '@valhallajs/valhallajs';
import pickBy from 'lodash/pickBy.js';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { TruckDimensions } from './routingEngine';

const POLYLINE_PRECISION = 6;
/** No road near a location; no path between the locations. */
const noRoadErrorSchema = z.object({ code: z.literal([171, 442]) });

/** A stop farther than this from every road of a graph is outside that graph. */
const MAX_SNAP_DISTANCE_M = { imported: 2_000, default_network: 200_000 };

/** Valhalla runs on libuv's threads, which file I/O and password hashing also need. */
export const limitValhallaCalls = pLimit(2);

export interface RoadGraph {
  source: Exclude<GeoRoute['routeSource'], 'estimated'>;
  actor: Actor;
}

/** The road between the two points that a pair of stops snapped to. */
export interface RoadPath {
  distanceM: number;
  durationS: number;
  /** The sum of the straight distances from both stops to the road. */
  snapGapM: number;
}

const legSchema = z.object({
  shape: z.string(),
  summary: z.object({ length: z.number(), time: z.number() }),
});
const routeResponseSchema = z.object({ trip: z.object({ legs: z.tuple([legSchema]) }) });

const edgeSchema = z.object({ correlated_lat: z.number(), correlated_lon: z.number() });
const locateResponseSchema = z.array(z.object({ edges: z.array(edgeSchema) }));

const tableSchema = z.array(z.array(z.number().nullable()));
const matrixResponseSchema = z.object({
  sources_to_targets: z.object({ distances: tableSchema, durations: tableSchema }),
});

/** A dimension that the organisation has not set takes Valhalla's default for a truck. */
function buildCosting(truck: TruckDimensions) {
  const dimensions = {
    height: truck.truckHeightM,
    width: truck.truckWidthM,
    length: truck.truckLengthM,
    weight: truck.truckWeightKg && truck.truckWeightKg / 1000,
  };

  return { costing: 'truck', costing_options: { truck: pickBy(dimensions) } };
}

function toLocations(graph: RoadGraph, stops: Coordinates[]) {
  return stops.map(({ lat, lon }) => ({
    lat,
    lon,
    search_cutoff: MAX_SNAP_DISTANCE_M[graph.source],
  }));
}

/** Returns null if the graph has no road between the stops that the truck may use. */
export async function findRoadPath(
  graph: RoadGraph,
  [from, to]: [Coordinates, Coordinates],
  truck: TruckDimensions,
): Promise<(RoadPath & { shape: Coordinates[] }) | null> {
  const request = {
    ...buildCosting(truck),
    locations: toLocations(graph, [from, to]),
    directions_type: 'none',
  };

  try {
    const response = await limitValhallaCalls(() => graph.actor.route(request));
    const [{ shape: encodedShape, summary }] = routeResponseSchema.parse(response).trip.legs;

    const shape = polyline
      .decode(encodedShape, POLYLINE_PRECISION)
      .map(([lat, lon]) => ({ lat, lon }));
    const snapGapM =
      calculateDistanceM(from, shape[0] ?? from) + calculateDistanceM(shape.at(-1) ?? to, to);

    return { distanceM: summary.length * 1000, durationS: summary.time, snapGapM, shape };
  } catch (error) {
    if (noRoadErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

/** Lists the stops that are near a road of the graph. One that is not would fail a whole matrix. */
async function snapStops(graph: RoadGraph, stops: Coordinates[], truck: TruckDimensions) {
  const request = { ...buildCosting(truck), locations: toLocations(graph, stops) };
  const locations = locateResponseSchema.parse(
    await limitValhallaCalls(() => graph.actor.locate(request)),
  );

  return stops.flatMap((stop, index) => {
    const edge = locations[index]?.edges[0];
    if (!edge) return [];

    const roadPoint = { lat: edge.correlated_lat, lon: edge.correlated_lon };

    return [{ stop, index, gapM: calculateDistanceM(stop, roadPoint) }];
  });
}

/** Returns `paths[fromIndex][toIndex]`, with null for each pair that the graph does not connect. */
export async function findRoadPathMatrix(
  graph: RoadGraph,
  stops: Coordinates[],
  truck: TruckDimensions,
): Promise<(RoadPath | null)[][]> {
  const snappedStops = await snapStops(graph, stops, truck);
  if (snappedStops.length < 2) return stops.map(() => stops.map(() => null));

  const locations = toLocations(
    graph,
    snappedStops.map(({ stop }) => stop),
  );
  const request = {
    ...buildCosting(truck),
    sources: locations,
    targets: locations,
    verbose: false,
  };
  const response = await limitValhallaCalls(() => graph.actor.matrix(request));
  const { distances, durations } = matrixResponseSchema.parse(response).sources_to_targets;

  const entriesByStopIndex = new Map(
    snappedStops.map(({ index, gapM }, matrixIndex) => [index, { gapM, matrixIndex }]),
  );
  const entries = stops.map((_stop, index) => entriesByStopIndex.get(index));

  return entries.map((from) =>
    entries.map((to) => {
      if (!from || !to) return null;

      const distanceKm = distances[from.matrixIndex]?.[to.matrixIndex] ?? null;
      const durationS = durations[from.matrixIndex]?.[to.matrixIndex] ?? null;
      if (distanceKm === null || durationS === null) return null;

      return { distanceM: distanceKm * 1000, durationS, snapGapM: from.gapM + to.gapM };
    }),
  );
}
