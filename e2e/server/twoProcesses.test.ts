import { randomUUID } from 'node:crypto';

import {
  buildCheckInItem,
  buildDraftItem,
  buildMessageItem,
  buildMoveItem,
  buildPing,
} from '@tiedown/dev/builders';
import { createTestImage, openTestSocket } from '@tiedown/dev/testing/server';
import { createTestDeployment } from '@tiedown/dev/testing/server/testDeployment';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';
import { PASSWORD_FAILURE_LIMIT } from '@tiedown/server/src/auth/passwordSignIn';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, expect, test } from 'vitest';

let deployment, servers, dispatcher, driver, moveId;

beforeAll(async () => {
  deployment = await createTestDeployment('template0');
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);

  return deployment.close;
});

beforeEach(async () => {
  ({ dispatcher, driver, moveId } = await deployment.createAssignedMove(servers[0]));
});

/** Sends `requestCount` concurrent requests as `user`, to each server in turn. */
function sendToBothServers(user, requestCount, sendRequest) {
  return Promise.all(
    times(requestCount, (index) => sendRequest(servers[index % 2].connectUser(user))),
  );
}

test('both start at once on an empty database', async () => {
  const responses = await sendToBothServers(driver, 2, ({ api }) => api.get('/health'));

  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test('a push to one reaches a socket on the other', async () => {
  const { frames } = await openTestSocket(servers[1], driver.token);

  await dispatcher.applyItems([buildMoveItem({ id: randomUUID(), driverId: driver.id })]);

  await expect.poll(() => frames.map(({ message }) => message?.kind)).toContain('move_assigned');
});

test('a ping to one reaches a socket on the other', async () => {
  await driver.applyItems([buildCheckInItem({ moveId })]);
  const { frames } = await openTestSocket(servers[1], dispatcher.token);

  await driver.sendPings([buildPing({ moveId })]);

  await expect.poll(() => frames.map(({ topic }) => topic)).toContain('positions');
});

test('a sign-out on one closes its socket on the other', async () => {
  const { closeCode } = await openTestSocket(servers[1], driver.token);

  await driver.api.post('/auth/logout', {});

  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('an upload to one is served by the other', async () => {
  const upload = { id: randomUUID(), moveId, content: await createTestImage() };

  await driver.uploadFile(upload);

  expect(await servers[1].connectUser(dispatcher).downloadFile(upload.id)).toEqual(upload.content);
});

test('moves that are created on both at once get distinct references', async () => {
  await sendToBothServers(dispatcher, 9, (user) => user.applyItems([buildDraftItem()]));

  const { moves } = await dispatcher.pullChanges();

  expect(moves.map((move) => move.reference).sort()).toEqual(
    times(10, (index) => `TD-${1001 + index}`),
  );
});

test('a batch that reaches both runs each of its jobs once', async () => {
  const items = times(12, () => buildMessageItem({ toUserId: driver.id, channel: 'email' }));
  const countStatuses = async () =>
    countBy((await dispatcher.pullChanges()).messages, 'deliveryStatus');

  await sendToBothServers(dispatcher, 2, (user) => user.applyItems(items));

  await expect.poll(countStatuses, { interval: 200 }).toEqual({ sent: items.length });
  expect(deployment.smtp.listMail(driver.email)).toHaveLength(items.length);
});

test('both count towards one rate limit', async () => {
  const { maxCount } = PASSWORD_FAILURE_LIMIT;
  const credentials = { email: driver.email, password: 'wrong password' };

  const responses = await sendToBothServers(driver, maxCount + 4, ({ api }) =>
    api.post('/auth/login', credentials, { validateStatus: null }),
  );

  expect(countBy(responses, 'status')).toEqual({ 401: maxCount, 429: 4 });
});
