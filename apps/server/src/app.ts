import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { addAuthentication } from './auth/authentication';
import { authRoutes } from './auth/authRoutes';
import { createPostgresAuthRepository } from './auth/postgresAuthRepository';
import type { AppDependencies } from './dependencies';
import { documentRoutes } from './documents/documentRoutes';
import { createUploadListener } from './documents/issueJob';
import { ApiError } from './errors';
import { fileRoutes } from './files/fileRoutes';
import { createPostgresFileRepository } from './files/postgresFileRepository';
import { routingRoutes } from './geo/routing/routingRoutes';
import { addressSearchRoutes } from './geo/search/addressSearchRoutes';
import { healthRoutes } from './health/healthRoutes';
import { historyRoutes } from './history/historyRoutes';
import { createHttpServer } from './http/httpServer';
import { importRoutes } from './imports/importRoutes';
import { acknowledgementRoutes } from './messages/acknowledgementRoutes';
import { messageRoutes } from './messages/messageRoutes';
import { organisationRoutes } from './organisations/organisationRoutes';
import { socketRoutes } from './realtime/socketRoutes';
import { scheduleRetention } from './retention';
import { syncRoutes } from './sync/syncRoutes';
import { trackingRoutes } from './tracking/trackingRoutes';

/** Registers every feature's routes and job handlers. */
export async function registerFeatures(
  app: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  const { database } = dependencies;
  const authOptions = { ...dependencies, authRepository: createPostgresAuthRepository(database) };
  const fileOptions = {
    ...dependencies,
    fileRepository: createPostgresFileRepository(database),
    onFileStored: createUploadListener(dependencies),
  };

  addAuthentication(app, authOptions);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `route ${method} ${url} does not exist`);
  });

  await app.register(healthRoutes, { checkDatabase: () => sql`SELECT 1`.execute(database) });
  await app.register(authRoutes, authOptions);
  await app.register(organisationRoutes, authOptions);
  await app.register(syncRoutes, dependencies);
  await app.register(fileRoutes, fileOptions);
  await app.register(routingRoutes, dependencies);
  await app.register(addressSearchRoutes, dependencies);
  await app.register(trackingRoutes, dependencies);
  await app.register(messageRoutes, dependencies);
  await app.register(acknowledgementRoutes, dependencies);
  await app.register(importRoutes, dependencies);
  await app.register(historyRoutes, dependencies);
  await app.register(documentRoutes, dependencies);
  await app.register(socketRoutes, authOptions);
  await scheduleRetention(dependencies);
}

export async function createApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const app = await createHttpServer(dependencies);
  await registerFeatures(app, dependencies);

  return app;
}
