import { randomUUID } from 'node:crypto';

import { createPostgresAuthRepository } from '@tiedown/server/src/auth/postgresAuthRepository';
import { createDatabase } from '@tiedown/server/src/database/database';
import { createLogger } from '@tiedown/server/src/logger';

import { createApiUser, type SignedInUser } from '../../api/apiUser';
import { buildMoveItem } from '../../builders';
import { createServerResources } from './createServerResources';
import { insertOrganisation } from './insertOrganisation';
import { spawnServerProcess } from './serverProcess';
import { createTestClock } from './testClock';
import { createSignedInOrganisation } from './testOrganisation';

/**
 * Creates a database, a data directory and an SMTP listener, on which a test starts and stops
 * processes of the production entry point. `templateName` is that of `createTestDatabase`.
 */
export async function createTestDeployment(templateName?: string) {
  const resources = await createServerResources(templateName);
  const { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory } = resources.environment;
  const database = createDatabase(databaseUrl, createLogger('silent'));
  const serverProcesses: ReturnType<typeof spawnServerProcess>[] = [];

  async function startServer(environment: Record<string, string> = {}) {
    const serverProcess = spawnServerProcess({
      ...resources.environment,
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
    await database.destroy();
    await resources.close();
  }

  return {
    databaseUrl,
    database,
    dataDirectory,
    smtp: resources.smtp,
    startServer,
    createAssignedMove,
    close,
  };
}
