import { z } from 'zod';

/** How long the server waits for a phone's acknowledgement before it uses SMS or email. */
export const FALLBACK_DELAY_S = 120;

/** The `failureReason` of a message that the server could not deliver. The app translates it. */
export const DELIVERY_FAILURE_REASONS = [
  'recipient_deactivated',
  'phone_missing',
  'sms_not_configured',
  'sms_rejected',
  'sms_unavailable',
  'email_rejected',
  'email_unavailable',
] as const;
export type DeliveryFailureReason = (typeof DELIVERY_FAILURE_REASONS)[number];

/** The channels among which a dispatcher chooses. A driver's reply is always `in_app`. */
export const DISPATCH_CHANNELS = ['push', 'sms', 'email'] as const;
export type DispatchChannel = (typeof DISPATCH_CHANNELS)[number];

export const availableChannelsSchema = z.object({ channels: z.array(z.enum(DISPATCH_CHANNELS)) });
