import { z } from 'zod';

import {
  defaultToNull,
  describeIssue,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  shortTextSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const STOP_KINDS = ['pickup', 'dropoff'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

export const STOP_STATUSES = ['pending', 'arrived', 'departed'] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export const COORDINATE_PRECISIONS = ['exact', 'street', 'postal_code', 'town'] as const;
export type CoordinatePrecision = (typeof COORDINATE_PRECISIONS)[number];

// Constructing a DateTimeFormat costs more than validating the rest of a move.
const verifiedTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (verifiedTimeZones.has(timeZone)) return true;

  try {
    verifiedTimeZones.add(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = nameSchema.refine(
  isTimeZone,
  describeIssue('time_zone_unknown', 'must be an IANA time zone'),
);

/** The fields of a stop that a dispatcher sets. */
export const stopPlanSchema = z.object({
  id: idSchema,
  seq: z.int32().min(0),
  kind: z.enum(STOP_KINDS),
  address: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  coordinatePrecision: z.enum(COORDINATE_PRECISIONS).default('exact'),
  timeZone: defaultToNull(timeZoneSchema),
  name: defaultToNull(shortTextSchema),
  contactName: defaultToNull(shortTextSchema),
  contactPhone: defaultToNull(shortTextSchema),
  contactEmail: defaultToNull(emailSchema),
  instructions: defaultToNull(textSchema),
  windowStart: defaultToNull(timestampSchema),
  windowEnd: defaultToNull(timestampSchema),
});
export type StopPlan = z.infer<typeof stopPlanSchema>;

export const stopSchema = stopPlanSchema.extend({
  moveId: idSchema,
  // A phone with older time zone data than the server must still be able to pull the move.
  timeZone: timeZoneSchema.nullable().catch(null),
  status: z.enum(STOP_STATUSES),
  arrivedAt: timestampSchema.nullable(),
  departedAt: timestampSchema.nullable(),
  removedAt: timestampSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/** A stop as it was up to the move's revision `lastRevision`. */
export const replacedStopSchema = stopPlanSchema.extend({
  timeZone: stopSchema.shape.timeZone,
  lastRevision: z.int(),
});
