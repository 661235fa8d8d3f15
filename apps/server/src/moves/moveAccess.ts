import { type Actor, canViewMove } from '@tiedown/domain';

import type { Database } from '../database/database';
import { ApiError } from '../errors';

/** Loads the fields that decide who may view a move or capture on it. */
export function findMoveAccess(database: Database, moveId: string) {
  return database
    .selectFrom('moves')
    .select(['orgId', 'driverId', 'assigneeIds'])
    .where('id', '=', moveId)
    .executeTakeFirst();
}

export async function isMoveVisible(database: Database, actor: Actor, moveId: string) {
  const move = await findMoveAccess(database, moveId);

  return move !== undefined && canViewMove(actor, move);
}

export async function assertMoveVisible(database: Database, actor: Actor, moveId: string) {
  if (!(await isMoveVisible(database, actor, moveId))) {
    throw new ApiError('not_found', `move ${moveId} does not exist`);
  }
}
