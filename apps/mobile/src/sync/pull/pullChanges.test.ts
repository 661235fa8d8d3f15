import { randomUUID } from 'node:crypto';

import { buildEditItem, buildExceptionItem, buildItem, buildMoveItem } from '@tiedown/dev/builders';
import {
  dropRequest,
  failWithServerError,
  refuseRequest,
  startAssignedDriver,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { MOVE_PAGE_SIZE } from '@tiedown/server/src/sync/pullPage';
import { updateMove } from '@tiedown/server/src/sync/serverUpdates';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';

import { listRows } from '@/database/documentTable';
import { markNoticesSeen } from '@/stores/markNoticesSeen';

const server = setUpServerWithoutJobs();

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
    phone.interceptRequests('/sync/push', refuseRequest);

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
