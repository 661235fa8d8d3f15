import {
  createdCustomerLinkSchema,
  customerLinkSchema,
  idSchema,
  MAX_STOP_LINK_COUNT,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../../errors';
import type { DocumentDependencies } from '../documentDependencies';
import { assertMoveVisible } from '../moveEvidence';
import { createLink, listActiveLinks, revokeLink } from './customerLinks';

const config = { roles: ['dispatcher', 'admin'] } as const;
const paramsSchema = z.object({ id: idSchema });

const listSchema = {
  summary: 'List the customer links of a move that are neither expired nor revoked',
  params: paramsSchema,
  response: { 200: z.array(customerLinkSchema) },
};

const creationSchema = {
  summary: 'Create a customer link for a stop',
  params: paramsSchema.extend({ stopId: idSchema }),
  response: { 200: createdCustomerLinkSchema },
};

const revocationSchema = { summary: 'Revoke a customer link', params: paramsSchema };

export const linkRoutes: FastifyPluginCallbackZod<DocumentDependencies> = (
  app,
  dependencies,
  done,
) => {
  const { database } = dependencies;

  app.get('/moves/:id/links', { config, schema: listSchema }, async ({ actor, params }) => {
    await assertMoveVisible(database, actor, params.id);

    return listActiveLinks(dependencies, params.id);
  });

  app.post(
    '/moves/:id/stops/:stopId/links',
    { config, schema: creationSchema },
    async (request) => {
      const { id: moveId, stopId } = request.params;
      await assertMoveVisible(database, request.actor, moveId);

      const links = await listActiveLinks(dependencies, moveId);
      if (links.filter((link) => link.stopId === stopId).length >= MAX_STOP_LINK_COUNT) {
        throw new ApiError(
          'invalid_request',
          `stop ${stopId} can have at most ${MAX_STOP_LINK_COUNT} active links`,
        );
      }

      return createLink(dependencies, { moveId, stopId });
    },
  );

  app.delete('/links/:id', { config, schema: revocationSchema }, async (request, reply) => {
    await revokeLink(dependencies, request.actor.orgId, request.params.id);

    return reply.code(204).send();
  });

  done();
};
