import { z } from 'zod';

import { defaultToNull, idSchema, textSchema, timestampSchema } from './fields';
import { MAX_SMS_LENGTH } from './limits';

export const MESSAGE_CHANNELS = ['push', 'sms', 'email', 'in_app'] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

const DELIVERY_STATUSES = ['queued', 'sent', 'failed'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

const contentFields = {
  toUserId: idSchema,
  channel: z.enum(MESSAGE_CHANNELS),
  body: textSchema.min(1),
};

/** What the sender chooses. A gateway would silently cut an SMS that is too long. */
export const messageContentSchema = z
  .object(contentFields)
  .superRefine(({ channel, body }, context) => {
    if (channel === 'sms' && body.length > MAX_SMS_LENGTH) {
      context.addIssue({
        code: 'too_big',
        origin: 'string',
        maximum: MAX_SMS_LENGTH,
        inclusive: true,
        path: ['body'],
      });
    }
  });
export type MessageContent = z.infer<typeof messageContentSchema>;

export const messagePayloadSchema = messageContentSchema.safeExtend({
  id: idSchema,
  sentAt: defaultToNull(timestampSchema),
});

/** Marks a message as read, or queues a failed delivery again. */
export const messageUpdateSchema = z.union([
  z.object({ id: idSchema, readAt: timestampSchema }),
  z.object({ id: idSchema, deliveryStatus: z.literal('queued') }),
]);

export const messageSchema = z.object({
  id: idSchema,
  ...contentFields,
  orgId: idSchema,
  fromUserId: idSchema,
  sentAt: timestampSchema,
  deliveryStatus: z.enum(DELIVERY_STATUSES),
  failureReason: textSchema.nullable(),
  /** The channel that delivered a push message which the phone had not acknowledged. */
  fallbackChannel: z.enum(['sms', 'email']).nullable(),
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;
