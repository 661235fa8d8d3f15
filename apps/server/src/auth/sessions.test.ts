import { createTestOrganisation, createTestUser } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { milliseconds } from 'date-fns/milliseconds';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe.each(SERVER_IMPLEMENTATIONS)('a session on $name', ({ startServer }) => {
  let server, driver;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    server.clock.resetTime();
    ({ driver } = await createTestOrganisation(server));
  });

  const sendPull = (token) =>
    createTestUser(server.app, driver, token).sendRequest('GET', '/sync/pull');

  test.each([undefined, 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
    'is refused for the authorization header %s',
    async (authorization) => {
      const headers = authorization ? { authorization } : {};

      const response = await server.app.inject({ url: '/sync/pull', headers });

      expect(getOutcome(response)).toBe('401 unauthorized');
    },
  );

  test('expires after 90 days without use', async () => {
    server.clock.advanceTime(milliseconds({ days: 91 }));

    expect(getOutcome(await sendPull(driver.token))).toBe('401 unauthorized');
  });

  test('lasts while it is used', async () => {
    server.clock.advanceTime(milliseconds({ days: 60 }));
    await sendPull(driver.token);
    server.clock.advanceTime(milliseconds({ days: 60 }));

    expect(getOutcome(await sendPull(driver.token))).toBe('200');
  });

  test('ends at sign-out', async () => {
    await driver.sendRequest('POST', '/auth/logout');

    expect(getOutcome(await sendPull(driver.token))).toBe('401 unauthorized');
  });

  test("outlasts the sign-out of the user's other session", async () => {
    const otherSession = (await createAnonymousClient(server).signInWithCode(driver.email)).json();

    await driver.sendRequest('POST', '/auth/logout');

    expect(getOutcome(await sendPull(otherSession.token))).toBe('200');
  });
});
