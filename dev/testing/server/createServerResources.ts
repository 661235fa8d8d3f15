import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { shareDefaultGraphs } from './shareDefaultGraphs';
import { startSmtpListener } from './smtpListener';
import { createTestDatabase } from './testDatabase';

/** Creates the database, data directory and SMTP listener that a test's servers run on. */
export async function createServerResources(templateName?: string) {
  const testDatabase = await createTestDatabase(templateName);
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-test-'));
  await shareDefaultGraphs(dataDirectory);
  const smtp = await startSmtpListener();

  async function close(): Promise<void> {
    await Promise.all([
      smtp.close(),
      testDatabase.drop(),
      fs.rm(dataDirectory, { recursive: true }),
    ]);
  }

  const environment = {
    DATABASE_URL: testDatabase.url,
    DATA_DIRECTORY: dataDirectory,
    SMTP_URL: smtp.url,
  };

  return { environment, smtp, close };
}
