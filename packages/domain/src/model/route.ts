import { z } from 'zod';

import { idSchema } from './fields';

/**
 * - `imported`: a road route on an imported OpenStreetMap extract, with truck limits.
 * - `default_network`: a road route on the schematic highway network.
 * - `estimated`: straight lines that stand in for a road route which is not computed yet.
 * - `great_circle`: the line of a move with a boat or an aircraft.
 */
export const ROUTE_SOURCES = ['imported', 'default_network', 'estimated', 'great_circle'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

/** GeoJSON: each position is `[lon, lat]`. */
export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(z.tuple([z.number(), z.number()])),
});
export type LineString = z.infer<typeof lineStringSchema>;

const routeLegSchema = z.object({
  toStopId: idSchema,
  distanceM: z.int(),
  durationS: z.int().nullable(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

/** Durations are null on a great-circle route. */
export const moveRouteSchema = z.object({
  routeSource: z.enum(ROUTE_SOURCES),
  routeDistanceM: z.int(),
  routeDurationS: z.int().nullable(),
  routeGeometry: lineStringSchema,
  routeLegs: z.array(routeLegSchema),
});
export type MoveRoute = z.infer<typeof moveRouteSchema>;
