import { z } from 'zod';

import { defaultToNull, emailSchema, idSchema, nameSchema, timestampSchema } from '../model/fields';
import { mobilePhoneSchema } from '../model/phone';
import { ROLES } from '../model/user';

export const INVITATION_LIFETIME_DAYS = 14;

export const invitationRequestSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  displayName: nameSchema,
  phone: defaultToNull(mobilePhoneSchema),
});
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  phone: z.string().nullable(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
