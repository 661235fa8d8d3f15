import {
  createdCustomerLinkSchema,
  customerLinkSchema,
  MAX_STOP_LINK_COUNT,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DISPATCH_CONFIG } from '../../auth/routeRoles';
import { ApiError } from '../../errors';
import { idParamsSchema, stopParamsSchema } from '../../http/paramsSchemas';
import { assertMoveVisible } from '../../moves/moveAccess';
import type { DocumentDependencies } from '../documentDependencies';
import { createLink, listActiveLinks, revokeLink } from './customerLinks';

const listRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'List the customer links of a move that are neither expired nor revoked',
    params: idParamsSchema,
    response: { 200: z.array(customerLinkSchema) },
  },
};

const createRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Create a customer link for a stop',
    params: stopParamsSchema,
    response: { 200: createdCustomerLinkSchema },
  },
};

const revokeRoute = {
  config: DISPATCH_CONFIG,
  schema: { summary: 'Revoke a customer link', params: idParamsSchema },
};

export const linkRoutes: FastifyPluginCallbackZod<DocumentDependencies> = (
  app,
  dependencies,
  done,
) => {
  const { database } = dependencies;

  app.get('/moves/:id/links', listRoute, async ({ actor, params }) => {
    await assertMoveVisible(database, actor, params.id);

    return listActiveLinks(dependencies, params.id);
  });

  app.post('/moves/:id/stops/:stopId/links', createRoute, async (request) => {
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
  });

  app.delete('/links/:id', revokeRoute, async (request, reply) => {
    await revokeLink(dependencies, request.actor.orgId, request.params.id);

    return reply.code(204).send();
  });

  done();
};
