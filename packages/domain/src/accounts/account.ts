import { z } from 'zod';

import { nameSchema } from '../model/fields';
import { mobilePhoneSchema } from '../model/phone';
import { newPasswordSchema, passwordSchema } from './password';

/** The fields that users change on their own account. */
export const profileSchema = z.object({
  displayName: nameSchema,
  phone: mobilePhoneSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const passwordStatusSchema = z.object({
  /** False if the user has no password, or has just signed in with a one-time code. */
  isCurrentPasswordRequired: z.boolean(),
});
export type PasswordStatus = z.infer<typeof passwordStatusSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema.optional(),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
