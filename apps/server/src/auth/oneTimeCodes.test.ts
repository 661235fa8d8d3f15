import { createTestOrganisation } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { userSchema } from '@tiedown/domain';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe.each(SERVER_IMPLEMENTATIONS)('a one-time code on $name', ({ startServer }) => {
  let server, client, driver;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    server.clock.resetTime();
    client = createAnonymousClient(server);
    ({ driver } = await createTestOrganisation(server));
  });

  const verifyCode = (code) => client.sendPost('/auth/code/verify', { email: driver.email, code });
  const sendCodeRequest = (email) => client.sendPost('/auth/code/request', { email });

  test('signs in an existing user', async () => {
    const response = await client.signInWithCode(driver.email);

    expect(response.json()).toMatchObject({
      user: userSchema.parse(driver),
      joinedOrganisationName: null,
    });
  });

  test('answers no_org to a verified address without an invitation', async () => {
    expect(getOutcome(await client.signInWithCode(createUniqueEmail()))).toBe('403 no_org');
  });

  test('is refused if it is wrong', async () => {
    const code = await client.requestCode(driver.email);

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
    const code = await client.requestCode(driver.email);

    server.clock.advanceTime(milliseconds({ minutes }));

    expect(getOutcome(await verifyCode(code))).toBe(expectedOutcome);
  });

  test('is refused once used', async () => {
    const code = await client.requestCode(driver.email);
    await verifyCode(code);

    expect(getOutcome(await verifyCode(code))).toBe('401 invalid_code');
  });

  test('signs in only one of several concurrent requests', async () => {
    const code = await client.requestCode(driver.email);

    expect(await countOutcomes(times(5, () => verifyCode(code)))).toEqual({
      '200': 1,
      '401 invalid_code': 4,
    });
  });

  test.each([
    [4, '200'],
    [5, '401 code_locked'],
  ])('after %i wrong attempts gets %s', async (attemptCount, expectedOutcome) => {
    const code = await client.requestCode(driver.email);
    await Promise.all(times(attemptCount, () => verifyCode(buildWrongCode(code))));

    expect(getOutcome(await verifyCode(code))).toBe(expectedOutcome);
  });

  test('is compared with only five of many concurrent attempts', async () => {
    const code = await client.requestCode(driver.email);

    expect(await countOutcomes(times(12, () => verifyCode(buildWrongCode(code))))).toEqual({
      '401 invalid_code': 5,
      '401 code_locked': 7,
    });
  });

  test.each([
    [23, '429 rate_limited'],
    [24, '200'],
  ])('that is new %i hours after fifteen failures gets %s', async (hours, expectedOutcome) => {
    const code = await client.requestCode(driver.email);
    await Promise.all(times(15, () => verifyCode(buildWrongCode(code))));

    server.clock.advanceTime(milliseconds({ hours }));

    expect(getOutcome(await client.signInWithCode(driver.email))).toBe(expectedOutcome);
  });

  test('is sent to an address five times an hour', async () => {
    const outcomes = await countOutcomes(times(7, () => sendCodeRequest(driver.email)));

    expect(outcomes).toEqual({ '204': 5, '429 rate_limited': 2 });
    expect(server.smtp.listMail(driver.email)).toHaveLength(5);
  });

  async function requestCodesDuringOutage() {
    server.smtp.setAvailable(false);
    const requests = times(5, () => sendCodeRequest(driver.email));

    return countOutcomes(requests).finally(() => server.smtp.setAvailable(true));
  }

  test('answers mail_unavailable during an SMTP outage', async () => {
    expect(await requestCodesDuringOutage()).toEqual({ '503 mail_unavailable': 5 });
  });

  test('does not count a request during an SMTP outage against the limit', async () => {
    await requestCodesDuringOutage();

    expect(getOutcome(await client.signInWithCode(driver.email))).toBe('200');
  });
});
