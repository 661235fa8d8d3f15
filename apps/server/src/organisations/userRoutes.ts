import { userChangeSchema, userDetailSchema, userSchema } from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { ADMIN_CONFIG } from '../auth/routeRoles';
import { idParamsSchema } from '../http/paramsSchemas';
import { getUserDetail } from './getUser';
import type { OrganisationOptions } from './organisationOptions';
import { updateUser } from './updateUser';

const detailRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'Read a user with their open moves and last sync',
    params: idParamsSchema,
    response: { 200: userDetailSchema },
  },
};

const updateRoute = {
  config: ADMIN_CONFIG,
  schema: {
    summary: 'Change, deactivate or reactivate a user',
    params: idParamsSchema,
    body: userChangeSchema,
    response: { 200: userSchema },
  },
};

export const userRoutes: FastifyPluginCallbackZod<OrganisationOptions> = (app, options, done) => {
  app.get('/users/:id', detailRoute, ({ actor, params }) =>
    getUserDetail(options.database, { id: params.id, orgId: actor.orgId }),
  );

  app.patch('/users/:id', updateRoute, ({ actor, params, body }) =>
    updateUser(options, { id: params.id, orgId: actor.orgId }, body),
  );

  done();
};
