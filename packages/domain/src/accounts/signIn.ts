import { z } from 'zod';

import { describeIssue, emailSchema, idSchema, nameSchema } from '../model/fields';
import { ROLES, userSchema } from '../model/user';
import { newPasswordSchema, passwordSchema } from './password';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

const codeSchema = z
  .string()
  .trim()
  .refine(
    (code) => CODE_PATTERN.test(code),
    describeIssue('code_format', `must be ${CODE_LENGTH} digits`),
  );

export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  invitationId: idSchema.optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const createOrganisationRequestSchema = z.object({
  name: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type CreateOrganisationRequest = z.infer<typeof createOrganisationRequestSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const verifyCodeResponseSchema = signInResponseSchema.extend({
  /** The name of the organisation, if this sign-in accepted its invitation. */
  joinedOrganisationName: z.string().nullable(),
});
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;

const invitationChoiceSchema = z.object({
  id: idSchema,
  organisationName: z.string(),
  role: z.enum(ROLES),
});
export type InvitationChoice = z.infer<typeof invitationChoiceSchema>;

/** The 409 body of `POST /auth/code/verify`. The same code is sent again with `invitationId`. */
export const invitationChoiceResponseSchema = z.object({
  code: z.literal('invitation_choice_required'),
  message: z.string(),
  invitations: z.array(invitationChoiceSchema),
});
