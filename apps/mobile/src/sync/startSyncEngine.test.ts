import { buildEditItem, buildExpenseItem } from '@tiedown/dev/builders';
import { createFakeNetworkStatus } from '@tiedown/dev/fakes/createFakeNetworkStatus';
import {
  dropRequest,
  respondWith,
  stallRequest,
  startAssignedDriver,
} from '@tiedown/dev/testing/phone';
import { createTestMove } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';

import { createSocketPushChannel } from '@/device/pushChannel/createSocketPushChannel';

const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000, 600_000];

const server = setUpServerWithoutJobs();

describe('backoff', () => {
  test('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', dropRequest);
    await phone.submitItems([buildExpenseItem({ moveId })]);

    for (const [index, delayMs] of BACKOFF_DELAYS_MS.entries()) {
      await phone.advanceTime(delayMs - 1);
      expect(phone.countRequests('/sync/push')).toBe(index + 1);

      await phone.advanceTime(1);
      expect(phone.countRequests('/sync/push')).toBe(index + 2);
    }
  });

  test.each([
    ['reconnecting', ({ phone }) => phone.setConnected(true)],
    ['a new write', ({ phone, moveId }) => phone.submitItems([buildExpenseItem({ moveId })])],
  ])('is cut short at 10 min by %s', async (_name, triggerSync) => {
    const context = await startAssignedDriver(server);
    const { phone, moveId } = context;
    phone.interceptRequests('/sync/push', dropRequest);
    await phone.submitItems([buildExpenseItem({ moveId })]);
    for (const delayMs of BACKOFF_DELAYS_MS) await phone.advanceTime(delayMs);

    phone.clearInterceptors();
    await triggerSync(context);

    expect(phone.getState().pendingCount).toBe(0);
  });
});

describe('online state', () => {
  test('is offline when requests fail although the system reports a connection', async () => {
    const { phone } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/pull', dropRequest);

    await phone.setConnected(true);

    expect(phone.isOnline()).toBe(false);
  });

  test('is online when the server answers although the system reports no connection', async () => {
    const networkStatus = createFakeNetworkStatus();
    const { phone, moveId } = await startAssignedDriver(server, () => ({ networkStatus }));

    networkStatus.setConnected(false);
    await phone.submitItems([buildExpenseItem({ moveId })]);

    expect(phone.isOnline()).toBe(true);
    expect(phone.getState().pendingCount).toBe(0);
  });

  test('is offline behind a captive portal', async () => {
    const { phone } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/pull', respondWith(200, '<html>Sign in to Wi-Fi</html>'));

    await phone.syncNow();

    expect(phone.isOnline()).toBe(false);
  });

  test('is offline once the server has been silent for 10 s', async () => {
    const { phone } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/pull', stallRequest);
    phone.pushChannel.emitInvalidation();
    await expect.poll(() => phone.countRequests('/sync/pull')).toBe(2);

    await phone.advanceTime(10_000);

    expect(phone.isOnline()).toBe(false);
  });
});

describe('a cycle', () => {
  test('runs every 30 s without a socket', async () => {
    const { phone, move, dispatcher } = await startAssignedDriver(server);
    await dispatcher.applyItems([buildEditItem(move, { notes: 'Gate 4' })]);

    await phone.advanceTime(30_000);

    expect(phone.getMove(move.id).notes).toBe('Gate 4');
  });

  test('is shared by a burst of invalidations', async () => {
    const { phone } = await startAssignedDriver(server);
    const previousCount = phone.countRequests('/sync/pull');

    for (let index = 0; index < 20; index += 1) phone.pushChannel.emitInvalidation();
    await phone.waitUntilIdle();

    expect(phone.countRequests('/sync/pull')).toBe(previousCount + 1);
  });

  test('runs an added step between push and pull', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const statusesDuringStep = [];
    phone.getRuntime().sync.addStep(async () => {
      phone.getState().replica.outbox.forEach(({ status }) => statusesDuringStep.push(status));
    });

    await phone.submitItems([buildExpenseItem({ moveId })]);

    expect(statusesDuringStep).toEqual(['applied']);
  });
});

describe('the WebSocket channel', () => {
  async function startWithSocket() {
    const sockets = [];
    const messages = [];
    let invalidationCount = 0;

    const context = await startAssignedDriver(server, ({ clock }) => {
      const createSocket = (url) => {
        sockets.push(new WebSocket(url));
        return sockets.at(-1);
      };
      const pushChannel = createSocketPushChannel({ apiUrl: server.url, clock, createSocket });
      pushChannel.onMessage((message) => messages.push(message));
      pushChannel.onInvalidate(() => (invalidationCount += 1));

      return { pushChannel };
    });
    await expect.poll(() => invalidationCount).toBeGreaterThan(0);
    await context.phone.waitUntilIdle();

    return { ...context, sockets, messages };
  }

  test('delivers an assignment as a push message and pulls the move', async () => {
    const { phone, dispatcher, driver, messages } = await startWithSocket();

    const { id: moveId } = await createTestMove(dispatcher, { driverId: driver.id });

    await expect.poll(() => messages.at(-1)).toMatchObject({ kind: 'move_assigned', moveId });
    await expect.poll(() => phone.getMove(moveId)).toBeDefined();
  });

  test('reconnects and pulls what it missed', async () => {
    const { phone, dispatcher, move, sockets } = await startWithSocket();
    sockets[0].terminate();
    await expect.poll(() => sockets[0].readyState).toBe(WebSocket.CLOSED);
    await dispatcher.applyItems([buildEditItem(move, { notes: 'Gate 4' })]);

    await phone.advanceTime(1_000);

    await expect.poll(() => phone.getMove(move.id).notes).toBe('Gate 4');
  });

  test('stays closed after sign-out', async () => {
    const { phone, sockets } = await startWithSocket();

    await phone.getSession().signOut();
    await expect.poll(() => sockets[0].readyState).toBe(WebSocket.CLOSED);
    await phone.advanceTime(60_000);

    expect(sockets).toHaveLength(1);
  });

  test('signs a deactivated user out without waiting for a poll', async () => {
    const { phone, admin, driver } = await startWithSocket();

    await admin.sendRequest('PATCH', `/users/${driver.id}`, { active: false });

    await expect.poll(() => phone.getSession().store.getState().status).toBe('signed_out');
  });
});
