import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  buildCancelItem,
  buildEditItem,
  buildItem,
  buildMoveItem,
  ODYSSEY,
} from '@tiedown/dev/builders';
import { canCancelMove, listConflictAuthorIds, type Move, type MoveEdit } from '@tiedown/domain';

import type { ActionContext, UserAction } from './userAction';

function selectDriverId({ users, select }: ActionContext): string | null {
  return select(users.filter((user) => user.role === 'driver'))?.id ?? null;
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

const replaceVehicles: UserAction = ({ move, select }) => [
  buildTracedEdit(move, { vehicles: select([[ACCORD, ODYSSEY], [ODYSSEY], [ACCORD]]) }),
];

const cancelMove: UserAction = ({ move }) =>
  canCancelMove(move) ? [buildCancelItem(move.id)] : [];

/** Accepts conflicting records if there are any, and else approves the expenses. */
const reviewMove: UserAction = ({ move, select }) => {
  const authorId = select(listConflictAuthorIds(move));
  const returnToAuthor = select([true, false]);
  if (authorId)
    return [buildItem('conflict', 'update', { moveId: move.id, authorId, returnToAuthor })];

  return move.expenses.map((expense) =>
    buildItem('expense', 'update', { ...expense, status: 'approved' }),
  );
};

const messageDriver: UserAction = (context) => {
  const toUserId = selectDriverId(context);
  const payload = { id: randomUUID(), channel: 'in_app', body: 'Call me' } as const;

  return toUserId ? [buildItem('message', 'create', { ...payload, toUserId })] : [];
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
  createMove,
  cancelMove,
  messageDriver,
];
