import { registerFeatures } from '@tiedown/server/src/app';
import { createPostgresAuthRepository } from '@tiedown/server/src/auth/postgresAuthRepository';
import { loadConfig } from '@tiedown/server/src/config';
import {
  type AppDependencies,
  closeDependencies,
  openDependencies,
} from '@tiedown/server/src/dependencies';
import { createHttpServer } from '@tiedown/server/src/http/httpServer';
import type { FastifyInstance } from 'fastify';

import { createServerResources } from './createServerResources';
import { insertOrganisation } from './insertOrganisation';
import { createTestClock } from './testClock';

interface TestServerOptions {
  /** Configuration variables, which override those of the test server. */
  environment?: Record<string, string>;
  /** Stand-ins for adapters that hold no connection, such as the file store. */
  overrides?: Partial<AppDependencies>;
  /** Runs before the features are registered, to add hooks or plugins. */
  configureApp?: (app: FastifyInstance) => unknown;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the production server on its own database, data directory, SMTP listener and port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const resources = await createServerResources();

  const environment = {
    ...resources.environment,
    SIGNUP_ALLOWED_EMAILS: '*',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...options.environment,
  };
  const adapters = await openDependencies(loadConfig(environment));
  const dependencies = { ...adapters, ...options.overrides, clock: createTestClock() };

  const app = await createHttpServer(dependencies);
  await options.configureApp?.(app);
  await registerFeatures(app, dependencies);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close(): Promise<void> {
    await app.close();
    await closeDependencies(adapters);
    await resources.close();
  }

  return {
    ...dependencies,
    authRepository: createPostgresAuthRepository(dependencies.database),
    insertOrganisation: insertOrganisation.bind(undefined, dependencies.database),
    app,
    url,
    environment,
    smtp: resources.smtp,
    close,
  };
}
