import { z } from 'zod';

import { DELIVERY_FAILURE_REASONS } from '../messages/delivery';
import { emailSchema, idSchema, timestampSchema } from '../model/fields';

export const CUSTOMER_LINK_VALIDITY_DAYS = 30;
export const MAX_STOP_LINK_COUNT = 20;

/** One issued version of a stop's bill of lading or proof of delivery. */
const documentVersionSchema = z.object({
  id: idSchema,
  version: z.int(),
  fileName: z.string(),
  issuedAt: timestampSchema,
  /** How many photos and signature images had not arrived when it was issued. */
  omittedFileCount: z.int(),
  /** Null if neither the stop nor the move has an email address. */
  recipient: z.string().nullable(),
  /** Null without a `recipient`, and once a dispatcher has dismissed a failure. */
  emailStatus: z.enum(['queued', 'sent', 'failed']).nullable(),
  emailFailureReason: z.enum(DELIVERY_FAILURE_REASONS).nullable(),
});
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

/** The documents of a departed stop. */
export const stopDocumentsSchema = z.object({
  stopId: idSchema,
  missingFileCount: z.int(),
  /** True if issuing now would add a version: none exists, or the latest is out of date. */
  canIssue: z.boolean(),
  /** Newest first. */
  versions: z.array(documentVersionSchema),
});
export type StopDocuments = z.infer<typeof stopDocumentsSchema>;

/** A stop whose latest document could not be emailed. */
export const failedEmailSchema = z.object({ moveId: idSchema, stopId: idSchema });
export type FailedEmail = z.infer<typeof failedEmailSchema>;

export const documentEmailRequestSchema = z.object({ recipient: emailSchema });

export const customerLinkSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type CustomerLink = z.infer<typeof customerLinkSchema>;

/** The server stores only the token's hash, so it can return `url` only once. */
export const createdCustomerLinkSchema = customerLinkSchema.extend({ url: z.string() });
export type CreatedCustomerLink = z.infer<typeof createdCustomerLinkSchema>;
