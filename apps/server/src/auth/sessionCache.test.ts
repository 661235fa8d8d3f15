import { createTestOrganisation } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPostgresAuthRepository } from './postgresAuthRepository';
import { createSessionCache } from './sessionCache';

const server = setUpServerWithoutJobs();
let admin, driver;

beforeEach(async () => {
  ({ admin, driver } = await createTestOrganisation(server));
});

async function getLocationsStatus() {
  const report = { trackingMode: 'background', pings: [] };

  return (await driver.sendRequest('POST', '/locations', report)).statusCode;
}

const changeDriver = (change) => admin.sendRequest('PATCH', `/users/${driver.id}`, change);

/** Returns a cache that receives only the events which the test emits. */
function createIsolatedCache() {
  const authRepository = createPostgresAuthRepository(server.database);
  const findSession = vi.spyOn(authRepository, 'findSession');
  const changeNotifier = { subscribe: vi.fn() };
  const findCachedSession = createSessionCache({ ...server, authRepository, changeNotifier });

  return { findCachedSession, findSession, emitEvent: changeNotifier.subscribe.mock.lastCall[0] };
}

test.each([
  ['signs out', 401, () => driver.sendRequest('POST', '/auth/logout')],
  ['is deactivated', 401, () => changeDriver({ active: false })],
  ['becomes a dispatcher', 403, () => changeDriver({ role: 'dispatcher' })],
])('refuses the pings of a cached driver who %s', async (_, statusCode, changeAccess) => {
  expect(await getLocationsStatus()).toBe(200);

  await changeAccess();

  await expect.poll(getLocationsStatus).toBe(statusCode);
});

test('does not accept a cached session for a pull', async () => {
  await getLocationsStatus();

  await server.database.deleteFrom('sessions').where('userId', '=', driver.id).execute();

  expect((await driver.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
});

test('looks a valid session up once', async () => {
  const { findCachedSession, findSession } = createIsolatedCache();

  await findCachedSession(driver.token);
  await findCachedSession(driver.token);

  expect(findSession).toHaveBeenCalledOnce();
});

test('forgets its sessions after the notifier may have missed a revocation', async () => {
  const { findCachedSession, findSession, emitEvent } = createIsolatedCache();
  await findCachedSession(driver.token);

  emitEvent({ type: 'reconnected' });
  await findCachedSession(driver.token);

  expect(findSession).toHaveBeenCalledTimes(2);
});

test('does not keep a session whose access changed during its lookup', async () => {
  const { findCachedSession, findSession, emitEvent } = createIsolatedCache();

  const lookup = findCachedSession(driver.token);
  emitEvent({ type: 'access_changed', userId: driver.id });
  await lookup;
  await findCachedSession(driver.token);

  expect(findSession).toHaveBeenCalledTimes(2);
});
