import {
  acceptConflict,
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  buildCancelItem,
  buildCheckInItem,
  buildExceptionItem,
  buildExpenseItem,
  buildId,
  buildItem,
  buildMove,
  buildVisitItems,
  DISPATCHER,
  DROPOFF_STOP_ID,
  MOVE_ID,
  NOW,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listAttentionItems } from './attention';

const AFTER_CHECK_IN = '2027-01-08T12:05:00.000Z';

const checkedInMove = applyItems(buildMove(), [buildCheckInItem()]);
const missingItem = buildExceptionItem({
  reasonCode: 'vehicle_unavailable',
  vehicleId: ACCORD.id,
  stopId: PICKUP_STOP_ID,
});
const missingVehicleMove = applyItems(checkedInMove, [missingItem]);

function listTypes(move, context = {}) {
  const items = listAttentionItems(move, { moves: [move], isPastWindow: false, ...context });
  return items.map(({ type }) => type);
}

test('a move that goes to plan needs no attention', () => {
  expect(listTypes(checkedInMove)).toEqual([]);
});

test('counts each kind, the most urgent first', () => {
  const move = applyItems(checkedInMove, [
    buildExpenseItem(),
    buildExpenseItem(),
    buildExceptionItem(),
  ]);

  expect(listAttentionItems(move, { moves: [move], isPastWindow: true })).toEqual([
    { type: 'open_exception', count: 1 },
    { type: 'past_window', count: 1 },
    { type: 'expense_to_review', count: 2 },
  ]);
});

test('marks a document that could not be emailed', () => {
  expect(listTypes(checkedInMove, { failedEmailCount: 1 })).toEqual(['email_failed']);
});

test.each([
  ['was deactivated', { role: 'driver', active: false }],
  ['became a dispatcher', { role: 'dispatcher', active: true }],
])('asks for another driver if the assigned one %s', (_, driver) => {
  expect(listTypes(checkedInMove, { driver })).toEqual(['driver_needed']);
});

test('asks for no other driver on a closed move', () => {
  const driver = { role: 'driver', active: false };

  expect(listTypes({ ...checkedInMove, status: 'completed' }, { driver })).toEqual([]);
});

test('marks an unacknowledged assignment', () => {
  expect(listTypes(buildMove())).toEqual(['assignment_unacknowledged']);
});

test('does not mark an acknowledged assignment', () => {
  expect(listTypes({ ...buildMove(), assignmentAcknowledgedAt: NOW })).toEqual([]);
});

test('does not mark a move that its only driver started on a phone with a slow clock', () => {
  expect(listTypes({ ...checkedInMove, assignedAt: AFTER_CHECK_IN })).toEqual([]);
});

test('marks the reassignment of a move in progress', () => {
  const move = applyEdit(checkedInMove, { driverId: OTHER_DRIVER.id });

  expect(listTypes(move)).toEqual(['assignment_unacknowledged']);
});

test('marks a cancelled move that was returned to its driver', () => {
  const cancelledMove = applyItems(buildMove(), [buildCancelItem()], DISPATCHER);
  const conflictMove = applyItems(cancelledMove, [buildCheckInItem()]);

  const move = acceptConflict(conflictMove, { returnToAuthor: true });

  expect(listTypes({ ...move, assignedAt: AFTER_CHECK_IN })).toEqual(['assignment_unacknowledged']);
});

test('marks an off-site check-in', () => {
  const move = applyItems(buildMove(), [buildCheckInItem({ lat: 33, lon: -96.8 })]);

  expect(listTypes(move)).toEqual(['off_site']);
});

test('marks the records of a driver who was replaced', () => {
  const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });

  expect(listTypes(applyItems(reassignedMove, [buildCheckInItem()]))).toContain('conflict');
});

test('asks for a new drop-off after a refused delivery', () => {
  const refusalItem = buildExceptionItem({
    reasonCode: 'delivery_refused',
    vehicleId: ACCORD.id,
    stopId: DROPOFF_STOP_ID,
  });
  const move = applyItems(applyVisit(buildMove(), PICKUP_STOP_ID), [refusalItem]);

  expect(listTypes(move)).toContain('dropoff_needed');
});

test('asks for the follow-up of a missing vehicle', () => {
  expect(listTypes(missingVehicleMove)).toContain('follow_up_needed');
});

test('asks for no follow-up once another move has the missing vehicle', () => {
  const moves = [buildMove({ id: buildId(101) })];

  expect(listTypes(missingVehicleMove, { moves })).not.toContain('follow_up_needed');
});

test('a cancelled move is no follow-up', () => {
  const followUp = buildMove({ id: buildId(101) });
  const moves = [applyItems(followUp, [buildCancelItem(followUp.id)], DISPATCHER)];

  expect(listTypes(missingVehicleMove, { moves })).toContain('follow_up_needed');
});

test('resolving the report of a missing vehicle declines its follow-up', () => {
  const resolution = { id: missingItem.payload.id, moveId: MOVE_ID, status: 'resolved' };
  const move = applyItems(
    missingVehicleMove,
    [buildItem('exception', 'update', resolution)],
    DISPATCHER,
  );

  expect(listTypes(move)).toEqual([]);
});

test('declining the follow-up of a vehicle added after departure clears its mark', () => {
  const editedMove = applyEdit(buildMove(), { vehicles: [ACCORD, ODYSSEY] });
  const move = applyItems(editedMove, buildVisitItems(buildMove(), PICKUP_STOP_ID));
  const declineItem = buildItem('follow_up', 'delete', {
    moveId: MOVE_ID,
    vehicleIds: [ODYSSEY.id],
  });

  expect(listTypes(move)).toEqual(['follow_up_needed']);
  expect(listTypes(applyItems(move, [declineItem], DISPATCHER))).toEqual([]);
});
