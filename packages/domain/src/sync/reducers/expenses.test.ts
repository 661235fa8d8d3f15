import {
  applyItems,
  buildExpenseItem,
  buildItem,
  buildMove,
  DISPATCHER,
  DRIVER,
  MOVE_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

const expenseItem = buildExpenseItem();
const expenseKey = { id: expenseItem.payload.id, moveId: MOVE_ID };
const editItem = buildItem('expense', 'update', { ...expenseItem.payload, amountMinor: 4500 });
const rejectionItem = buildItem('expense', 'update', {
  ...expenseKey,
  status: 'rejected',
  rejectionReason: 'No receipt',
});
const move = applyItems(buildMove(), [expenseItem]);

test('a driver can edit a submitted expense', () => {
  expect(applyItems(move, [editItem]).expenses).toMatchObject([{ amountMinor: 4500 }]);
});

test('a driver can delete a submitted expense', () => {
  expect(applyItems(move, [buildItem('expense', 'delete', expenseKey)]).expenses).toEqual([]);
});

test('a dispatcher can reject an expense with a reason', () => {
  const { expenses } = applyItems(move, [rejectionItem], DISPATCHER);

  expect(expenses).toMatchObject([{ status: 'rejected', rejectionReason: 'No receipt' }]);
});

test('a driver cannot review an expense', () => {
  expect(() => applyItems(move, [rejectionItem], DRIVER)).toThrow('may not review an expense');
});

test('a driver cannot edit a reviewed expense', () => {
  const reviewedMove = applyItems(move, [rejectionItem], DISPATCHER);

  expect(() => applyItems(reviewedMove, [editItem])).toThrow('is rejected');
});

test('an approval is refused if the driver has changed the amount that the dispatcher saw', () => {
  const approvalItem = buildItem('expense', 'update', {
    ...expenseItem.payload,
    status: 'approved',
  });
  const editedMove = applyItems(move, [editItem]);

  expect(() => applyItems(editedMove, [approvalItem], DISPATCHER)).toThrow('amountMinor 4500');
});
