import { randomUUID } from 'node:crypto';

import { buildMessageItem } from '@tiedown/dev/builders';
import {
  dropRequest,
  loseResponse,
  startAssignedDriver,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { insertReadMessages } from '@tiedown/dev/testing/server/insertReadMessages';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { MAX_SYNCED_MESSAGE_COUNT } from '@tiedown/domain';
import { expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

const sendPush = (dispatcher, driver) =>
  dispatcher.applyItems([buildMessageItem({ id: randomUUID(), toUserId: driver.id })]);

test('the cycle that pulls an assignment acknowledges it, with no screen and no frame', async () => {
  const { pullServerMove } = await startAssignedDriver(server);

  expect((await pullServerMove()).assignmentAcknowledgedAt).not.toBeNull();
});

test('an assignment whose pull response was lost is not acknowledged', async () => {
  const { phone, dispatcher, driver } = await startAssignedDriver(server);
  const move = await createTestMove(dispatcher, { driverId: driver.id });
  phone.interceptRequests('/sync/pull', loseResponse);

  await phone.syncNow();

  expect((await dispatcher.pullMove(move.id)).assignmentAcknowledgedAt).toBeNull();
});

test('a lost acknowledgement is repeated after a restart', async () => {
  const { phone, dispatcher, driver } = await startAssignedDriver(server);
  await sendPush(dispatcher, driver);
  phone.interceptRequests('/acknowledgements', dropRequest);
  await phone.syncNow();

  phone.clearInterceptors();
  await phone.killAndRelaunch();

  expect((await dispatcher.pullChanges()).messages).toMatchObject([{ deliveryStatus: 'sent' }]);
});

test('a cycle with nothing new sends no acknowledgement', async () => {
  const { phone } = await startAssignedDriver(server);

  await phone.syncNow();

  expect(phone.countRequests('/acknowledgements')).toBe(1);
});

test('a full pull returns only the latest messages', async () => {
  const { dispatcher, driver } = await createTestOrganisation(server);
  await insertReadMessages(server.database, dispatcher, driver, 1_000);
  await insertReadMessages(server.database, dispatcher, driver, MAX_SYNCED_MESSAGE_COUNT - 1);
  await sendPush(dispatcher, driver);

  const phone = await startTestPhone(server, dispatcher);

  expect(phone.countRequests('/sync/pull')).toBe(10);
  expect(phone.getState().messages.at(-1).body).toBe('Use gate 4');
});

test('a phone at the message limit drops its oldest read message for a new one', async () => {
  const { dispatcher, driver } = await createTestOrganisation(server);
  await insertReadMessages(server.database, dispatcher, driver, MAX_SYNCED_MESSAGE_COUNT);
  const phone = await startTestPhone(server, driver);

  await sendPush(dispatcher, driver);
  await phone.syncNow();

  expect(phone.getState().messages).toHaveLength(MAX_SYNCED_MESSAGE_COUNT);
  expect(phone.getState().messages.at(-1).body).toBe('Use gate 4');
});
