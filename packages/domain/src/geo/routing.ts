import { z } from 'zod';

import { coordinatesSchema } from '../model/fields';
import { MAX_STOP_COUNT } from '../model/limits';
import { lineStringSchema, ROUTE_SOURCES } from '../model/route';

const roadRouteSourceSchema = z.enum(ROUTE_SOURCES).exclude(['great_circle']);

/** The body of `POST /geo/route` and of `POST /geo/matrix`. */
export const geoRoutingRequestSchema = z.object({
  coordinates: z.array(coordinatesSchema).min(2).max(MAX_STOP_COUNT),
});

export const geoRouteSchema = z.object({
  routeSource: roadRouteSourceSchema,
  distanceM: z.int(),
  durationS: z.int(),
  geometry: lineStringSchema,
  /** `legs[index]` leads from `coordinates[index]` to `coordinates[index + 1]`. */
  legs: z.array(z.object({ distanceM: z.int(), durationS: z.int() })),
});
export type GeoRoute = z.infer<typeof geoRouteSchema>;

export const geoMatrixSchema = z.object({
  routeSource: roadRouteSourceSchema,
  /** `durationsS[from][to]`. A pair with no road route holds an estimate. */
  durationsS: z.array(z.array(z.int())),
});
export type GeoMatrix = z.infer<typeof geoMatrixSchema>;
