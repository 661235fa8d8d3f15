import { type Expense, isMoveOpen, type Move, toMoveEdit } from '@tiedown/domain';

import { listPlanEdits, type MoveEditSummary } from './moveEdits';

export type NoticeContent =
  | { kind: 'assigned' }
  | { kind: 'withdrawn' }
  | { kind: 'cancelled' }
  | { kind: 'edited'; edits: MoveEditSummary[] }
  | { kind: 'expense_decided'; expense: Expense };

/** Tells a driver what a pull changed on their move. It names the move, which may be gone. */
export type Notice = NoticeContent & {
  id: string;
  moveId: string;
  reference: string | null;
  customerName: string;
  createdAt: string;
  isSeen: boolean;
};

function listExpenseDecisions(shownMove: Move, move: Move, userId: string): NoticeContent[] {
  const hasNewStatus = ({ id, status }: Expense) =>
    shownMove.expenses.some((shown) => shown.id === id && shown.status !== status);

  return move.expenses
    .filter((expense) => expense.driverId === userId && expense.status !== 'submitted')
    .filter(hasNewStatus)
    .map((expense) => ({ kind: 'expense_decided', expense }));
}

function listPlanChanges(shownMove: Move, move: Move): NoticeContent[] {
  // Only a dispatcher's edit increments the revision, so the driver's own records raise no notice.
  if (move.revision <= shownMove.revision) return [];
  if (move.status === 'cancelled') return [{ kind: 'cancelled' }];
  if (shownMove.status === 'cancelled') return [{ kind: 'assigned' }];

  const edits = listPlanEdits(toMoveEdit(shownMove), toMoveEdit(move));

  return edits.length > 0 ? [{ kind: 'edited', edits }] : [];
}

/**
 * Lists what the user must be told as the move's driver.
 *
 * @param shownMove The move as the phone showed it before the pull, if it had it.
 * @param move The pulled move, or undefined if it is no longer visible.
 */
export function listNoticeContents(
  shownMove: Move | undefined,
  move: Move | undefined,
  userId: string,
): NoticeContent[] {
  const wasDriver = shownMove?.driverId === userId;
  const isDriver = move?.driverId === userId;

  if (wasDriver && isDriver) {
    return [...listPlanChanges(shownMove, move), ...listExpenseDecisions(shownMove, move, userId)];
  }
  if (isDriver && isMoveOpen(move)) return [{ kind: 'assigned' }];

  return wasDriver && isMoveOpen(shownMove) ? [{ kind: 'withdrawn' }] : [];
}
