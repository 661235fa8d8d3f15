import { randomUUID } from 'node:crypto';

import { buildItem, buildMessageItem } from '@tiedown/dev/builders';
import {
  createTestOrganisation,
  openTestSocket,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { startSmsListener } from '@tiedown/dev/testing/server/smsListener';
import { afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { MESSAGE_JOB } from './messageJob';

let server, sms, admin, dispatcher, driver, otherDriver;

beforeAll(async () => {
  sms = await startSmsListener();
  server = await startTestServer({ environment: { SMS_GATEWAY_URL: sms.url } });

  return () => Promise.all([server.close(), sms.close()]);
});

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
});

afterEach(async () => {
  server.smtp.setAvailable(true);
  await runDelayedJobs();
  sms.resetState();
});

const runDelayedJobs = () => waitForJobs(server, { includeDelayed: true });

async function exhaustRetries() {
  for (let attempt = 0; attempt <= MESSAGE_JOB.retryLimit; attempt += 1) await runDelayedJobs();
}

async function sendMessage(channel, overrides = {}) {
  const id = randomUUID();
  await dispatcher.applyItems([
    buildMessageItem({ id, toUserId: driver.id, channel, ...overrides }),
  ]);
  await waitForJobs(server);

  return id;
}

async function retryMessage(id) {
  await dispatcher.applyItems([buildItem('message', 'update', { id, deliveryStatus: 'queued' })]);
  await waitForJobs(server);
}

/** Sends a push to the driver without a phone number while SMTP is down. */
async function sendFailingPush() {
  server.smtp.setAvailable(false);
  const id = await sendMessage('push', { toUserId: otherDriver.id });
  await exhaustRetries();

  return id;
}

const pullMessage = async () => (await dispatcher.pullChanges()).messages[0];

const acknowledgeMessage = (user, messageId) =>
  user.sendRequest('POST', '/acknowledgements', { messageIds: [messageId], assignments: [] });

describe('email', () => {
  test('is marked as sent', async () => {
    await sendMessage('email');

    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent' });
  });

  test('has its sender as the reply address', async () => {
    await sendMessage('email');

    expect(server.smtp.listMail(driver.email)).toMatchObject([
      { text: expect.stringContaining('Use gate 4'), replyTo: { text: dispatcher.email } },
    ]);
  });

  test('is sent once if the response to its push is lost', async () => {
    const item = buildMessageItem({ toUserId: driver.id, channel: 'email' });
    await dispatcher.applyItems([item]);

    await dispatcher.applyItems([item]);
    await runDelayedJobs();

    expect(server.smtp.listMail(driver.email)).toHaveLength(1);
  });

  test('is sent once SMTP is back', async () => {
    server.smtp.setAvailable(false);
    await sendMessage('email');

    server.smtp.setAvailable(true);
    await runDelayedJobs();

    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent' });
  });

  test('fails after the last retry', async () => {
    server.smtp.setAvailable(false);
    await sendMessage('email');

    await exhaustRetries();

    expect(await pullMessage()).toMatchObject({
      deliveryStatus: 'failed',
      failureReason: 'email_unavailable',
    });
  });
});

describe('SMS', () => {
  test('names the organisation', async () => {
    await sendMessage('sms');

    expect(sms.acceptedQueries).toMatchObject([
      { to: driver.phone, text: 'Red River Auto Transport: Use gate 4' },
    ]);
  });

  test('fails without a phone number', async () => {
    await sendMessage('sms', { toUserId: otherDriver.id });

    expect(await pullMessage()).toMatchObject({ failureReason: 'phone_missing' });
  });

  test('fails at once if the gateway refuses it', async () => {
    sms.setStatus(403);

    await sendMessage('sms');

    expect(await pullMessage()).toMatchObject({ failureReason: 'sms_rejected' });
  });

  test('fails after the last retry if the gateway stays unavailable', async () => {
    sms.setStatus(503);
    await sendMessage('sms');

    await exhaustRetries();

    expect(await pullMessage()).toMatchObject({ failureReason: 'sms_unavailable' });
  });

  test('is sent once however often Retry is pressed', async () => {
    sms.setStatus(403);
    const id = await sendMessage('sms');
    sms.resetState();

    await retryMessage(id);
    await retryMessage(id);

    expect(sms.acceptedQueries).toHaveLength(1);
    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent', failureReason: null });
  });

  test('is unavailable on a server without a gateway', async () => {
    const serverWithoutGateway = await startTestServer();
    onTestFinished(serverWithoutGateway.close);
    const users = await createTestOrganisation(serverWithoutGateway);

    const response = await users.dispatcher.sendRequest('GET', '/messages/channels');

    expect(response.json()).toEqual({ channels: ['push', 'email'] });
  });
});

describe('a push message', () => {
  test('stays queued until the fallback is due', async () => {
    await sendMessage('push');

    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'queued' });
  });

  test('has no fallback once it is acknowledged', async () => {
    await acknowledgeMessage(driver, await sendMessage('push'));

    await runDelayedJobs();

    expect(sms.acceptedQueries).toEqual([]);
    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent', fallbackChannel: null });
  });

  test('cannot be acknowledged by another user', async () => {
    await acknowledgeMessage(admin, await sendMessage('push'));

    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'queued' });
  });

  test('falls back to one SMS and no email', async () => {
    await sendMessage('push');

    await exhaustRetries();

    expect(sms.acceptedQueries).toHaveLength(1);
    expect(server.smtp.listMail(driver.email)).toEqual([]);
    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent', fallbackChannel: 'sms' });
  });

  test('falls back to email without a phone number', async () => {
    await sendMessage('push', { toUserId: otherDriver.id });

    await runDelayedJobs();

    expect(server.smtp.listMail(otherDriver.email)).toHaveLength(1);
  });

  test('falls back to email while the gateway is down', async () => {
    sms.setStatus(503);
    await sendMessage('push');

    await runDelayedJobs();

    expect(await pullMessage()).toMatchObject({ fallbackChannel: 'email' });
  });

  test('does not fall back to a driver who was deactivated meanwhile', async () => {
    await sendMessage('push');
    await admin.sendRequest('PATCH', `/users/${driver.id}`, { active: false });

    await runDelayedJobs();

    expect(await pullMessage()).toMatchObject({ failureReason: 'recipient_deactivated' });
  });

  test('gets a new frame on Retry', async () => {
    const id = await sendFailingPush();
    const { frames } = await openTestSocket(server, otherDriver.token);

    await retryMessage(id);

    await expect
      .poll(() => frames.filter((frame) => frame.topic === 'push'), { timeout: 10_000 })
      .toMatchObject([{ message: { messageId: id } }]);
  });

  test('that failed is sent once the phone acknowledges it', async () => {
    await acknowledgeMessage(otherDriver, await sendFailingPush());

    expect(await pullMessage()).toMatchObject({ deliveryStatus: 'sent', failureReason: null });
  });
});
