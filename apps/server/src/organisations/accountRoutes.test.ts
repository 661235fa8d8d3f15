import {
  createTestOrganisation,
  createTestUser,
  openTestSocket,
  startTestServer,
} from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

const OLD_PASSWORD = 'blue flatbed';
const NEW_PASSWORD = 'green trailer';

let server, client, driver;

beforeAll(async () => {
  server = await startTestServer();
  client = createAnonymousClient(server);
  return server.close;
});

beforeEach(async () => {
  server.clock.resetTime();
  ({ driver } = await createTestOrganisation(server));
});

function changePassword(user, currentPassword, newPassword = NEW_PASSWORD) {
  return user.sendRequest('PUT', '/account/password', { currentPassword, newPassword });
}

async function signInWithCode() {
  const { user, token } = (await client.signInWithCode(driver.email)).json();

  return createTestUser(server.app, user, token);
}

test('a user changes their own name and phone', async () => {
  const profile = { displayName: 'Luis A. Ortega', phone: null };

  await driver.sendRequest('PATCH', '/account', profile);

  expect((await driver.pullChanges()).users).toContainEqual(expect.objectContaining(profile));
});

test('a user cannot change their own role or email', async () => {
  const response = await driver.sendRequest('PATCH', '/account', {
    role: 'admin',
    email: 'other@example.com',
  });

  expect(response.json()).toMatchObject({ role: 'driver', email: driver.email });
});

test('a first password needs no current one', async () => {
  const response = await driver.sendRequest('GET', '/account/password');

  expect(response.json()).toEqual({ isCurrentPasswordRequired: false });
});

describe('changing a password', () => {
  beforeEach(async () => {
    await changePassword(driver, undefined, OLD_PASSWORD);
  });

  test('replaces the old one', async () => {
    await changePassword(driver, OLD_PASSWORD);

    expect((await client.signInWithPassword(driver.email, OLD_PASSWORD)).statusCode).toBe(401);
    expect((await client.signInWithPassword(driver.email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  test.each([undefined, 'wrong'])('is refused with the current password %s', async (password) => {
    expect(getOutcome(await changePassword(driver, password))).toBe('403 wrong_password');
  });

  test('limits the attempts at the current password', async () => {
    expect(await countOutcomes(times(11, () => changePassword(driver, 'wrong')))).toEqual({
      '403 wrong_password': 10,
      '429 rate_limited': 1,
    });
  });

  test.each([
    [29, '204'],
    [30, '403 wrong_password'],
  ])('without the current one, %i minutes after a code, gets %s', async (minutes, expected) => {
    const codeSession = await signInWithCode();

    server.clock.advanceTime(milliseconds({ minutes }));

    expect(getOutcome(await changePassword(codeSession))).toBe(expected);
  });

  test('revokes only the other sessions', async () => {
    const otherSession = await signInWithCode();

    await changePassword(driver, OLD_PASSWORD);

    expect((await otherSession.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
    expect((await driver.sendRequest('GET', '/sync/pull')).statusCode).toBe(200);
  });

  test('closes the socket of another session', async () => {
    const { closeCode } = await openTestSocket(server, (await signInWithCode()).token);

    await changePassword(driver, OLD_PASSWORD);

    expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
