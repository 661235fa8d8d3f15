import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../errors';
import { getFrequentRouteLogLevel } from '../logger';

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
  const logLevel = getFrequentRouteLogLevel(app.log);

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
