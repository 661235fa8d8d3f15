import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createPostgresAuthRepository } from '@tiedown/server/src/auth/postgresAuthRepository';
import { createDatabase } from '@tiedown/server/src/database/database';
import { createLogger } from '@tiedown/server/src/logger';

import { createApiUser, type SignedInUser } from '../../api/apiUser';
import { buildMoveItem } from '../../builders';
import { insertOrganisation } from './insertOrganisation';
import { spawnServerProcess } from './serverProcess';
import { shareDefaultGraphs } from './shareDefaultGraphs';
import { startSmtpListener } from './smtpListener';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';
import { createSignedInOrganisation } from './testOrganisation';

/**
 * Creates a database, a data directory and an SMTP listener, on which a test starts and stops
 * processes of the production entry point. `templateName` is that of `createTestDatabase`.
 */
export async function createTestDeployment(templateName?: string) {
  const testDatabase = await createTestDatabase(templateName);
  const database = createDatabase(testDatabase.url, createLogger('silent'));
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-test-'));
  await shareDefaultGraphs(dataDirectory);
  const smtp = await startSmtpListener();
  const serverProcesses: ReturnType<typeof spawnServerProcess>[] = [];

  async function startServer(environment: Record<string, string> = {}) {
    const serverProcess = spawnServerProcess({
      DATABASE_URL: testDatabase.url,
      DATA_DIRECTORY: dataDirectory,
      SMTP_URL: smtp.url,
      PORT: '0',
      ...environment,
    });
    serverProcesses.push(serverProcess);
    const url = await serverProcess.waitUntilListening();

    return { ...serverProcess, url, connectUser: (user: SignedInUser) => createApiUser(url, user) };
  }

  /** Creates an organisation whose `driver` has one move. Its users are connected to `server`. */
  async function createAssignedMove(server: { url: string }) {
    const storage = {
      clock: createTestClock(),
      authRepository: createPostgresAuthRepository(database),
      insertOrganisation: insertOrganisation.bind(undefined, database),
    };
    const users = await createSignedInOrganisation(storage, (user, token) =>
      createApiUser(server.url, { ...user, token }),
    );

    const moveId = randomUUID();
    await users.dispatcher.applyItems([buildMoveItem({ id: moveId, driverId: users.driver.id })]);

    return { ...users, moveId };
  }

  async function close(): Promise<void> {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stopProcess('SIGKILL')));
    await Promise.all([smtp.close(), database.destroy()]);
    await Promise.all([testDatabase.drop(), fs.rm(dataDirectory, { recursive: true })]);
  }

  return {
    databaseUrl: testDatabase.url,
    database,
    dataDirectory,
    smtp,
    startServer,
    createAssignedMove,
    close,
  };
}
