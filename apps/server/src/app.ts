import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { AppDependencies } from './dependencies';
import { ApiError } from './errors';
import { healthRoutes } from './health/healthRoutes';
import { createHttpServer } from './http/httpServer';

/** Registers every feature's routes and job handlers. */
export async function registerFeatures(
  app: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  const { database } = dependencies;

  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `route ${method} ${url} does not exist`);
  });

  await app.register(healthRoutes, { checkDatabase: () => sql`SELECT 1`.execute(database) });
}

export async function createApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const app = await createHttpServer(dependencies);
  await registerFeatures(app, dependencies);

  return app;
}
