import { createTestUser, startTestServer } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { DEFAULT_ORGANISATION_SETTINGS } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeAll, expect, test } from 'vitest';

const DETAILS = { name: 'Red River', displayName: 'Alex Morgan', password: 'blue flatbed' };

const unusedAllowedEmails = times(10, () => createUniqueEmail());
let server, client;

beforeAll(async () => {
  server = await startTestServer({
    environment: { SIGNUP_ALLOWED_EMAILS: unusedAllowedEmails.join() },
  });
  client = createAnonymousClient(server);
  return server.close;
});

async function buildRequest(email = unusedAllowedEmails.pop()) {
  return { ...DETAILS, email, code: await client.requestCode(email) };
}

const sendRequest = (request) => client.sendPost('/organisations', request);

test('signs in the administrator of a new organisation with the default settings', async () => {
  const { user, token } = (await sendRequest(await buildRequest())).json();

  expect(await createTestUser(server.app, user, token).pullChanges()).toMatchObject({
    organisation: { ...DEFAULT_ORGANISATION_SETTINGS, name: 'Red River' },
    users: [{ displayName: 'Alex Morgan', role: 'admin' }],
  });
});

test('refuses a verified address that is not allowed', async () => {
  const response = await sendRequest(await buildRequest(createUniqueEmail()));

  expect(getOutcome(response)).toBe('403 signup_not_allowed');
});

test('does not reveal to an unverified address whether it is allowed', async () => {
  const requests = [unusedAllowedEmails.pop(), createUniqueEmail()].map((email) =>
    sendRequest({ ...DETAILS, email, code: '000000' }),
  );

  expect(await countOutcomes(requests)).toEqual({ '401 invalid_code': 2 });
});

test('refuses an address that is already active', async () => {
  const request = await buildRequest();
  await sendRequest(request);

  const response = await sendRequest(await buildRequest(request.email));

  expect(getOutcome(response)).toBe('409 email_in_use');
});

test('names a weak password as the invalid field', async () => {
  const response = await sendRequest({ ...(await buildRequest()), password: 'password123' });

  expect(response.json().message).toMatch(/^body\.password: /);
});

test('creates one organisation from concurrent requests', async () => {
  const request = await buildRequest();

  expect(await countOutcomes(times(3, () => sendRequest(request)))).toEqual({
    '200': 1,
    '401 invalid_code': 2,
  });
});
