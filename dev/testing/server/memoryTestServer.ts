import { createHttpServer } from '@tiedown/server/src/http/httpServer';
import { createLogger } from '@tiedown/server/src/logger';
import { createSmtpMailer } from '@tiedown/server/src/mail/smtpMailer';

import { createMemoryDependencies, registerMemoryFeatures } from '../../memory/memoryApp';
import { startSmtpListener } from './smtpListener';
import { createTestClock } from './testClock';
import { startTestServer } from './testServer';

export async function startMemoryTestServer() {
  const smtp = await startSmtpListener();
  const clock = createTestClock();
  const logger = createLogger('silent');
  const mailer = createSmtpMailer(smtp.url, 'tiedown@localhost');
  const dependencies = createMemoryDependencies({ clock, logger, mailer });

  const app = await createHttpServer({ config: { trustedProxies: [] }, logger });
  await registerMemoryFeatures(app, dependencies);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close(): Promise<void> {
    await app.close();
    await smtp.close();
  }

  return { ...dependencies, app, url, clock, smtp, close };
}

/**
 * The rows of `describe.each` for a contract suite, which both implementations must pass. Neither
 * plans jobs, so nothing changes a move in the background.
 */
export const SERVER_IMPLEMENTATIONS = [
  { name: 'PostgreSQL', startServer: () => startTestServer({ overrides: { jobPlanners: [] } }) },
  { name: 'memory', startServer: startMemoryTestServer },
];
