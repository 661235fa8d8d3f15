import { randomUUID } from 'node:crypto';

import { userSchema } from '@tiedown/domain';
import type { AuthRepository } from '@tiedown/server/src/auth/authRepository';
import type { AuthTables } from '@tiedown/server/src/database/tables/auth';

import { getRow, incrementChangeCounter, type MemoryState } from './memoryState';

type AuthRows = { [Table in keyof AuthTables]: Map<string, AuthTables[Table]> };

function setOrDeleteRow<Row>(rows: Map<string, Row>, key: string, row: Row | undefined): void {
  if (row) rows.set(key, row);
  else rows.delete(key);
}

function findUnexpiredRow<Row extends { expiresAt: string }>(
  rows: Map<string, Row>,
  key: string,
  now: string,
): Row | undefined {
  const row = rows.get(key);

  return row && row.expiresAt > now ? row : undefined;
}

/** Inside a transaction, `undoSteps` collects what reverts each write. */
function createRepository(
  state: MemoryState,
  authRows: AuthRows,
  undoSteps?: (() => void)[],
): AuthRepository {
  const { sessions, oneTimeCodes, rateLimitCounters, invitations } = authRows;

  function writeRow<Row>(rows: Map<string, Row>, key: string, row: Row | undefined): void {
    const previousRow = rows.get(key);
    undoSteps?.unshift(() => setOrDeleteRow(rows, key, previousRow));

    setOrDeleteRow(rows, key, row);
  }

  /* eslint-disable @typescript-eslint/require-await -- the interface is asynchronous. */
  return {
    async runInTransaction(run) {
      const steps: (() => void)[] = [];

      try {
        return await run(createRepository(state, authRows, steps));
      } catch (error) {
        for (const undoWrite of steps) undoWrite();
        throw error;
      }
    },

    async findAccount(email) {
      const rows = [...state.users.values()].filter((user) => user.email === email);
      const row = rows.find((user) => user.active) ?? rows.at(-1);

      return row && { user: userSchema.parse(row), passwordHash: row.passwordHash };
    },

    listInvitations: async (email, now) =>
      [...invitations.values()]
        .filter((invitation) => invitation.email === email && invitation.expiresAt > now)
        .map(({ id, orgId, role }) => {
          return { id, orgId, role, organisationName: getRow(state.organisations, orgId).name };
        })
        .sort((first, second) => first.organisationName.localeCompare(second.organisationName)),

    async acceptInvitation({ id, orgId }) {
      const invitation = invitations.get(id);
      const activeUsers = [...state.users.values()].filter((user) => user.active);
      if (!invitation || activeUsers.some(({ email }) => email === invitation.email)) {
        return undefined;
      }

      const user = userSchema.parse({ ...invitation, id: randomUUID(), active: true });
      const changeCounter = incrementChangeCounter(state, orgId);
      const row = { ...user, passwordHash: null, wasDispatcher: false, changeCounter };
      writeRow(invitations, id, undefined);
      writeRow(state.users, user.id, row);

      return user;
    },

    insertSession: async (session) => writeRow(sessions, session.tokenHash, session),

    async findSession(tokenHash, now) {
      const row = findUnexpiredRow(sessions, tokenHash, now);
      if (!row) return undefined;

      const { userId, ...session } = row;
      const { id, orgId, role, active } = getRow(state.users, userId);

      return active ? { ...session, actor: { id, orgId, role } } : undefined;
    },

    async extendSession(tokenHash, expiresAt) {
      const session = sessions.get(tokenHash);
      if (session) writeRow(sessions, tokenHash, { ...session, expiresAt });
    },

    deleteSession: async (tokenHash) => writeRow(sessions, tokenHash, undefined),

    saveCode: async (code) => writeRow(oneTimeCodes, code.email, code),

    findCode: async (email, now) => findUnexpiredRow(oneTimeCodes, email, now),

    async deleteCode({ id, email }) {
      const isStored = oneTimeCodes.get(email)?.id === id;
      if (isStored) writeRow(oneTimeCodes, email, undefined);

      return isStored;
    },

    async incrementCounter(key, now, expiresAt) {
      const previous = findUnexpiredRow(rateLimitCounters, key, now);
      const counter = previous
        ? { ...previous, attemptCount: previous.attemptCount + 1 }
        : { key, attemptCount: 1, expiresAt };
      writeRow(rateLimitCounters, key, counter);

      return counter;
    },

    async decrementCounter(key) {
      const counter = rateLimitCounters.get(key);
      if (!counter || counter.attemptCount === 0) return;

      writeRow(rateLimitCounters, key, { ...counter, attemptCount: counter.attemptCount - 1 });
    },
  };
  /* eslint-enable @typescript-eslint/require-await */
}

/** The in-memory server has no route that invites, so `invitations` are all that it will hold. */
export function createMemoryAuthRepository(
  state: MemoryState,
  invitations: AuthTables['invitations'][] = [],
): AuthRepository {
  return createRepository(state, {
    sessions: new Map(),
    oneTimeCodes: new Map(),
    rateLimitCounters: new Map(),
    invitations: new Map(invitations.map((invitation) => [invitation.id, invitation])),
  });
}
