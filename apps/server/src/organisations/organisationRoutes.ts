import { createOrganisationRequestSchema, signInResponseSchema } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { accountRoutes } from './accountRoutes';
import { createOrganisation } from './createOrganisation';
import { invitationRoutes } from './invitationRoutes';
import type { OrganisationOptions } from './organisationOptions';
import { userRoutes } from './userRoutes';

const createSchema = {
  summary: 'Create an organisation and its first administrator',
  security: [],
  body: createOrganisationRequestSchema,
  response: { 200: signInResponseSchema },
};

export const organisationRoutes: FastifyPluginAsyncZod<OrganisationOptions> = async (
  app,
  options,
) => {
  app.post('/organisations', { schema: createSchema }, ({ body, ip }) =>
    createOrganisation(options, body, ip),
  );

  await app.register(accountRoutes, options);
  await app.register(invitationRoutes, options);
  await app.register(userRoutes, options);
};
