import { z } from 'zod';

import { authorshipSchema, recordKeySchema } from './capturedRecord';
import { idSchema, optionalPositionFields, timestampSchema } from './fields';

export const STOP_EVENT_TYPES = ['check_in', 'departure'] as const;
export type StopEventType = (typeof STOP_EVENT_TYPES)[number];

export const stopEventPayloadSchema = recordKeySchema.extend({
  stopId: idSchema,
  type: z.enum(STOP_EVENT_TYPES),
  ...optionalPositionFields,
  at: timestampSchema,
  /**
   * The move's `revision` on the driver's phone, which shows whether they had seen an edit.
   * Defaults to the current revision.
   */
  moveRevision: z.int32().min(1).optional(),
});

export const stopEventSchema = stopEventPayloadSchema.extend({
  ...authorshipSchema.shape,
  moveRevision: z.int(),
  /** When the event reached the server, by the server's clock. */
  receivedAt: timestampSchema,
  isOffSite: z.boolean(),
  /** The distance from the stop's coordinates. Null without a GPS fix. */
  distanceM: z.int().nullable(),
  undoneAt: timestampSchema.nullable(),
});
export type StopEvent = z.infer<typeof stopEventSchema>;
