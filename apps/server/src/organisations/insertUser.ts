import { randomUUID } from 'node:crypto';

import type { User } from '@tiedown/domain';

import type { DatabaseTransaction } from '../database/database';
import type { SyncedRow } from '../database/tables/organisations';
import { USER_COLUMNS } from './userColumns';

interface NewUser extends Omit<User, 'id' | 'active'>, SyncedRow {
  passwordHash: string | null;
}

/** Inserts an active user. Returns undefined if the address is active in any organisation. */
export function insertUser(
  transaction: DatabaseTransaction,
  newUser: NewUser,
): Promise<User | undefined> {
  return transaction
    .insertInto('users')
    .values({ ...newUser, id: randomUUID(), active: true })
    .onConflict((conflict) => conflict.doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}
