import { idSchema, INVITATION_LIFETIME_DAYS, type Role } from '@tiedown/domain';
import { z } from 'zod';

import type { JobDefinition } from '../jobs/jobQueue';
import { renderEmail } from '../mail/renderEmail';
import type { OrganisationOptions } from './organisationOptions';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  driver: 'a driver',
  dispatcher: 'a dispatcher',
  admin: 'an administrator',
};

const jobDataSchema = z.object({ invitationId: idSchema, inviterId: idSchema });
type InvitationJobData = z.infer<typeof jobDataSchema>;

export const INVITATION_EMAIL_JOB: JobDefinition<InvitationJobData> = {
  name: 'send_invitation_email',
  dataSchema: jobDataSchema,
};

/** Sends nothing if the invitation was accepted or revoked while the job was queued. */
export async function sendInvitationEmail(
  { database, mailer }: OrganisationOptions,
  { invitationId, inviterId }: InvitationJobData,
): Promise<void> {
  const invitation = await database
    .selectFrom('invitations')
    .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
    .innerJoin('users as inviter', (join) => join.on('inviter.id', '=', inviterId))
    .select([
      'invitations.email',
      'invitations.role',
      'invitations.displayName',
      'organisations.name as organisationName',
      'inviter.displayName as inviterName',
      'inviter.email as inviterEmail',
    ])
    .where('invitations.id', '=', invitationId)
    .executeTakeFirst();
  if (!invitation) return;

  const { email, role, displayName, organisationName, inviterName, inviterEmail } = invitation;

  await mailer.sendMail({
    to: email,
    replyTo: inviterEmail,
    subject: `Join ${organisationName} on Tiedown`,
    ...renderEmail({
      heading: `Join ${organisationName}`,
      blocks: [
        {
          type: 'paragraph',
          text: `Hello ${displayName},\n${inviterName} has invited you to ${organisationName} on Tiedown, as ${ROLE_DESCRIPTIONS[role]}. To accept:`,
        },
        {
          type: 'steps',
          steps: [
            'Open the Tiedown app. If you do not have it yet, reply to this email to ask for it.',
            `Enter ${email} and tap “Email me a code”.`,
            'Type the code that we send you.',
          ],
        },
      ],
      footer: `This invitation expires in ${INVITATION_LIFETIME_DAYS} days. If you were not expecting it, you can ignore this email.`,
    }),
  });
}
