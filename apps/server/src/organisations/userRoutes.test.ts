import { buildCancelItem } from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  openTestSocket,
  startTestServer,
} from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { updateUser } from './updateUser';

let server, client, admin, dispatcher, driver, otherDriver;

beforeAll(async () => {
  server = await startTestServer();
  client = createAnonymousClient(server);
  return server.close;
});

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
});

const patchUser = (user, change) => admin.sendRequest('PATCH', `/users/${user.id}`, change);
const readDetail = async (user) => (await admin.sendRequest('GET', `/users/${user.id}`)).json();

describe("a user's detail", () => {
  test('lists only the open moves that the user drives', async () => {
    const { id, reference, customerName } = await createTestMove(admin, { driverId: driver.id });
    const cancelledMove = await createTestMove(admin, { driverId: driver.id });
    await admin.applyItems([buildCancelItem(cancelledMove.id)]);
    await createTestMove(admin, { driverId: otherDriver.id });

    const { openMoves } = await readDetail(driver);

    expect(openMoves).toEqual([{ id, reference, customerName, status: 'assigned' }]);
  });

  test('has a last sync time once the user has pulled', async () => {
    await driver.pullChanges();

    expect((await readDetail(driver)).lastSyncAt).toEqual(expect.any(String));
    expect((await readDetail(otherDriver)).lastSyncAt).toBeNull();
  });
});

describe('changing a user', () => {
  test('keeps the fields that the request omits', async () => {
    const user = (await patchUser(driver, { role: 'dispatcher' })).json();

    expect(user).toMatchObject({ role: 'dispatcher', phone: driver.phone, active: true });
  });

  test("reaches a dispatcher's next pull", async () => {
    const { cursor } = await dispatcher.pullChanges();

    const user = (await patchUser(driver, { phone: '+1 404 555 0100' })).json();

    expect((await dispatcher.pullChanges(cursor)).users).toContainEqual(user);
  });

  test("to another role replaces what the user's phone holds", async () => {
    await createTestMove(admin, { driverId: driver.id });
    const { cursor } = await dispatcher.pullChanges();

    await patchUser(dispatcher, { role: 'driver' });

    expect(await dispatcher.pullChanges(cursor)).toMatchObject({
      resetReason: 'role_changed',
      visibleMoveIds: [],
    });
  });

  test('from dispatcher to driver reaches the drivers who held that dispatcher', async () => {
    const { cursor } = await driver.pullChanges();

    await patchUser(dispatcher, { role: 'driver' });

    const { users } = await driver.pullChanges(cursor);
    expect(users).toContainEqual(expect.objectContaining({ id: dispatcher.id, role: 'driver' }));
  });

  test('is forbidden to a dispatcher', async () => {
    const outcomes = await countOutcomes([
      dispatcher.sendRequest('GET', `/users/${driver.id}`),
      dispatcher.sendRequest('PATCH', `/users/${dispatcher.id}`, { role: 'admin' }),
    ]);

    expect(outcomes).toEqual({ '403 forbidden': 2 });
  });

  test('is impossible from another organisation', async () => {
    const { admin: otherAdmin } = await createTestOrganisation(server);

    const outcomes = await countOutcomes([
      otherAdmin.sendRequest('GET', `/users/${driver.id}`),
      otherAdmin.sendRequest('PATCH', `/users/${driver.id}`, { active: false }),
    ]);

    expect(outcomes).toEqual({ '404 not_found': 2 });
  });
});

describe('deactivation', () => {
  test('answers the next sync with 401', async () => {
    await patchUser(driver, { active: false });

    expect(getOutcome(await driver.sendRequest('GET', '/sync/pull'))).toBe('401 unauthorized');
  });

  test("closes the user's socket", async () => {
    const { closeCode } = await openTestSocket(server, driver.token);

    await patchUser(driver, { active: false });

    expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});

describe('reactivation', () => {
  const inviteDriver = (inviter) =>
    inviter.sendRequest('POST', '/invitations', {
      email: driver.email,
      role: 'driver',
      displayName: driver.displayName,
    });

  beforeEach(async () => {
    await patchUser(driver, { active: false });
  });

  test('lets the same user sign in again', async () => {
    await patchUser(driver, { active: true });

    expect((await client.signInWithCode(driver.email)).json().user.id).toBe(driver.id);
  });

  test('does not restore an old token', async () => {
    await patchUser(driver, { active: true });

    expect(getOutcome(await driver.sendRequest('GET', '/sync/pull'))).toBe('401 unauthorized');
  });

  test('removes an invitation that would undo the next deactivation', async () => {
    await inviteDriver(admin);

    await patchUser(driver, { active: true });
    await patchUser(driver, { active: false });

    expect(getOutcome(await client.signInWithCode(driver.email))).toBe('403 no_org');
  });

  test('is refused once the address has joined another organisation', async () => {
    await inviteDriver((await createTestOrganisation(server)).admin);
    await client.signInWithCode(driver.email);

    expect(getOutcome(await patchUser(driver, { active: true }))).toBe('409 email_in_use');
  });
});

describe.each([{ active: false }, { role: 'dispatcher' }])('the change %j', (change) => {
  test('is refused for the last administrator', async () => {
    expect(getOutcome(await patchUser(admin, change))).toBe('409 last_administrator');
  });

  test('applies to only one of the last two administrators, even concurrently', async () => {
    await patchUser(dispatcher, { role: 'admin' });

    const results = await Promise.allSettled(
      [admin, dispatcher].map((user) => updateUser(server, user, change)),
    );

    const errors = results.flatMap((result) => result.reason ?? []);
    expect(errors).toMatchObject([{ code: 'last_administrator' }]);
  });
});
