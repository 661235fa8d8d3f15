import { randomUUID } from 'node:crypto';

import { createPostgresAuthRepository } from '@tiedown/server/src/auth/postgresAuthRepository';
import { createDatabase } from '@tiedown/server/src/database/database';
import { createLogger } from '@tiedown/server/src/logger';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildOrganisation } from '../builders';
import { insertOrganisation } from '../testing/server/insertOrganisation';
import { createUniqueEmail } from '../testing/server/oneTimeCodes';
import { createTestDatabase } from '../testing/server/testDatabase';
import { createMemoryAuthRepository } from './memoryAuthRepository';
import { createMemoryState } from './memoryState';

const NOW = '2027-01-08T12:00:00.000Z';
const EXPIRY = '2027-01-08T13:00:00.000Z';
const LATER_EXPIRY = '2027-01-08T14:00:00.000Z';

let database;

beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  database = createDatabase(testDatabase.url, createLogger('silent'));

  return () => database.destroy().then(testDatabase.drop);
});

async function seedPostgres(organisation, users, invitations) {
  await insertOrganisation(database, organisation, users);
  await database.insertInto('invitations').values(invitations).execute();

  return createPostgresAuthRepository(database);
}

function seedMemory(organisation, users, invitations) {
  const state = createMemoryState();
  state.organisations.set(organisation.id, { ...organisation, changeCounter: 0 });
  for (const user of users) state.users.set(user.id, user);

  return createMemoryAuthRepository(state, invitations);
}

describe.each([
  { name: 'PostgreSQL', seedRepository: seedPostgres },
  { name: 'memory', seedRepository: seedMemory },
])('AuthRepository in $name', ({ seedRepository }) => {
  let repository, user, deactivatedUser, invitation, redundantInvitation;

  beforeEach(async () => {
    const orgId = randomUUID();
    const buildUserFields = (fields) => ({
      id: randomUUID(),
      orgId,
      role: 'driver',
      displayName: 'Luis Ortega',
      email: createUniqueEmail(),
      phone: '+12145550142',
      ...fields,
    });

    user = buildUserFields({ active: true });
    deactivatedUser = buildUserFields({ active: false });
    invitation = buildUserFields({ sentAt: NOW, expiresAt: EXPIRY });
    redundantInvitation = buildUserFields({ sentAt: NOW, expiresAt: EXPIRY, email: user.email });
    const users = [user, deactivatedUser, buildUserFields({ active: false, email: user.email })];

    repository = await seedRepository(
      buildOrganisation({ id: orgId, name: 'Red River' }),
      users.map((row) => ({ ...row, passwordHash: 'hash' })),
      [invitation, redundantInvitation],
    );
  });

  async function insertSession(userId) {
    const tokenHash = randomUUID();
    const timestamps = { createdAt: NOW, expiresAt: EXPIRY };
    await repository.insertSession({ tokenHash, userId, signInMethod: 'code', ...timestamps });

    return tokenHash;
  }

  async function saveCode() {
    const code = { id: randomUUID(), email: user.email, codeHash: 'hash', expiresAt: EXPIRY };
    await repository.saveCode(code);

    return code;
  }

  test('prefers the active account of an address', async () => {
    expect(await repository.findAccount(user.email)).toEqual({ user, passwordHash: 'hash' });
  });

  test('finds a deactivated account if the address has no other', async () => {
    const account = await repository.findAccount(deactivatedUser.email);

    expect(account.user).toEqual(deactivatedUser);
  });

  test('lists an invitation until it expires', async () => {
    const { id, orgId, email } = invitation;

    expect(await repository.listInvitations(email, NOW)).toEqual([
      { id, orgId, role: 'driver', organisationName: 'Red River' },
    ]);
    expect(await repository.listInvitations(email, EXPIRY)).toEqual([]);
  });

  test('replaces an accepted invitation with a user who has no password', async () => {
    const { orgId, role, displayName, email, phone } = invitation;

    const { id } = await repository.acceptInvitation(invitation);

    expect(await repository.listInvitations(email, NOW)).toEqual([]);
    expect(await repository.findAccount(email)).toEqual({
      user: { id, orgId, role, displayName, email, phone, active: true },
      passwordHash: null,
    });
  });

  test('creates no second active user for an address', async () => {
    expect(await repository.acceptInvitation(redundantInvitation)).toBeUndefined();
  });

  test('finds a session with its actor until it expires', async () => {
    const tokenHash = await insertSession(user.id);

    expect(await repository.findSession(tokenHash, NOW)).toEqual({
      tokenHash,
      actor: { id: user.id, orgId: user.orgId, role: 'driver' },
      signInMethod: 'code',
      createdAt: NOW,
      expiresAt: EXPIRY,
    });
    expect(await repository.findSession(tokenHash, EXPIRY)).toBeUndefined();
  });

  test('finds no session of a deactivated user', async () => {
    const tokenHash = await insertSession(deactivatedUser.id);

    expect(await repository.findSession(tokenHash, NOW)).toBeUndefined();
  });

  test('extends a session', async () => {
    const tokenHash = await insertSession(user.id);

    await repository.extendSession(tokenHash, LATER_EXPIRY);

    expect(await repository.findSession(tokenHash, EXPIRY)).toBeDefined();
  });

  test('does not delete the code that replaced another', async () => {
    const replacedCode = await saveCode();
    const code = await saveCode();

    expect(await repository.deleteCode(replacedCode)).toBe(false);
    expect(await repository.findCode(user.email, NOW)).toEqual(code);
  });

  test('gives each concurrent increment its own count', async () => {
    const counters = await Promise.all(
      times(4, () => repository.incrementCounter(user.id, NOW, EXPIRY)),
    );

    expect(counters.map((counter) => counter.attemptCount).sort()).toEqual([1, 2, 3, 4]);
  });

  test('keeps the window of the first increment', async () => {
    await repository.incrementCounter(user.id, NOW, EXPIRY);

    const counter = await repository.incrementCounter(user.id, NOW, LATER_EXPIRY);

    expect(counter.expiresAt).toBe(EXPIRY);
  });

  test('restarts an expired counter', async () => {
    await repository.incrementCounter(user.id, NOW, EXPIRY);

    const counter = await repository.incrementCounter(user.id, EXPIRY, LATER_EXPIRY);

    expect(counter).toEqual({ key: user.id, attemptCount: 1, expiresAt: LATER_EXPIRY });
  });

  test('decrements a counter no further than zero', async () => {
    await repository.incrementCounter(user.id, NOW, EXPIRY);
    await repository.decrementCounter(user.id);
    await repository.decrementCounter(user.id);

    const counter = await repository.incrementCounter(user.id, NOW, EXPIRY);

    expect(counter.attemptCount).toBe(1);
  });

  test('rolls back every write of a failed transaction', async () => {
    const code = await saveCode();

    const transaction = repository.runInTransaction(async (transactionRepository) => {
      await transactionRepository.deleteCode(code);
      await transactionRepository.acceptInvitation(invitation);
      throw new Error('abort');
    });

    await expect(transaction).rejects.toThrow('abort');
    expect(await repository.findCode(user.email, NOW)).toEqual(code);
    expect(await repository.findAccount(invitation.email)).toBeUndefined();
  });
});
