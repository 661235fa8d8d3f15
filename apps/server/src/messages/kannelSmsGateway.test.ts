import { inspect } from 'node:util';

import { startSmsListener } from '@tiedown/dev/testing/server/smsListener';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { createKannelSmsGateway } from './kannelSmsGateway';

const PASSWORD = 'hunter2-secret';

let listener;

beforeAll(async () => {
  listener = await startSmsListener();
  return listener.close;
});

beforeEach(() => listener.resetState());

function sendSms(text, baseUrl = listener.url) {
  const gateway = createKannelSmsGateway(`${baseUrl}?username=tiedown&password=${PASSWORD}`);

  return gateway.sendSms({ to: '+12145550142', text });
}

test('text that looks like query parameters stays text', async () => {
  await sendSms('Gate 4&to=+15550000000#');

  expect(listener.acceptedQueries).toMatchObject([
    { password: PASSWORD, to: '+12145550142', text: 'Gate 4&to=+15550000000#' },
  ]);
});

test.each([
  ['Gate 4', undefined],
  ['Portón 4', '2'],
])('"%s" is sent with coding %s', async (text, expectedCoding) => {
  await sendSms(text);

  expect(listener.acceptedQueries[0].coding).toBe(expectedCoding);
});

test('the error for a response that quotes the URL omits the password', async () => {
  listener.setStatus(403);

  const error = await sendSms('Hi').catch((cause) => cause);

  expect(error.reason).toBe('sms_rejected');
  expect(inspect(error)).not.toContain(PASSWORD);
});

test('the error for a URL that fetch refuses and quotes omits the password', async () => {
  const urlWithUserInfo = listener.url.replace('//', '//tiedown:pass@');

  const error = await sendSms('Hi', urlWithUserInfo).catch((cause) => cause);

  expect(error.reason).toBe('sms_unavailable');
  expect(inspect(error)).not.toContain(PASSWORD);
});
