import { z } from 'zod';

import { coordinatesSchema, timestampSchema } from '../model/fields';
import { MAX_PING_BATCH_SIZE } from '../model/limits';
import { TRACKING_MODES } from '../model/locationPing';
import { driverPositionSchema } from '../sync/socket';

/** Each ping is validated separately, so that a bad one does not fail its batch. */
export const locationsRequestSchema = z.object({
  trackingMode: z.enum(TRACKING_MODES),
  pings: z
    .array(z.unknown().describe('{id, moveId?, lat, lon, accuracyM, recordedAt}'))
    .max(MAX_PING_BATCH_SIZE),
  /** The phone's time at sending, from which the server tells how far its clock is off. */
  sentAt: timestampSchema.optional(),
});

export const locationsResponseSchema = z.object({
  /** `index` is the ping's index in the request. Every other ping is stored. */
  rejectedPings: z.array(z.object({ index: z.int(), message: z.string() })),
});
export type LocationsResponse = z.infer<typeof locationsResponseSchema>;

export const positionsResponseSchema = z.array(driverPositionSchema);

/** Oldest first. */
export const trailSchema = z.array(coordinatesSchema);
