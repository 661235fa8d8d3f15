import type { VerifyCodeRequest, VerifyCodeResponse } from '@tiedown/domain';
import omit from 'lodash/omit.js';

import { ApiError } from '../errors';
import { buildUserChangeEvent } from '../organisations/userEvents';
import type { AuthOptions, SessionOptions } from './authOptions';
import type { PendingInvitation } from './authRepository';
import { redeemCode, verifyCode } from './oneTimeCodes';
import { startSession } from './sessions';

function buildNoOrganisationError(): ApiError {
  return new ApiError('no_org', 'email has neither an active user nor a pending invitation');
}

/** An `invitationId` that was revoked meanwhile never falls back to another organisation. */
function selectInvitation(
  invitations: PendingInvitation[],
  invitationId: string | undefined,
): PendingInvitation {
  const [firstInvitation] = invitations;
  if (!firstInvitation) throw buildNoOrganisationError();
  if (!invitationId && invitations.length === 1) return firstInvitation;

  const invitation = invitations.find(({ id }) => id === invitationId);
  if (invitation) return invitation;

  throw new ApiError('invitation_choice_required', 'invitationId must be one of invitations', {
    details: { invitations: invitations.map((choice) => omit(choice, 'orgId')) },
  });
}

async function findOrCreateUser(
  { authRepository, clock }: SessionOptions,
  { email, invitationId }: VerifyCodeRequest,
): Promise<Omit<VerifyCodeResponse, 'token'>> {
  const account = await authRepository.findAccount(email);
  if (account?.user.active) return { user: account.user, joinedOrganisationName: null };

  const now = clock.getCurrentTime().toISOString();
  const invitations = await authRepository.listInvitations(email, now);
  const invitation = selectInvitation(invitations, invitationId);

  const user = await authRepository.acceptInvitation(invitation);
  if (!user) throw buildNoOrganisationError();

  return { user, joinedOrganisationName: invitation.organisationName };
}

/** Signs in an active user, or accepts an invitation. A refusal leaves the code unspent. */
export async function signInWithCode(
  options: AuthOptions,
  request: VerifyCodeRequest,
  clientAddress: string,
): Promise<VerifyCodeResponse> {
  const storedCode = await verifyCode(options, request, clientAddress);

  const response = await options.authRepository.runInTransaction(async (authRepository) => {
    const transactionOptions = { ...options, authRepository };

    await redeemCode(transactionOptions, storedCode, clientAddress);
    const result = await findOrCreateUser(transactionOptions, request);

    return { ...result, token: await startSession(transactionOptions, result.user.id, 'code') };
  });

  if (response.joinedOrganisationName !== null) {
    await options.changeNotifier.publishEvents([buildUserChangeEvent(response.user)]);
  }

  return response;
}
