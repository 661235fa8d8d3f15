import {
  passwordChangeSchema,
  passwordStatusSchema,
  profileSchema,
  userSchema,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { changePassword, getPasswordStatus } from './changePassword';
import type { OrganisationOptions } from './organisationOptions';
import { updateUser } from './updateUser';

const updateProfileSchema = {
  summary: "Change the signed-in user's name or phone number",
  body: profileSchema.partial(),
  response: { 200: userSchema },
};

const readPasswordStatusSchema = {
  summary: 'Read whether a password change needs the current password',
  response: { 200: passwordStatusSchema },
};

const changePasswordSchema = {
  summary: "Set the signed-in user's password and revoke their other sessions",
  body: passwordChangeSchema,
  response: { 204: z.undefined() },
};

export const accountRoutes: FastifyPluginCallbackZod<OrganisationOptions> = (
  app,
  options,
  done,
) => {
  app.patch('/account', { schema: updateProfileSchema }, ({ actor, body }) =>
    updateUser(options, actor, body),
  );

  app.get('/account/password', { schema: readPasswordStatusSchema }, ({ session }) =>
    getPasswordStatus(options, session),
  );

  app.put('/account/password', { schema: changePasswordSchema }, async (request, reply) => {
    await changePassword(options, request.session, request.body);

    return reply.status(204).send();
  });

  done();
};
