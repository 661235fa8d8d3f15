import { once } from 'node:events';

import { createApp } from './app';
import { loadConfig } from './config';
import { closeDependencies, openDependencies } from './dependencies';

/** After this time, unfinished requests are cut off. Phones retry them. */
const DRAIN_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const dependencies = await openDependencies(config);
  const app = await createApp(dependencies);

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: config.host, port: config.port });
  await stopSignal;

  app.log.info('Draining requests and jobs');
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await app.close();
  await closeDependencies(dependencies);
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
