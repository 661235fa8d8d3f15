import { z } from 'zod';

import { authorshipSchema, recordKeySchema } from './capturedRecord';
import { idSchema, nameSchema, timestampSchema } from './fields';

export const SIGNER_ROLES = ['customer', 'driver'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export const signaturePayloadSchema = recordKeySchema.extend({
  stopId: idSchema,
  signerName: nameSchema,
  signerRole: z.enum(SIGNER_ROLES),
  imageFileId: idSchema,
  signedAt: timestampSchema,
});

export const signatureSchema = signaturePayloadSchema.extend(authorshipSchema.shape);
export type Signature = z.infer<typeof signatureSchema>;
