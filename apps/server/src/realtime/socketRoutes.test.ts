import { randomUUID } from 'node:crypto';

import {
  buildCancelItem,
  buildCheckInItem,
  buildEditItem,
  buildItem,
  buildMessageItem,
} from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  openTestSocket,
} from '@tiedown/dev/testing/server';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startSession } from '../auth/sessions';
import { buildPositionsEvent } from './serverEvents';

const END_FRAME = { topic: 'positions', positions: [] };

const buildPosition = () => ({ driverId: randomUUID(), trackingMode: 'background', fix: null });

describe.each(SERVER_IMPLEMENTATIONS)('GET /socket on $name', ({ startServer }) => {
  let server, admin, dispatcher, driver, otherDriver, move;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
    move = await createTestMove(dispatcher, { driverId: driver.id });
  });

  /** Returns each user's frames. Events arrive in order, so `END_FRAME` shows that none follows. */
  async function collectFrames(users, runAction) {
    const sockets = await Promise.all(users.map((user) => openTestSocket(server, user.token)));
    const audiences = users.map((user) => `user:${user.id}`);

    await runAction();
    await server.changeNotifier.publishEvents([{ type: 'frame', audiences, frame: END_FRAME }]);

    for (const { frames } of sockets) await expect.poll(() => frames.at(-1)).toEqual(END_FRAME);
    return sockets.map(({ frames }) => frames.slice(0, -1));
  }

  async function collectKinds(users, runAction) {
    const framesByUser = await collectFrames(users, runAction);

    return framesByUser.map((frames) => frames.map(({ topic, message }) => message?.kind ?? topic));
  }

  test('invalidates only the phones that can see a changed move', async () => {
    const otherOrganisation = await createTestOrganisation(server);

    const kinds = await collectKinds(
      [dispatcher, driver, otherDriver, otherOrganisation.admin],
      () => driver.applyItems([buildCheckInItem({ moveId: move.id })]),
    );

    expect(kinds).toEqual([['invalidate'], ['invalidate'], [], []]);
  });

  test('invalidates every phone when the settings change', async () => {
    const kinds = await collectKinds([dispatcher, otherDriver], () =>
      admin.applyItems([buildItem('organisation', 'update', { supportPhone: '214 555 0100' })]),
    );

    expect(kinds).toEqual([['invalidate'], ['invalidate']]);
  });

  test('pushes an assignment with its reference', async () => {
    const id = randomUUID();

    const [frames] = await collectFrames([driver], () =>
      createTestMove(dispatcher, { id, driverId: driver.id, customerName: 'Bayview' }),
    );

    expect(frames.at(-1).message).toEqual({
      kind: 'move_assigned',
      moveId: id,
      reference: 'TD-1002',
      customerName: 'Bayview',
    });
  });

  test('pushes the reassignment of a move in progress as a handover', async () => {
    await driver.applyItems([buildCheckInItem({ moveId: move.id })]);

    const [frames] = await collectFrames([otherDriver], () =>
      dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]),
    );

    expect(frames.at(-1).message).toMatchObject({ kind: 'move_assigned', isHandover: true });
  });

  test('pushes a reassignment to both drivers', async () => {
    const kinds = await collectKinds([driver, otherDriver], () =>
      dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]),
    );

    expect(kinds).toEqual([
      ['invalidate', 'move_withdrawn'],
      ['invalidate', 'move_assigned'],
    ]);
  });

  test.each([
    ['an edit', 'move_changed', () => buildEditItem(move, { notes: 'Use gate 2' })],
    ['a cancellation', 'move_withdrawn', () => buildCancelItem(move.id)],
  ])('pushes %s as %s', async (_, expectedKind, buildChange) => {
    const kinds = await collectKinds([driver], () => dispatcher.applyItems([buildChange()]));

    expect(kinds).toEqual([['invalidate', expectedKind]]);
  });

  test('pushes a message to its recipient alone', async () => {
    const item = buildMessageItem({ toUserId: driver.id });

    const kinds = await collectKinds([driver, otherDriver], () => dispatcher.applyItems([item]));

    expect(kinds).toEqual([['invalidate', 'message'], []]);
  });

  test('pushes the start of a long message', async () => {
    const item = buildMessageItem({ toUserId: driver.id, body: '🚚'.repeat(2_500) });

    const [frames] = await collectFrames([driver], () => dispatcher.applyItems([item]));

    expect(frames.at(-1).message).toMatchObject({
      senderName: dispatcher.displayName,
      preview: `${'🚚'.repeat(139)}…`,
    });
  });

  test('sends a thousand positions to dispatchers and none to drivers', async () => {
    const positions = times(1_000, buildPosition);

    const frames = await collectFrames([dispatcher, driver], () =>
      server.changeNotifier.publishEvents([buildPositionsEvent(move.orgId, positions)]),
    );

    expect(frames).toEqual([[{ topic: 'positions', positions }], []]);
  });

  test('closes a socket with an unknown token', async () => {
    const { closeCode } = await openTestSocket(server, 'unknown');

    expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('closes the socket of a session that signs out, and no other', async () => {
    const signedOutSocket = await openTestSocket(server, driver.token);
    const secondPhone = { ...driver, token: await startSession(server, driver.id) };

    const frames = await collectFrames([secondPhone], async () => {
      await driver.sendRequest('POST', '/auth/logout');
      expect(await signedOutSocket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    });

    expect(frames).toEqual([[]]);
  });
});
