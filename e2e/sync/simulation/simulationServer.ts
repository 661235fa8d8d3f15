import { buildOrganisation, buildUser } from '@tiedown/dev/builders';
import { createTestImage, type TestServer } from '@tiedown/dev/testing/server';
import type { User } from '@tiedown/domain';
import { addAuthentication } from '@tiedown/server/src/auth/authentication';
import { authRoutes } from '@tiedown/server/src/auth/authRoutes';
import { fileRoutes } from '@tiedown/server/src/files/fileRoutes';
import { createPostgresFileRepository } from '@tiedown/server/src/files/postgresFileRepository';
import { createHttpServer } from '@tiedown/server/src/http/httpServer';
import type { SyncRepository } from '@tiedown/server/src/sync/syncRepository';
import { syncRoutes } from '@tiedown/server/src/sync/syncRoutes';

import { PHONE_ROLES } from './schedule';

export type SimulationServer = Awaited<ReturnType<typeof createSimulationServer>>;

/** Makes the server forget which items it has applied, which the simulation must detect. */
export function disableIdempotencyRecords(repository: SyncRepository): SyncRepository {
  return {
    ...repository,
    runInTransaction: (orgId, write) =>
      repository.runInTransaction(orgId, (transaction) =>
        write({ ...transaction, saveAppliedItemIds: () => Promise.resolve() }),
      ),
  };
}

/**
 * Serves the real auth, sync and file routes on the test server's PostgreSQL and data directory. It
 * plans no jobs: they would change moves at times that no seed can reproduce.
 */
export async function createSimulationServer(testServer: TestServer) {
  const fileRepository = createPostgresFileRepository(testServer.database);
  const dependencies = { ...testServer, fileRepository, jobPlanners: [] };
  const eventCounts = new Map<string, number>();

  const app = await createHttpServer(dependencies);
  addAuthentication(app, dependencies);
  await app.register(authRoutes, dependencies);
  await app.register(syncRoutes, dependencies);
  await app.register(fileRoutes, dependencies);

  /** Creates an organisation with one user for each phone. */
  async function createUsers(): Promise<User[]> {
    const organisation = buildOrganisation();
    const users = PHONE_ROLES.map((role, index) =>
      buildUser(organisation.id, role, `${role} ${index}`),
    );

    await testServer.insertOrganisation(
      organisation,
      users.map((user) => ({ ...user, passwordHash: null })),
    );

    return users;
  }

  return {
    ...dependencies,
    app,
    createUsers,
    sampleImage: await createTestImage({ width: 8, height: 8 }),
    eventCounts,
    countEvent: (name: string, count = 1) => {
      eventCounts.set(name, (eventCounts.get(name) ?? 0) + count);
    },
  };
}
