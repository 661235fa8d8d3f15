import { z } from 'zod';

import { defaultToNull, idSchema, textSchema, timestampSchema } from './fields';

export const MESSAGE_CHANNELS = ['push', 'sms', 'email', 'in_app'] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export const DELIVERY_STATUSES = ['queued', 'sent', 'failed'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const messagePayloadSchema = z.object({
  id: idSchema,
  toUserId: idSchema,
  channel: z.enum(MESSAGE_CHANNELS),
  body: textSchema.min(1),
  sentAt: defaultToNull(timestampSchema),
});

/** Marks a message as read, or queues a failed delivery again. */
export const messageUpdateSchema = z.union([
  z.object({ id: idSchema, readAt: timestampSchema }),
  z.object({ id: idSchema, deliveryStatus: z.literal('queued') }),
]);

export const messageSchema = messagePayloadSchema.extend({
  orgId: idSchema,
  fromUserId: idSchema,
  sentAt: timestampSchema,
  deliveryStatus: z.enum(DELIVERY_STATUSES),
  failureReason: textSchema.nullable(),
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;
