import { canDispatch, type User, type UserChange } from '@tiedown/domain';
import pg from 'pg';

import { incrementChangeCounter } from '../database/changeCounter';
import type { Database, DatabaseTransaction } from '../database/database';
import { ApiError } from '../errors';
import { buildAccessChangeEvent } from '../realtime/serverEvents';
import { getUser, type UserKey } from './getUser';
import type { OrganisationOptions } from './organisationOptions';
import { USER_COLUMNS } from './userColumns';
import { buildUserChangeEvent } from './userEvents';

const ACTIVE_EMAIL_CONSTRAINT = 'users_active_email_key';

async function writeUserChange(
  transaction: DatabaseTransaction,
  previous: User,
  change: UserChange & { changeCounter: number },
): Promise<User> {
  const isDemotedToDriver = canDispatch(previous.role) && change.role === 'driver';

  try {
    return await transaction
      .updateTable('users')
      .set({ ...change, ...(isDemotedToDriver && { wasDispatcher: true }) })
      .where('id', '=', previous.id)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === ACTIVE_EMAIL_CONSTRAINT) {
      throw new ApiError(
        'email_in_use',
        `the email of user ${previous.id} has another active user`,
      );
    }

    throw error;
  }
}

async function requireActiveAdministrator(database: Database, orgId: string): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ orgId, role: 'admin', active: true }))
    .limit(1)
    .executeTakeFirstOrThrow(
      () => new ApiError('last_administrator', 'an organisation needs an active administrator'),
    );
}

/** A pending invitation would let a deactivated user back in, and reactivation revive a session. */
async function revokeAccess(database: Database, { id, orgId, email }: User): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', id).execute();
  await database
    .deleteFrom('invitations')
    .where((where) => where.and({ orgId, email }))
    .execute();
}

/** The organisation lock serializes changes, so two administrators cannot remove each other. */
export function updateUser(
  { database, changeNotifier }: OrganisationOptions,
  userKey: UserKey,
  change: UserChange,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    const changeCounter = await incrementChangeCounter(transaction, userKey.orgId);
    const previous = await getUser(transaction, userKey);
    const user = await writeUserChange(transaction, previous, { ...change, changeCounter });

    if (previous.role === 'admin') await requireActiveAdministrator(transaction, user.orgId);
    if (user.active !== previous.active) await revokeAccess(transaction, user);

    await changeNotifier.publishEvents(
      [buildUserChangeEvent(user, previous.role), buildAccessChangeEvent(user.id)],
      transaction,
    );

    return user;
  });
}
