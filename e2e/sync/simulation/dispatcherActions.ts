import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  buildCancelItem,
  buildDismissalItem,
  buildEditItem,
  buildInAppMessageItem,
  buildItem,
  buildMoveItem,
  ODYSSEY,
} from '@tiedown/dev/builders';
import { canCancelMove, listConflictAuthorIds, type Move, type MoveEdit } from '@tiedown/domain';

import type { ActionContext, UserAction } from './userAction';

function selectDriverId({ users, selectOption }: ActionContext): string | null {
  return selectOption(users.filter((user) => user.role === 'driver'))?.id ?? null;
}

/** Each edit extends the notes, so the final notes show whether an edit was overwritten unseen. */
function buildTracedEdit(move: Move, changes: Partial<MoveEdit>) {
  return buildEditItem(move, {
    ...changes,
    notes: `${move.notes ?? ''}${randomUUID().slice(0, 8)};`,
  });
}

const createMove: UserAction = (context) => [
  buildMoveItem({ id: randomUUID(), driverId: selectDriverId(context) }),
];

const reassignMove: UserAction = (context) => [
  buildTracedEdit(context.move, { driverId: selectDriverId(context) }),
];

const replaceVehicles: UserAction = ({ move, selectOption }) => [
  buildTracedEdit(move, { vehicles: selectOption([[ACCORD, ODYSSEY], [ODYSSEY], [ACCORD]]) }),
];

const cancelMove: UserAction = ({ move }) =>
  canCancelMove(move) ? [buildCancelItem(move.id)] : [];

/** Accepts conflicting records if there are any, and else approves the expenses. */
const reviewMove: UserAction = ({ move, selectOption }) => {
  const authorId = selectOption(listConflictAuthorIds(move));
  const returnToAuthor = selectOption([true, false]);
  if (authorId) {
    return [buildItem('conflict', 'update', { moveId: move.id, authorId, returnToAuthor })];
  }

  return move.expenses.map((expense) =>
    buildItem('expense', 'update', { ...expense, status: 'approved' }),
  );
};

const dismissConflicts: UserAction = ({ move }) =>
  listConflictAuthorIds(move).length > 0 ? [buildDismissalItem(move)] : [];

const messageDriver: UserAction = (context) => {
  const toUserId = selectDriverId(context);

  return toUserId ? [buildInAppMessageItem(toUserId)] : [];
};

/** An action that is listed several times is selected more often. */
export const DISPATCHER_ACTIONS = [
  reassignMove,
  reassignMove,
  replaceVehicles,
  replaceVehicles,
  reviewMove,
  reviewMove,
  reviewMove,
  dismissConflicts,
  createMove,
  cancelMove,
  messageDriver,
];
