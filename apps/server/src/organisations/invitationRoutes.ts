import { idSchema, invitationRequestSchema, invitationSchema } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { INVITATION_EMAIL_JOB, sendInvitationEmail } from './invitationEmail';
import { inviteUser, listInvitations, resendInvitation, revokeInvitation } from './invitations';
import type { OrganisationOptions } from './organisationOptions';

const config = { roles: ['admin'] } as const;
const paramsSchema = z.object({ id: idSchema });

const listSchema = {
  summary: 'List the invitations that have not been accepted',
  response: { 200: z.array(invitationSchema) },
};

const inviteSchema = {
  summary: 'Invite an address, replacing its earlier invitation',
  body: invitationRequestSchema,
  response: { 200: invitationSchema },
};

const resendSchema = {
  summary: 'Send an invitation again',
  params: paramsSchema,
  response: { 200: invitationSchema },
};

const revokeSchema = {
  summary: 'Revoke an invitation',
  params: paramsSchema,
  response: { 204: z.undefined() },
};

export const invitationRoutes: FastifyPluginAsyncZod<OrganisationOptions> = async (
  app,
  options,
) => {
  const { database, jobQueue } = options;

  await jobQueue.registerHandler(INVITATION_EMAIL_JOB, (data) =>
    sendInvitationEmail(options, data),
  );

  app.get('/invitations', { schema: listSchema, config }, ({ actor }) =>
    listInvitations(database, actor.orgId),
  );

  app.post('/invitations', { schema: inviteSchema, config }, ({ actor, body }) =>
    inviteUser(options, actor, body),
  );

  app.post('/invitations/:id/resend', { schema: resendSchema, config }, ({ actor, params }) =>
    resendInvitation(options, actor, params.id),
  );

  app.delete('/invitations/:id', { schema: revokeSchema, config }, async (request, reply) => {
    await revokeInvitation(database, request.actor.orgId, request.params.id);

    return reply.status(204).send();
  });
};
