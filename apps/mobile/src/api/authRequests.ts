import {
  type CodeRequest,
  type CreateOrganisationRequest,
  type InvitationChoice,
  invitationChoiceResponseSchema,
  type LoginRequest,
  signInResponseSchema,
  type VerifyCodeRequest,
  verifyCodeResponseSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { ApiError, parseResponse } from './ApiError';
import { NO_CONTENT_CONFIG } from './noContentConfig';

function buildBearerConfig(token: string) {
  return { ...NO_CONTENT_CONFIG, headers: { Authorization: `Bearer ${token}` } };
}

export async function signInWithPassword(api: AxiosInstance, request: LoginRequest) {
  return parseResponse(signInResponseSchema, (await api.post('/auth/login', request)).data);
}

/** Checks a password without keeping the session that the check starts. */
export async function verifyPassword(api: AxiosInstance, request: LoginRequest) {
  const { token } = await signInWithPassword(api, request);

  await api.post('/auth/logout', {}, buildBearerConfig(token));
}

export async function requestCode(api: AxiosInstance, request: CodeRequest) {
  await api.post('/auth/code/request', request, NO_CONTENT_CONFIG);
}

export async function verifyCode(api: AxiosInstance, request: VerifyCodeRequest) {
  const response = await api.post('/auth/code/verify', request);

  return parseResponse(verifyCodeResponseSchema, response.data);
}

/** Returns the invitations to choose among, if `verifyCode` failed for want of that choice. */
export function findInvitationChoices(error: unknown): InvitationChoice[] | undefined {
  if (!(error instanceof ApiError)) return undefined;

  return invitationChoiceResponseSchema.safeParse(error.body).data?.invitations;
}

/** Sets a password with the `token` from `verifyCode`, before the phone has stored that token. */
export async function resetPassword(
  api: AxiosInstance,
  { token, newPassword }: { token: string; newPassword: string },
) {
  await api.put('/account/password', { newPassword }, buildBearerConfig(token));
}

export async function createOrganisation(api: AxiosInstance, request: CreateOrganisationRequest) {
  return parseResponse(signInResponseSchema, (await api.post('/organisations', request)).data);
}
