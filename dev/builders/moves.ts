import {
  applyOutboxItem,
  type Move,
  type MoveEdit,
  type MoveOutboxItem,
  type MovePlan,
} from '@tiedown/domain';

import { DISPATCHER, DRIVER, NOW } from './ids';
import { buildDismissalItem, buildEditItem, buildItem, buildMoveItem } from './items';
import { buildVisitItems } from './visits';

export function buildMove(overrides: Partial<MovePlan> = {}): Move {
  return applyOutboxItem(undefined, buildMoveItem(overrides), { actor: DISPATCHER, now: NOW });
}

export function applyItems(move: Move, items: MoveOutboxItem[], actor = DRIVER): Move {
  return items.reduce((current, item) => applyOutboxItem(current, item, { actor, now: NOW }), move);
}

export function applyEdit(move: Move, changes: Partial<MoveEdit>): Move {
  return applyItems(move, [buildEditItem(move, changes)], DISPATCHER);
}

export function applyVisit(move: Move, stopId: string): Move {
  return applyItems(move, buildVisitItems(move, stopId));
}

export function acceptConflict(
  move: Move,
  { authorId = DRIVER.id, returnToAuthor = false } = {},
): Move {
  const item = buildItem('conflict', 'update', { moveId: move.id, authorId, returnToAuthor });

  return applyItems(move, [item], DISPATCHER);
}

export function dismissConflicts(move: Move): Move {
  return applyItems(move, [buildDismissalItem(move)], DISPATCHER);
}
