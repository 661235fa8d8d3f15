import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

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

import { insertOrganisation } from './insertOrganisation';
import { shareDefaultGraphs } from './shareDefaultGraphs';
import { startSmtpListener } from './smtpListener';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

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
  const testDatabase = await createTestDatabase();
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-test-'));
  await shareDefaultGraphs(dataDirectory);
  const smtp = await startSmtpListener();

  const environment = {
    DATABASE_URL: testDatabase.url,
    DATA_DIRECTORY: dataDirectory,
    SMTP_URL: smtp.url,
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
    await smtp.close();
    await testDatabase.drop();
    await fs.rm(dataDirectory, { recursive: true });
  }

  return {
    ...dependencies,
    authRepository: createPostgresAuthRepository(dependencies.database),
    insertOrganisation: insertOrganisation.bind(undefined, dependencies.database),
    app,
    url,
    environment,
    smtp,
    close,
  };
}
