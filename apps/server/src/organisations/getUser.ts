import type { User, UserDetail } from '@tiedown/domain';

import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { USER_COLUMNS } from './userColumns';

export type UserKey = Pick<User, 'id' | 'orgId'>;

/** @throws {ApiError} If the organisation has no such user. */
export function getUser(
  database: Database,
  { id, orgId }: UserKey,
): Promise<Omit<UserDetail, 'openMoves'>> {
  return database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'lastSyncAt'])
    .where((where) => where.and({ id, orgId }))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `user ${id} does not exist`));
}

export async function getUserDetail(database: Database, userKey: UserKey): Promise<UserDetail> {
  const user = await getUser(database, userKey);

  const openMoves = await database
    .selectFrom('moves')
    .select(['id', 'reference', 'customerName', 'status'])
    .where((where) => where.and({ orgId: user.orgId, driverId: user.id }))
    .where('closedAt', 'is', null)
    .orderBy('reference')
    .execute();

  return { ...user, openMoves };
}
