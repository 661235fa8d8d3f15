// It compiles the schemas that are defined after it, so it must be the first import.
import 'zod/compile';

import { once } from 'node:events';

import type { FastifyInstance } from 'fastify';

import { createApp } from './app';
import { loadConfig } from './config';
import { closeDependencies, openDependencies } from './dependencies';

/** After this time, unfinished requests are cut off. Phones retry them. */
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function drainRequests(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. The others would stay alive after replying.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();

  await app.close();
}

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const dependencies = await openDependencies(config);
  const app = await createApp(dependencies);

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: config.host, port: config.port });
  await stopSignal;

  app.log.info('Draining requests and jobs');
  await drainRequests(app);
  await closeDependencies(dependencies);
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
