import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../errors';

interface HealthOptions {
  /** Rejects if the database does not answer. */
  checkDatabase: () => Promise<unknown>;
}

const healthSchema = {
  summary: 'Check that the server and its database answer',
  security: [],
  response: { 200: z.object({ status: z.literal('ok') }) },
};

export const healthRoutes: FastifyPluginCallbackZod<HealthOptions> = (app, options, done) => {
  // Every phone polls this route, so the default level logs only its failures.
  const logLevel = app.log.level === 'info' ? 'warn' : undefined;

  app.get('/health', { schema: healthSchema, logLevel }, async () => {
    try {
      await options.checkDatabase();
    } catch (error) {
      throw new ApiError('unavailable', 'the database does not answer', { cause: error });
    }

    return { status: 'ok' as const };
  });

  done();
};
