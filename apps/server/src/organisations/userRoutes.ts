import { idSchema, userChangeSchema, userDetailSchema, userSchema } from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getUserDetail } from './getUser';
import type { OrganisationOptions } from './organisationOptions';
import { updateUser } from './updateUser';

const config = { roles: ['admin'] } as const;
const paramsSchema = z.object({ id: idSchema });

const detailSchema = {
  summary: 'Read a user with their open moves and last sync',
  params: paramsSchema,
  response: { 200: userDetailSchema },
};

const updateSchema = {
  summary: 'Change, deactivate or reactivate a user',
  params: paramsSchema,
  body: userChangeSchema,
  response: { 200: userSchema },
};

export const userRoutes: FastifyPluginCallbackZod<OrganisationOptions> = (app, options, done) => {
  app.get('/users/:id', { schema: detailSchema, config }, ({ actor, params }) =>
    getUserDetail(options.database, { id: params.id, orgId: actor.orgId }),
  );

  app.patch('/users/:id', { schema: updateSchema, config }, ({ actor, params, body }) =>
    updateUser(options, { id: params.id, orgId: actor.orgId }, body),
  );

  done();
};
