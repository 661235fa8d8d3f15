import { randomUUID } from 'node:crypto';

import type { Organisation } from '@tiedown/domain';
import { addAuthentication } from '@tiedown/server/src/auth/authentication';
import { authRoutes } from '@tiedown/server/src/auth/authRoutes';
import type { AppDependencies } from '@tiedown/server/src/dependencies';
import { ApiError } from '@tiedown/server/src/errors';
import { fileRoutes } from '@tiedown/server/src/files/fileRoutes';
import { healthRoutes } from '@tiedown/server/src/health/healthRoutes';
import { acknowledgementRoutes } from '@tiedown/server/src/messages/acknowledgementRoutes';
import { socketRoutes } from '@tiedown/server/src/realtime/socketRoutes';
import { syncRoutes } from '@tiedown/server/src/sync/syncRoutes';
import type { FastifyInstance } from 'fastify';

import type { NewUser } from '../testing/server/insertOrganisation';
import { createMemoryAuthRepository } from './memoryAuthRepository';
import { createMemoryChangeNotifier } from './memoryChangeNotifier';
import { createMemoryFileRepository, createMemoryFileStore } from './memoryFiles';
import { createMemoryState, incrementChangeCounter } from './memoryState';
import { createMemorySyncRepository } from './memorySyncRepository';

type MemoryDependencies = ReturnType<typeof createMemoryDependencies>;

/** Builds the dependencies of the auth, sync, files and socket plugins without a database. */
export function createMemoryDependencies(
  adapters: Pick<AppDependencies, 'clock' | 'logger' | 'mailer'>,
) {
  const state = createMemoryState();
  const changeNotifier = createMemoryChangeNotifier();

  /** Replaces sign-up and invitations, which need PostgreSQL. */
  function insertOrganisation(organisation: Organisation, users: NewUser[]): Promise<void> {
    const initialVersion = { changeCounter: 0, changeToken: randomUUID() };
    state.organisations.set(organisation.id, { ...organisation, ...initialVersion, moveCount: 0 });

    const changeCounter = incrementChangeCounter(state, organisation.id);
    for (const user of users) {
      state.users.set(user.id, { ...user, wasDispatcher: false, changeCounter });
    }

    return Promise.resolve();
  }

  return {
    ...adapters,
    changeNotifier,
    authRepository: createMemoryAuthRepository(state),
    syncRepository: createMemorySyncRepository(state, changeNotifier),
    fileRepository: createMemoryFileRepository(state),
    fileStore: createMemoryFileStore(),
    jobPlanners: [],
    insertOrganisation,
  };
}

/** Registers the production plugins that have in-memory repositories. Other routes answer 503. */
export async function registerMemoryFeatures(
  app: FastifyInstance,
  dependencies: MemoryDependencies,
): Promise<void> {
  addAuthentication(app, dependencies);
  app.setNotFoundHandler(({ method, url }, reply) => {
    const { statusCode, code, message } = new ApiError(
      'unavailable',
      `${method} ${url} needs PostgreSQL, and this server is in memory`,
    );
    reply.status(statusCode).send({ code, message });
  });

  await app.register(healthRoutes, { checkDatabase: () => Promise.resolve() });
  await app.register(authRoutes, dependencies);
  await app.register(syncRoutes, dependencies);
  await app.register(acknowledgementRoutes, dependencies);
  await app.register(fileRoutes, dependencies);
  await app.register(socketRoutes, dependencies);
}
