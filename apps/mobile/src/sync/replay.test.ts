import {
  buildCheckInItem,
  buildEditItem,
  buildExpenseItem,
  buildItem,
} from '@tiedown/dev/builders';
import {
  failWithServerError,
  loseResponse,
  startAssignedDriver,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { createTestMove } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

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
