import { randomUUID } from 'node:crypto';

import { createTestOrganisation, createTestUser } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { DEFAULT_ORGANISATION_SETTINGS } from '@tiedown/domain';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { hashSecret } from './secrets';

const PASSWORD = 'camión azul 7';
const passwordHash = await hashSecret(PASSWORD);

describe.each(SERVER_IMPLEMENTATIONS)('on $name', ({ startServer }) => {
  let server, client, user;

  async function createUser(overrides = {}) {
    const orgId = randomUUID();
    const createdAt = new Date().toISOString();
    const profile = { displayName: 'Luis Ortega', email: createUniqueEmail(), phone: null };
    const fields = { ...profile, id: randomUUID(), orgId, role: 'driver', active: true };

    await server.insertOrganisation(
      { ...DEFAULT_ORGANISATION_SETTINGS, id: orgId, name: 'Red River', createdAt },
      [{ ...fields, passwordHash, ...overrides }],
    );

    return fields;
  }

  const verifyCode = (code) => client.sendPost('/auth/code/verify', { email: user.email, code });
  const sendCodeRequest = (email) => client.sendPost('/auth/code/request', { email });
  const sendPull = (token) =>
    createTestUser(server.app, user, token).sendRequest('GET', '/sync/pull');

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    server.clock.resetTime();
    client = createAnonymousClient(server);
    user = await createUser();
  });

  describe('password sign-in', () => {
    test('returns the user and a working token', async () => {
      const body = (await client.signInWithPassword(user.email, PASSWORD)).json();

      expect(body.user).toEqual(user);
      expect(getOutcome(await sendPull(body.token))).toBe('200');
    });

    test('ignores the case of the email and the spaces around it', async () => {
      const response = await client.signInWithPassword(` ${user.email.toUpperCase()} `, PASSWORD);

      expect(getOutcome(response)).toBe('200');
    });

    test('accepts a password whose accents are composed differently', async () => {
      const response = await client.signInWithPassword(user.email, PASSWORD.normalize('NFD'));

      expect(getOutcome(response)).toBe('200');
    });

    test('answers alike for an unknown, active, deactivated or passwordless address', async () => {
      const users = [
        user,
        await createUser({ active: false }),
        await createUser({ passwordHash: null }),
      ];
      const expected = await client.signInWithPassword(createUniqueEmail(), 'wrong');

      const responses = await Promise.all(
        users.map(({ email }) => client.signInWithPassword(email, 'wrong')),
      );

      expect(getOutcome(expected)).toBe('401 invalid_credentials');
      expect(responses.map(({ body }) => body)).toEqual(times(3, () => expected.body));
    });

    test('answers no_org to the right password of a deactivated user', async () => {
      const { email } = await createUser({ active: false });

      expect(getOutcome(await client.signInWithPassword(email, PASSWORD))).toBe('403 no_org');
    });

    test('checks only ten concurrent guesses at one address, from any clients', async () => {
      const guesses = times(12, () =>
        createAnonymousClient(server).signInWithPassword(user.email, 'wrong'),
      );

      expect(await countOutcomes(guesses)).toEqual({
        '401 invalid_credentials': 10,
        '429 rate_limited': 2,
      });
    });

    test('accepts the password again after the time in Retry-After', async () => {
      await Promise.all(times(10, () => client.signInWithPassword(user.email, 'wrong')));
      const { headers } = await client.signInWithPassword(user.email, PASSWORD);

      server.clock.advanceTime(milliseconds({ seconds: Number(headers['retry-after']) }));

      expect(getOutcome(await client.signInWithPassword(user.email, PASSWORD))).toBe('200');
    });

    test('does not count a successful sign-in as a failure', async () => {
      await Promise.all(times(10, () => client.signInWithPassword(user.email, PASSWORD)));

      expect(getOutcome(await client.signInWithPassword(user.email, PASSWORD))).toBe('200');
    });

    test('checks only fifty guesses of one client, at any addresses', async () => {
      const guesses = times(51, () => client.signInWithPassword(createUniqueEmail(), 'wrong'));

      expect(await countOutcomes(guesses)).toEqual({
        '401 invalid_credentials': 50,
        '429 rate_limited': 1,
      });
    });
  });

  describe('one-time code', () => {
    test('signs in an existing user', async () => {
      const response = await client.signInWithCode(user.email);

      expect(response.json()).toMatchObject({ user, joinedOrganisationName: null });
    });

    test('answers no_org to a verified address without an invitation', async () => {
      expect(getOutcome(await client.signInWithCode(createUniqueEmail()))).toBe('403 no_org');
    });

    test('is refused if it is wrong', async () => {
      const code = await client.requestCode(user.email);

      expect(getOutcome(await verifyCode(buildWrongCode(code)))).toBe('401 invalid_code');
    });

    test('is refused for another address', async () => {
      const code = await client.requestCode(createUniqueEmail());

      expect(getOutcome(await verifyCode(code))).toBe('401 invalid_code');
    });

    test.each([
      [9, '200'],
      [10, '401 invalid_code'],
    ])('after %i minutes gets %s', async (minutes, expectedOutcome) => {
      const code = await client.requestCode(user.email);

      server.clock.advanceTime(milliseconds({ minutes }));

      expect(getOutcome(await verifyCode(code))).toBe(expectedOutcome);
    });

    test('is refused once used', async () => {
      const code = await client.requestCode(user.email);
      await verifyCode(code);

      expect(getOutcome(await verifyCode(code))).toBe('401 invalid_code');
    });

    test('signs in only one of several concurrent requests', async () => {
      const code = await client.requestCode(user.email);

      expect(await countOutcomes(times(5, () => verifyCode(code)))).toEqual({
        '200': 1,
        '401 invalid_code': 4,
      });
    });

    test.each([
      [4, '200'],
      [5, '401 code_locked'],
    ])('after %i wrong attempts gets %s', async (attemptCount, expectedOutcome) => {
      const code = await client.requestCode(user.email);
      await Promise.all(times(attemptCount, () => verifyCode(buildWrongCode(code))));

      expect(getOutcome(await verifyCode(code))).toBe(expectedOutcome);
    });

    test('is compared with only five of many concurrent guesses', async () => {
      const code = await client.requestCode(user.email);

      expect(await countOutcomes(times(12, () => verifyCode(buildWrongCode(code))))).toEqual({
        '401 invalid_code': 5,
        '401 code_locked': 7,
      });
    });

    test.each([
      [23, '429 rate_limited'],
      [24, '200'],
    ])('that is new %i hours after fifteen failures gets %s', async (hours, expectedOutcome) => {
      const code = await client.requestCode(user.email);
      await Promise.all(times(15, () => verifyCode(buildWrongCode(code))));

      server.clock.advanceTime(milliseconds({ hours }));

      expect(getOutcome(await client.signInWithCode(user.email))).toBe(expectedOutcome);
    });

    test('is sent to an address five times an hour', async () => {
      const outcomes = await countOutcomes(times(7, () => sendCodeRequest(user.email)));

      expect(outcomes).toEqual({ '204': 5, '429 rate_limited': 2 });
      expect(server.smtp.listMail(user.email)).toHaveLength(5);
    });

    test('reports an SMTP outage, which uses up none of the requests', async () => {
      onTestFinished(() => server.smtp.setAvailable(true));
      server.smtp.setAvailable(false);
      const outcomes = await countOutcomes(times(5, () => sendCodeRequest(user.email)));

      server.smtp.setAvailable(true);

      expect(outcomes).toEqual({ '503 mail_unavailable': 5 });
      expect(getOutcome(await client.signInWithCode(user.email))).toBe('200');
    });
  });

  describe('session', () => {
    test.each([undefined, 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
      'is refused for the authorization header %s',
      async (authorization) => {
        const headers = authorization ? { authorization } : {};

        const response = await server.app.inject({ url: '/sync/pull', headers });

        expect(getOutcome(response)).toBe('401 unauthorized');
      },
    );

    test('expires after 90 days without use', async () => {
      const { driver } = await createTestOrganisation(server);

      server.clock.advanceTime(milliseconds({ days: 91 }));

      expect(getOutcome(await sendPull(driver.token))).toBe('401 unauthorized');
    });

    test('lasts while it is used', async () => {
      const { driver } = await createTestOrganisation(server);

      server.clock.advanceTime(milliseconds({ days: 60 }));
      await sendPull(driver.token);
      server.clock.advanceTime(milliseconds({ days: 60 }));

      expect(getOutcome(await sendPull(driver.token))).toBe('200');
    });

    test("ends at sign-out, and the user's other session does not", async () => {
      const { driver } = await createTestOrganisation(server);
      const otherSession = (await client.signInWithCode(driver.email)).json();

      await driver.sendRequest('POST', '/auth/logout');

      expect(getOutcome(await sendPull(driver.token))).toBe('401 unauthorized');
      expect(getOutcome(await sendPull(otherSession.token))).toBe('200');
    });
  });
});
