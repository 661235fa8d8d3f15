import { buildOrganisation, buildUser } from '@tiedown/dev/builders';
import { createTestUser } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { hashSecret } from './secrets';

const PASSWORD = 'camión azul 7';
const passwordHash = await hashSecret(PASSWORD);

describe.each(SERVER_IMPLEMENTATIONS)('password sign-in on $name', ({ startServer }) => {
  let server, client, user;

  async function createUser(overrides = {}) {
    const organisation = buildOrganisation();
    const fields = buildUser(organisation.id, 'driver', 'Luis Ortega');
    await server.insertOrganisation(organisation, [{ ...fields, passwordHash, ...overrides }]);

    return fields;
  }

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    server.clock.resetTime();
    client = createAnonymousClient(server);
    user = await createUser();
  });

  test('returns the user', async () => {
    const response = await client.signInWithPassword(user.email, PASSWORD);

    expect(response.json().user).toEqual(user);
  });

  test('returns a valid token', async () => {
    const { token } = (await client.signInWithPassword(user.email, PASSWORD)).json();
    const { sendRequest } = createTestUser(server.app, user, token);

    expect(getOutcome(await sendRequest('GET', '/sync/pull'))).toBe('200');
  });

  test('ignores the case of the email and the spaces around it', async () => {
    const response = await client.signInWithPassword(` ${user.email.toUpperCase()} `, PASSWORD);

    expect(getOutcome(response)).toBe('200');
  });

  test('accepts a password whose accents are composed differently', async () => {
    const response = await client.signInWithPassword(user.email, PASSWORD.normalize('NFD'));

    expect(getOutcome(response)).toBe('200');
  });

  test('gives the same response for an unknown, active, deactivated or passwordless address', async () => {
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

  test('answers no_org to the correct password of a deactivated user', async () => {
    const { email } = await createUser({ active: false });

    expect(getOutcome(await client.signInWithPassword(email, PASSWORD))).toBe('403 no_org');
  });

  test('checks only ten concurrent attempts at one address, from any clients', async () => {
    const attempts = times(12, () =>
      createAnonymousClient(server).signInWithPassword(user.email, 'wrong'),
    );

    expect(await countOutcomes(attempts)).toEqual({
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

  test('checks only fifty attempts of one client, at any addresses', async () => {
    const attempts = times(51, () => client.signInWithPassword(createUniqueEmail(), 'wrong'));

    expect(await countOutcomes(attempts)).toEqual({
      '401 invalid_credentials': 50,
      '429 rate_limited': 1,
    });
  });
});
