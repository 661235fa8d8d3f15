import type { Expense, ExpenseReview } from '../../model/expense';
import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assertAuthor, authorizeCapture } from './authorship';
import { findById, patchById, requireById, upsertById } from './collections';
import { assertDispatcher, type ReducerContext } from './context';
import { replaceOwnerPhotos } from './photos';

function assertEditable(expense: Expense, context: ReducerContext): void {
  assertAuthor(expense.driverId, expense.id, context);

  if (expense.status !== 'submitted') {
    throw new RejectionError('expense_reviewed', `expense ${expense.id} is ${expense.status}`);
  }
}

/** An expense changes no status and is always reviewed, so it is never a conflict. */
export function saveExpense(
  move: Move,
  payload: OutboxPayload<'expense', 'create'>,
  context: ReducerContext,
): Move {
  const { photos, ...fields } = payload;
  const { authorId } = authorizeCapture(move, payload, context);

  const existing = findById(move.expenses, payload.id);
  if (existing) assertEditable(existing, context);

  const expense: Expense = {
    ...fields,
    driverId: authorId,
    status: 'submitted',
    rejectionReason: null,
  };
  const photoIds = expense.receiptPhotoId ? [expense.receiptPhotoId] : [];

  return {
    ...move,
    expenses: upsertById(move.expenses, expense),
    photos: replaceOwnerPhotos(move, 'expense', { id: expense.id, photoIds, photos }, context),
  };
}

export function deleteExpense(
  move: Move,
  { id }: OutboxPayload<'expense', 'delete'>,
  context: ReducerContext,
): Move {
  assertEditable(requireById(move.expenses, id, 'id'), context);

  return {
    ...move,
    expenses: move.expenses.filter((expense) => expense.id !== id),
    photos: replaceOwnerPhotos(move, 'expense', { id, photoIds: [], photos: [] }, context),
  };
}

function assertAmountSeen({ id, amountMinor, currency }: Expense, review: ExpenseReview): void {
  const isSeen =
    (review.amountMinor ?? amountMinor) === amountMinor &&
    (review.currency ?? currency) === currency;

  if (!isSeen) {
    throw new RejectionError(
      'expense_changed',
      `expense ${id} now has amountMinor ${amountMinor} and currency ${currency}`,
    );
  }
}

export function reviewExpense(move: Move, review: ExpenseReview, context: ReducerContext): Move {
  assertDispatcher(context, 'review an expense');
  assertAmountSeen(requireById(move.expenses, review.id, 'id'), review);

  const rejectionReason = review.status === 'rejected' ? review.rejectionReason : null;

  return {
    ...move,
    expenses: patchById(move.expenses, review.id, { status: review.status, rejectionReason }),
  };
}
