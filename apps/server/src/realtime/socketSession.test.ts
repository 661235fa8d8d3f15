import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createTestOrganisation, openTestSocket } from '@tiedown/dev/testing/server';
import { startMemoryTestServer } from '@tiedown/dev/testing/server/memoryTestServer';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';
import { millisecondsInDay } from 'date-fns/constants';
import times from 'lodash/times.js';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { ACCESS_CHECK_INTERVAL_MS } from '../auth/sessions';
import { buildPositionsEvent } from './serverEvents';
import { HEARTBEAT_INTERVAL_MS } from './socketHeartbeat';

let server, admin, dispatcher;

beforeEach(async () => {
  server = await startMemoryTestServer();
  ({ admin, dispatcher } = await createTestOrganisation(server));

  return server.close;
});

/** Advances to the next heartbeat, and waits until the server has received the answer. */
async function answerHeartbeat(socket) {
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(socket, 'ping');

  socket.ping();
  await once(socket, 'pong');
}

test('closes an open socket whose session has expired', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { socket, closeCode } = await openTestSocket(server, dispatcher.token);
  const heartbeatCount = ACCESS_CHECK_INTERVAL_MS / HEARTBEAT_INTERVAL_MS;
  for (let count = 1; count < heartbeatCount; count += 1) await answerHeartbeat(socket);

  server.clock.advanceTime(91 * millisecondsInDay);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('disconnects a socket that stops reading, and keeps serving the others', async () => {
  const pausedClient = await openTestSocket(server, dispatcher.token);
  const activeClient = await openTestSocket(server, admin.token);
  const positions = times(5_000, () => ({
    driverId: randomUUID(),
    trackingMode: 'background',
    fix: null,
  }));
  onTestFinished(() => pausedClient.socket.terminate());

  async function publishAndCountSockets() {
    const delivery = once(activeClient.socket, 'message');
    await server.changeNotifier.publishEvents([buildPositionsEvent(admin.orgId, positions)]);
    await delivery;

    return server.app.websocketServer.clients.size;
  }

  pausedClient.socket.pause();

  await expect.poll(publishAndCountSockets, { interval: 1 }).toBe(1);
  expect(activeClient.socket.readyState).toBe(activeClient.socket.OPEN);
});
