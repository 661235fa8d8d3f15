import { z } from 'zod';

import { coordinatesSchema, defaultToNull, idSchema, timestampSchema } from './fields';

export const TRACKING_MODES = [
  'background',
  'foreground',
  'disabled',
  'permission_denied',
] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

/** The server takes a ping's driver from the session token. */
export const locationPingSchema = coordinatesSchema.extend({
  id: idSchema,
  moveId: defaultToNull(idSchema),
  accuracyM: z.number().min(0).max(40_000_000),
  recordedAt: timestampSchema,
});
export type LocationPing = z.infer<typeof locationPingSchema>;
