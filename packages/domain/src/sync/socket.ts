import { z } from 'zod';

import { idSchema, timestampSchema } from '../model/fields';
import { TRACKING_MODES } from '../model/locationPing';

/** A notification for one user. The phone composes its text, in the user's language. */
export const pushMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['move_assigned', 'move_changed', 'move_withdrawn']),
    moveId: idSchema,
    reference: z.string(),
    customerName: z.string(),
    /** True for an assigned move that is in progress. Its tracking starts once the app is open. */
    isHandover: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('message'),
    messageId: idSchema,
    fromUserId: idSchema,
    senderName: z.string(),
    /** The start of the message's body. The whole message arrives with the next pull. */
    preview: z.string(),
  }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const driverPositionSchema = z.object({
  driverId: idSchema,
  trackingMode: z.enum(TRACKING_MODES),
  /** Null until the driver's phone has sent a ping. */
  fix: z
    .object({
      moveId: idSchema.nullable(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: z.number(),
      recordedAt: timestampSchema,
    })
    .nullable(),
});
export type DriverPosition = z.infer<typeof driverPositionSchema>;

/** The frames that the server sends on `GET /socket`. */
export const serverFrameSchema = z.discriminatedUnion('topic', [
  z.object({ topic: z.literal('ready'), pushToken: z.string() }),
  // Data that this user can see has changed, so the phone pulls.
  z.object({ topic: z.literal('invalidate') }),
  z.object({ topic: z.literal('push'), message: pushMessageSchema }),
  z.object({ topic: z.literal('positions'), positions: z.array(driverPositionSchema) }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** The phone's first and only frame. It carries the token, because proxies log URLs. */
export const authenticationFrameSchema = z.object({ token: z.string() });

/** The WebSocket close code for a missing, expired or revoked session. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
