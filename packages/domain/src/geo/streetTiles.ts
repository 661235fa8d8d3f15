import { z } from 'zod';

import { describeIssue, latitudeSchema, longitudeSchema } from '../model/fields';

const MIN_STREET_TILE_ZOOM = 10;
export const MAX_STREET_TILE_ZOOM = 14;

const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});
export type GeoBounds = z.infer<typeof boundsSchema>;

/** The response of `GET /geo/coverage`. `extract` is null until one is imported. */
export const geoCoverageSchema = z.object({
  /** `id` changes with each import, so it serves as the cache key of the tiles. */
  extract: z.object({ id: z.string(), bounds: boundsSchema }).nullable(),
});
export type GeoCoverage = z.infer<typeof geoCoverageSchema>;

const tileIndexSchema = z.coerce.number().int().min(0);

/** The path parameters of `GET /geo/tiles/:z/:x/:y`. */
export const streetTileAddressSchema = z
  .object({
    z: tileIndexSchema.min(MIN_STREET_TILE_ZOOM).max(MAX_STREET_TILE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine(
    (tile) => Math.max(tile.x, tile.y) < 2 ** tile.z,
    describeIssue('tile_range', 'x and y must be less than 2 ** z'),
  );
export type StreetTileAddress = z.infer<typeof streetTileAddressSchema>;
