import { invitationRequestSchema, invitationSchema } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ADMIN_CONFIG } from '../auth/routeRoles';
import { idParamsSchema } from '../http/paramsSchemas';
import { INVITATION_EMAIL_JOB, sendInvitationEmail } from './invitationEmail';
import { inviteUser, listInvitations, resendInvitation, revokeInvitation } from './invitations';
import type { OrganisationOptions } from './organisationOptions';

const listRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'List the invitations that have not been accepted',
    response: { 200: z.array(invitationSchema) },
  },
};

const inviteRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'Invite an address, replacing its earlier invitation',
    body: invitationRequestSchema,
    response: { 200: invitationSchema },
  },
};

const resendRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'Send an invitation again',
    params: idParamsSchema,
    response: { 200: invitationSchema },
  },
};

const revokeRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'Revoke an invitation',
    params: idParamsSchema,
    response: { 204: z.undefined() },
  },
};

export const invitationRoutes: FastifyPluginAsyncZod<OrganisationOptions> = async (
  app,
  options,
) => {
  const { database, jobQueue } = options;

  await jobQueue.registerHandler(INVITATION_EMAIL_JOB, (data) =>
    sendInvitationEmail(options, data),
  );

  app.get('/invitations', listRoute, ({ actor }) => listInvitations(database, actor.orgId));

  app.post('/invitations', inviteRoute, ({ actor, body }) => inviteUser(options, actor, body));

  app.post('/invitations/:id/resend', resendRoute, ({ actor, params }) =>
    resendInvitation(options, actor, params.id),
  );

  app.delete('/invitations/:id', revokeRoute, async (request, reply) => {
    await revokeInvitation(database, request.actor.orgId, request.params.id);

    return reply.status(204).send();
  });
};
