import {
  codeRequestSchema,
  invitationChoiceResponseSchema,
  loginRequestSchema,
  signInResponseSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { buildAccessChangeEvent } from '../realtime/serverEvents';
import { findRequestSession } from './authentication';
import type { AuthOptions } from './authOptions';
import { signInWithCode } from './codeSignIn';
import { sendCode } from './oneTimeCodes';
import { signInWithPassword } from './passwordSignIn';

const loginSchema = {
  summary: 'Sign in with a password',
  security: [],
  body: loginRequestSchema,
  response: { 200: signInResponseSchema },
};

const requestCodeSchema = {
  summary: 'Email a one-time code to any address',
  security: [],
  body: codeRequestSchema,
  response: { 204: z.undefined() },
};

const verifyCodeSchema = {
  summary: 'Sign in, or accept an invitation, with a one-time code',
  security: [],
  body: verifyCodeRequestSchema,
  response: { 200: verifyCodeResponseSchema, 409: invitationChoiceResponseSchema },
};

const logoutSchema = {
  summary: 'Revoke the bearer token, if it is still valid',
  security: [],
  response: { 204: z.undefined() },
};

export const authRoutes: FastifyPluginCallbackZod<AuthOptions> = (app, options, done) => {
  app.post('/auth/login', { schema: loginSchema }, ({ body, ip }) =>
    signInWithPassword(options, body, ip),
  );

  app.post('/auth/code/request', { schema: requestCodeSchema }, async ({ body, ip }, reply) => {
    await sendCode(options, body.email, ip);

    return reply.status(204).send();
  });

  app.post('/auth/code/verify', { schema: verifyCodeSchema }, ({ body, ip }) =>
    signInWithCode(options, body, ip),
  );

  app.post('/auth/logout', { schema: logoutSchema }, async (request, reply) => {
    const session = await findRequestSession(options, request);

    if (session) {
      await options.authRepository.deleteSession(session.tokenHash);
      await options.changeNotifier.publishEvents([buildAccessChangeEvent(session.actor.id)]);
    }

    return reply.status(204).send();
  });

  done();
};
