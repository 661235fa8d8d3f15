import { randomUUID } from 'node:crypto';

import {
  type Actor,
  type Invitation,
  INVITATION_LIFETIME_DAYS,
  type InvitationRequest,
  invitationSchema,
} from '@tiedown/domain';
import { addDays } from 'date-fns/addDays';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { countAttempt, type RateLimit } from '../auth/rateLimits';
import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { buildJob } from '../jobs/jobQueue';
import { INVITATION_EMAIL_JOB } from './invitationEmail';
import type { OrganisationOptions } from './organisationOptions';

const INVITATION_COLUMNS = invitationSchema.keyof().options;

const ADDRESS_LIMIT: RateLimit = {
  name: 'invitations per address',
  maxCount: 5,
  windowMinutes: minutesInHour,
};

const ORGANISATION_LIMIT: RateLimit = {
  name: 'invitations per organisation',
  maxCount: 2_000,
  windowMinutes: minutesInDay,
};

function buildNotFoundError(invitationId: string): ApiError {
  return new ApiError('not_found', `invitation ${invitationId} does not exist`);
}

/** Includes the expired invitations, which an administrator can resend. */
export function listInvitations(database: Database, orgId: string): Promise<Invitation[]> {
  return database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('orgId', '=', orgId)
    .orderBy('sentAt', 'desc')
    .execute();
}

/**
 * Creates or replaces the organisation's invitation of an address, and queues its email. An
 * address that is active in another organisation is invited too, so that no account is revealed.
 */
export async function inviteUser(
  options: OrganisationOptions,
  { id: inviterId, orgId }: Actor,
  invitee: InvitationRequest,
): Promise<Invitation> {
  const { authRepository, clock, database, jobQueue } = options;

  const account = await authRepository.findAccount(invitee.email);
  if (account?.user.active && account.user.orgId === orgId) {
    throw new ApiError('email_in_use', 'email is already active in this organisation');
  }

  await countAttempt(options, ADDRESS_LIMIT, `${orgId}:${invitee.email}`);
  await countAttempt(options, ORGANISATION_LIMIT, orgId);

  const now = clock.getCurrentTime();
  const fields = {
    ...invitee,
    sentAt: now.toISOString(),
    expiresAt: addDays(now, INVITATION_LIFETIME_DAYS).toISOString(),
  };

  return database.transaction().execute(async (transaction) => {
    const invitation = await transaction
      .insertInto('invitations')
      .values({ ...fields, id: randomUUID(), orgId })
      .onConflict((conflict) => conflict.columns(['orgId', 'email']).doUpdateSet(fields))
      .returning(INVITATION_COLUMNS)
      .executeTakeFirstOrThrow();

    await jobQueue.enqueueJobs(transaction, [
      buildJob(INVITATION_EMAIL_JOB, { invitationId: invitation.id, inviterId }),
    ]);

    return invitation;
  });
}

/** Sends the email again and restarts the invitation's lifetime. */
export async function resendInvitation(
  options: OrganisationOptions,
  actor: Actor,
  invitationId: string,
): Promise<Invitation> {
  const invitee = await options.database
    .selectFrom('invitations')
    .select(['email', 'role', 'displayName', 'phone'])
    .where('id', '=', invitationId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirstOrThrow(() => buildNotFoundError(invitationId));

  return inviteUser(options, actor, invitee);
}

export async function revokeInvitation(
  database: Database,
  orgId: string,
  invitationId: string,
): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('id', '=', invitationId)
    .where('orgId', '=', orgId)
    .returning('id')
    .executeTakeFirstOrThrow(() => buildNotFoundError(invitationId));
}
