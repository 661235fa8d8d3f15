import {
  type Invitation,
  type InvitationRequest,
  invitationSchema,
  type UserChange,
  userDetailSchema,
  userSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { hasErrorCode, parseResponse } from './ApiError';
import { NO_CONTENT_CONFIG } from './noContentConfig';

export async function fetchInvitations(api: AxiosInstance) {
  return parseResponse(invitationSchema.array(), (await api.get('/invitations')).data);
}

export async function inviteUser(api: AxiosInstance, request: InvitationRequest) {
  return parseResponse(invitationSchema, (await api.post('/invitations', request)).data);
}

export async function resendInvitation(api: AxiosInstance, invitationId: string) {
  const response = await api.post(`/invitations/${invitationId}/resend`, {});

  return parseResponse(invitationSchema, response.data);
}

export async function revokeInvitation(api: AxiosInstance, invitationId: string) {
  await api.delete(`/invitations/${invitationId}`, NO_CONTENT_CONFIG);
}

/** Sends `request`, and revokes `replaced` if that was for another address. */
export async function replaceInvitation(
  api: AxiosInstance,
  replaced: Invitation,
  request: InvitationRequest,
) {
  const { email } = await inviteUser(api, request);
  if (email === replaced.email) return;

  await revokeInvitation(api, replaced.id).catch((error: unknown) => {
    if (!hasErrorCode(error, 'not_found')) throw error;
  });
}

export async function fetchUserDetail(api: AxiosInstance, userId: string) {
  return parseResponse(userDetailSchema, (await api.get(`/users/${userId}`)).data);
}

export async function updateUser(
  api: AxiosInstance,
  { userId, ...change }: UserChange & { userId: string },
) {
  return parseResponse(userSchema, (await api.patch(`/users/${userId}`, change)).data);
}
