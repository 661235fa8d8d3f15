import path from 'node:path';

import { type Config, loadConfig } from '@tiedown/server/src/config';
import { createHttpServer } from '@tiedown/server/src/http/httpServer';
import { createLogger, type Logger } from '@tiedown/server/src/logger';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import mapValues from 'lodash/mapValues.js';

import { startInbox } from '../inbox/startInbox';
import { seedDemoData, type SeedTarget } from '../seed';
import { DEMO_LOGINS, EMPTY_ORGANISATION_LOGIN } from '../seed/logins';
import { DEFAULT_DATABASE_URL } from '../testing/server/testDatabase';
import { allowPreviewOrigin } from './allowPreviewOrigin';
import { ROOT_DIRECTORY } from './expoCli';
import { getLanAddress } from './getLanAddress';
import { startMetro } from './startMetro';

const PREFERRED_PORTS = { api: 3000, inbox: 8025, phoneMetro: 8081, preview: 8082 };

const LOGINS = {
  Driver: DEMO_LOGINS.driver,
  Dispatcher: DEMO_LOGINS.dispatcher,
  Administrator: DEMO_LOGINS.admin,
  'Empty organisation': EMPTY_ORGANISATION_LOGIN,
};

/** Opens a server's storage, and registers the features that run on it with `app`. */
type OpenStorage = (
  app: FastifyInstance,
  config: Config,
  logger: Logger,
) => Promise<SeedTarget & { onSeeded?: () => Promise<void>; close?: () => Promise<void> }>;

function printTable(rows: Record<string, string>): void {
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(20)}${value}`);

  console.log(`\n${lines.join('\n')}`);
}

/** Resolves to the function that stops everything. */
async function startServers(openStorage: OpenStorage): Promise<() => Promise<void>> {
  const lanAddress = getLanAddress();
  const lanApiUrl = `http://${lanAddress}:${process.env.PORT ?? PREFERRED_PORTS.api}`;
  const phoneMetroPort = await getPort({ port: PREFERRED_PORTS.phoneMetro });
  const previewPort = await getPort({ port: PREFERRED_PORTS.preview });
  const previewUrl = `http://localhost:${previewPort}`;
  const inbox = await startInbox(await getPort({ port: PREFERRED_PORTS.inbox }));

  const config = loadConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    DATA_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/.data'),
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    PUBLIC_URL: lanApiUrl,
    SIGNUP_ALLOWED_EMAILS: '*',
    ...process.env,
    SMS_GATEWAY_URL: inbox.smsGatewayUrl,
    SMTP_URL: inbox.smtpUrl,
  });
  const apiUrl = `http://localhost:${config.port}`;

  const logger = createLogger(config.logLevel);
  const app = await createHttpServer({ config, logger });
  await allowPreviewOrigin(app, previewUrl);
  const storage = await openStorage(app, config, logger);
  await app.listen({ host: config.host, port: config.port });

  const [phoneMetro, previewMetro] = await Promise.all([
    startMetro({
      project: 'apps/mobile',
      port: phoneMetroPort,
      environment: { EXPO_PUBLIC_API_URL: lanApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      onLine: console.log,
    }),
    startMetro({
      project: 'dev',
      port: previewPort,
      environment: { EXPO_PUBLIC_API_URL: apiUrl },
      onLine: console.log,
    }),
    seedDemoData(storage),
  ]);

  console.log('\nTiedown is running. Ctrl-C stops it.');
  printTable({
    'Browser preview': previewUrl,
    'Email and SMS': inbox.url,
    API: `${apiUrl} (from a phone: ${lanApiUrl})`,
    'Development build': `http://${lanAddress}:${phoneMetroPort}`,
  });
  printTable(mapValues(LOGINS, ({ email, password }) => `${email.padEnd(28)}${password}`));
  storage.onSeeded?.().catch((error: unknown) => logger.warn(error, 'onSeeded failed'));

  return async () => {
    await Promise.all([phoneMetro.close(), previewMetro.close(), app.close()]);
    await storage.close?.();
    await inbox.close();
  };
}

/** Runs the API, the inbox and both Metro servers until Ctrl-C. */
export async function runDevelopment(openStorage: OpenStorage): Promise<never> {
  try {
    const stopServers = await startServers(openStorage);
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await stopServers();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
