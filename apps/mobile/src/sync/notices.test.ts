import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCancelItem,
  buildExpenseItem,
  buildItem,
  buildMove,
  DALLAS_PICKUP,
  DISPATCHER,
  DRIVER,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listNoticeContents } from './notices';

const move = buildMove({ stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF] });

test.each([
  ['vehicle_added', ODYSSEY.identifier, { vehicles: [ACCORD, ODYSSEY] }],
  ['vehicle_changed', ACCORD.identifier, { vehicles: [{ ...ACCORD, isInoperable: true }] }],
  ['stop_removed', TAMPA_DROPOFF.name, { stops: [DALLAS_PICKUP, ATLANTA_DROPOFF] }],
  [
    'stops_reordered',
    null,
    { stops: [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, seq: 4 }, TAMPA_DROPOFF] },
  ],
  ['details_changed', null, { notes: 'Call ahead' }],
])('describes an edit as %s', (type, label, changes) => {
  const contents = listNoticeContents(move, applyEdit(move, changes), DRIVER.id);

  expect(contents).toEqual([{ kind: 'edited', edits: [{ type, label }] }]);
});

test('reports a cancellation', () => {
  const cancelledMove = applyItems(move, [buildCancelItem()], DISPATCHER);

  expect(listNoticeContents(move, cancelledMove, DRIVER.id)).toEqual([{ kind: 'cancelled' }]);
});

test('reports a withdrawal to a driver who can still see the move', () => {
  const reassignedMove = applyEdit(move, { driverId: OTHER_DRIVER.id });

  expect(listNoticeContents(move, reassignedMove, DRIVER.id)).toEqual([{ kind: 'withdrawn' }]);
});

test('reports the decision on an expense', () => {
  const expense = buildExpenseItem();
  const shownMove = applyItems(move, [expense]);
  const review = { id: expense.payload.id, moveId: move.id, status: 'rejected' };
  const reviewedMove = applyItems(shownMove, [buildItem('expense', 'update', review)], DISPATCHER);

  expect(listNoticeContents(shownMove, reviewedMove, DRIVER.id)).toMatchObject([
    { kind: 'expense_decided', expense: { status: 'rejected' } },
  ]);
});

test("reports nothing for the driver's own records", () => {
  expect(listNoticeContents(move, applyVisit(move, PICKUP_STOP_ID), DRIVER.id)).toEqual([]);
});

test('reports nothing when a closed move expires', () => {
  const cancelledMove = applyItems(move, [buildCancelItem()], DISPATCHER);

  expect(listNoticeContents(cancelledMove, undefined, DRIVER.id)).toEqual([]);
});

test("reports nothing about another driver's move", () => {
  expect(listNoticeContents(undefined, move, DISPATCHER.id)).toEqual([]);
});
