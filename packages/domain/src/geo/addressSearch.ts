import { z } from 'zod';

import { coordinatesSchema, nameSchema, shortTextSchema } from '../model/fields';
import { COORDINATE_PRECISIONS } from '../model/stop';

/** The query string of `GET /geo/search`. */
export const geoSearchQuerySchema = z.object({ q: shortTextSchema });

const GEO_RESULT_SOURCES = [
  'coordinates',
  'earlier_stop',
  'address',
  'business',
  'street',
  'postal_code',
  'town',
] as const;
export type GeoResultSource = (typeof GEO_RESULT_SOURCES)[number];

/** Every field but `source` and `matchedArea` prefills the stop's field of the same name. */
const geoSearchResultSchema = coordinatesSchema.extend({
  source: z.enum(GEO_RESULT_SOURCES),
  address: z.string(),
  /** The street, ZIP code or town that gave the coordinates, when `address` is the typed text. */
  matchedArea: z.string().nullable(),
  coordinatePrecision: z.enum(COORDINATE_PRECISIONS),
  timeZone: z.string(),
  name: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type GeoSearchResult = z.infer<typeof geoSearchResultSchema>;

/** Best match first. */
export const geoSearchResponseSchema = z.array(geoSearchResultSchema);

/** The body of `PUT /geo/address-position`: later searches for `address` return this position. */
export const addressPositionSchema = coordinatesSchema.extend({ address: nameSchema });
export type AddressPosition = z.infer<typeof addressPositionSchema>;
