import { randomUUID } from 'node:crypto';

import {
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildMoveItem,
} from '@tiedown/dev/builders';
import {
  dropRequest,
  loseResponse,
  respondWith,
  startAssignedDriver,
  startSyncServer,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { createTestMove } from '@tiedown/dev/testing/server';
import { MOVE_PAGE_SIZE } from '@tiedown/server/src/sync/pullPage';
import { updateMove } from '@tiedown/server/src/sync/serverUpdates';
import times from 'lodash/times';
import { beforeAll, describe, expect, test } from 'vitest';

import { listRows } from '@/database/documentTable';
import { holdMove } from '@/stores/holdMove';
import { markNoticesSeen } from '@/stores/markNoticesSeen';

import { RETENTION_MS } from '../retention';

const failWithServerError = respondWith(500, { code: 'internal', message: 'failed' });

let server;

beforeAll(async () => {
  server = await startSyncServer();
  return server.close;
});

describe('replay', () => {
  test('shows a pending record over a newly pulled edit', async () => {
    const { phone, move, moveId, dispatcher } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', failWithServerError);
    await dispatcher.applyItems([buildEditItem(move, { notes: 'Gate 4' })]);

    await phone.submitItems([buildCheckInItem({ moveId })]);

    expect(phone.getMove(moveId)).toMatchObject({ notes: 'Gate 4', status: 'in_progress' });
  });

  test('shows a record once when a pull brings it before its acknowledgement', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', loseResponse);
    await phone.submitItems([buildExpenseItem({ moveId })]);

    phone.interceptRequests('/sync/push', failWithServerError);
    await phone.syncNow();

    expect(phone.getMove(moveId).expenses).toHaveLength(1);
  });

  test('adds no revision when it repeats the return of a move to its driver', async () => {
    const { move, moveId, dispatcher, driver, otherDriver, pullServerMove } =
      await startAssignedDriver(server);
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
    const phone = await startTestPhone(server, dispatcher);
    const payload = { moveId, authorId: driver.id, returnToAuthor: true };
    phone.interceptRequests('/sync/push', loseResponse);
    await phone.submitItems([buildItem('conflict', 'update', payload)]);

    phone.interceptRequests('/sync/push', failWithServerError);
    await phone.syncNow();

    expect(phone.getMove(moveId).revision).toBe((await pullServerMove()).revision);
  });

  test('keeps the identity of a move when another one changes', async () => {
    const { phone, moveId, dispatcher, driver } = await startAssignedDriver(server);
    const otherMove = await createTestMove(dispatcher, { driverId: driver.id });
    await phone.syncNow();
    await phone.setConnected(false);
    await phone.submitItems([buildExpenseItem({ moveId })]);
    const shownMove = phone.getMove(moveId);

    await phone.submitItems([buildExpenseItem({ moveId: otherMove.id })]);

    expect(phone.getMove(moveId)).toBe(shownMove);
  });

  test('shows unsynced organisation settings', async () => {
    const { admin } = await startAssignedDriver(server);
    const phone = await startTestPhone(server, admin);
    await phone.setConnected(false);

    await phone.submitItems([buildItem('organisation', 'update', { trackingIntervalSec: 120 })]);

    expect(phone.getState().organisation.trackingIntervalSec).toBe(120);
  });
});

describe('a pull that fails after its first page', () => {
  async function interruptPull() {
    const { dispatcher, admin, move } = await startAssignedDriver(server);
    const phone = await startTestPhone(server, dispatcher);
    await admin.applyItems(
      times(MOVE_PAGE_SIZE + 1, () => buildMoveItem({ id: randomUUID(), driverId: null })),
    );
    phone.interceptRequests('/sync/pull', (_request, forward) => {
      phone.interceptRequests('/sync/pull', dropRequest);
      return forward();
    });
    await phone.submitItems([buildEditItem(move, { notes: 'Gate 4' })]);

    return { phone, move };
  }

  test('still shows the applied edit that a later page holds', async () => {
    const { phone, move } = await interruptPull();

    expect(phone.getMove(move.id).notes).toBe('Gate 4');
  });

  test('resumes at the next page after a restart', async () => {
    const { phone } = await interruptPull();
    const { cursor } = phone.getState().account;
    const requestedCursors = [];
    phone.interceptRequests('/sync/pull', (request, forward) => {
      requestedCursors.push(request.params.since);
      return forward();
    });

    await phone.killAndRelaunch();

    expect(requestedCursors[0]).toBe(cursor);
    expect(phone.getState().moves).toHaveLength(MOVE_PAGE_SIZE + 2);
  });
});

describe('a reassigned move', () => {
  async function reassignMove() {
    const context = await startAssignedDriver(server);
    const { dispatcher, move, otherDriver } = context;
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    return context;
  }

  test('leaves the phone with a notice', async () => {
    const { phone, move } = await reassignMove();

    await phone.syncNow();

    expect(phone.getMove(move.id)).toBeUndefined();
    expect(listRows(phone.getState().replica.notices)).toMatchObject([
      { kind: 'assigned' },
      { kind: 'withdrawn', reference: move.reference },
    ]);
  });

  test('stays until its items are reconciled', async () => {
    const { phone, moveId } = await reassignMove();
    phone.interceptRequests('/sync/push', failWithServerError);

    await phone.submitItems([buildExceptionItem({ moveId })]);
    expect(phone.getState().moves).toHaveLength(1);

    phone.clearInterceptors();
    await phone.syncNow();
    expect(phone.getState().moves).toEqual([]);
  });

  test('still shows its reconciled records while a later one is pending', async () => {
    const { phone, moveId } = await reassignMove();
    phone.interceptRequests('/sync/pull', dropRequest);
    await phone.submitItems([buildExceptionItem({ moveId })]);
    phone.clearInterceptors();
    phone.interceptRequests('/sync/push', failWithServerError);

    await phone.submitItems([buildExceptionItem({ moveId })]);

    expect(phone.getMove(moveId).exceptions).toHaveLength(2);
  });

  test('is unlisted but still opens while it has a failed item', async () => {
    const { phone, moveId } = await reassignMove();
    phone.interceptRequests('/sync/push', respondWith(403, { code: 'forbidden', message: 'no' }));

    await phone.submitItems([buildExceptionItem({ moveId })]);

    expect(phone.getState().moves).toEqual([]);
    expect(phone.getMove(moveId).exceptions).toHaveLength(1);
  });
});

test('replaces what the phone holds when a dispatcher becomes a driver', async () => {
  const { admin, dispatcher, driver } = await startAssignedDriver(server);
  const message = { id: randomUUID(), toUserId: admin.id, channel: 'in_app', body: 'Private' };
  await driver.applyItems([buildItem('message', 'create', message)]);
  const phone = await startTestPhone(server, dispatcher);

  await admin.sendRequest('PATCH', `/users/${dispatcher.id}`, { role: 'driver' });
  await phone.syncNow();

  expect(phone.getState()).toMatchObject({ user: { role: 'driver' }, moves: [], messages: [] });
  expect(phone.getState().members.map(({ id }) => id)).toEqual([dispatcher.id, admin.id]);
});

test('pulls a stop whose time zone the phone does not know', async () => {
  const { driver, moveId } = await startAssignedDriver(server);
  const timeZone = 'America/Newly_Defined';
  await updateMove(server, { orgId: driver.orgId, moveId }, (move) => ({
    ...move,
    stops: move.stops.map((stop) => ({ ...stop, timeZone })),
  }));

  const phone = await startTestPhone(server, driver);

  expect(phone.getMove(moveId).stops[0].timeZone).toBeNull();
});

test('a first pull reports an assignment that no phone has acknowledged', async () => {
  const { phone, moveId } = await startAssignedDriver(server);

  expect(listRows(phone.getState().replica.notices)).toMatchObject([{ kind: 'assigned', moveId }]);
});

test('a first pull omits an assignment that another phone has acknowledged', async () => {
  const { driver } = await startAssignedDriver(server);

  const secondPhone = await startTestPhone(server, driver);

  expect(listRows(secondPhone.getState().replica.notices)).toEqual([]);
});

test('keeps a notice and its seen state through a restart', async () => {
  const { phone, moveId } = await startAssignedDriver(server);

  await markNoticesSeen(phone.getRuntime().store, [...phone.getState().replica.notices.keys()]);
  await phone.killAndRelaunch();

  expect(listRows(phone.getState().replica.notices)).toMatchObject([
    { kind: 'assigned', moveId, isSeen: true },
  ]);
});

describe('a move fetched by search', () => {
  async function holdExpiredMove() {
    const { dispatcher, driver, moveId, pullServerMove } = await startAssignedDriver(server);
    await driver.applyItems([buildExpenseItem({ moveId })]);
    await dispatcher.applyItems([buildItem('move', 'delete', { id: moveId })]);
    const move = await pullServerMove();
    const closedAt = '2020-01-01T00:00:00.000Z';
    await server.database.updateTable('moves').set({ closedAt }).where('id', '=', moveId).execute();

    const phone = await startTestPhone(server, dispatcher);
    await holdMove(phone.getRuntime().store, { ...move, closedAt });

    return { phone, move };
  }

  test('keeps a decision made on it, and is never listed', async () => {
    const { phone, move } = await holdExpiredMove();
    const review = { id: move.expenses[0].id, moveId: move.id, status: 'approved' };

    await phone.submitItems([buildItem('expense', 'update', review)]);

    expect(phone.getState()).toMatchObject({ moves: [], pendingCount: 0, failedCount: 0 });
    expect(phone.getMove(move.id).expenses).toMatchObject([{ status: 'approved' }]);
  });

  test('is gone after a restart', async () => {
    const { phone, move } = await holdExpiredMove();

    await phone.killAndRelaunch();

    expect(phone.getMove(move.id)).toBeUndefined();
  });
});

describe('retention', () => {
  async function submitPhotoException(phone, moveId) {
    const attachment = await phone.capturePhotos(1);
    await phone.submitItems([buildExceptionItem({ moveId, ...attachment })]);

    return attachment.photoIds[0];
  }

  async function hasFileAfter(phone, fileId, durationMs) {
    await phone.advanceTime(durationMs);
    await phone.killAndRelaunch();

    return phone.getRuntime().images.findImage(fileId) !== undefined;
  }

  test('keeps a synced item and its file for exactly 7 days', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const fileId = await submitPhotoException(phone, moveId);

    expect(await hasFileAfter(phone, fileId, 7 * 24 * 3_600_000)).toBe(true);
    expect(await hasFileAfter(phone, fileId, 60_000)).toBe(false);
    expect(phone.getState().replica.outbox.size).toBe(0);
  });

  test('never expires a file that is not uploaded', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    phone.interceptRequests('/files', dropRequest);
    const fileId = await submitPhotoException(phone, moveId);

    expect(await hasFileAfter(phone, fileId, 2 * RETENTION_MS)).toBe(true);
  });

  test('expires nothing while the phone cannot pull', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const fileId = await submitPhotoException(phone, moveId);
    await phone.setConnected(false);

    expect(await hasFileAfter(phone, fileId, 2 * RETENTION_MS)).toBe(true);
  });
});
