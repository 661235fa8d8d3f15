import { sql } from 'kysely';

import { incrementChangeCounter } from '../database/changeCounter';
import { type Database, type DatabaseTransaction } from '../database/database';
import { insertUser } from '../organisations/insertUser';
import { USER_COLUMNS } from '../organisations/userColumns';
import type { AuthRepository, PendingInvitation } from './authRepository';
import { createSessionFinder } from './sessionFinder';

function isTransaction(database: Database): database is DatabaseTransaction {
  return database.isTransaction;
}

function joinTransaction<Result>(
  database: Database,
  run: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return isTransaction(database) ? run(database) : database.transaction().execute(run);
}

async function acceptInvitation(
  transaction: DatabaseTransaction,
  { id, orgId }: PendingInvitation,
) {
  const changeCounter = await incrementChangeCounter(transaction, orgId);

  const invitee = await transaction
    .deleteFrom('invitations')
    .where('id', '=', id)
    .returning(['orgId', 'role', 'displayName', 'email', 'phone'])
    .executeTakeFirst();

  return invitee && insertUser(transaction, { ...invitee, passwordHash: null, changeCounter });
}

export function createPostgresAuthRepository(database: Database): AuthRepository {
  return {
    runInTransaction: (run) =>
      joinTransaction(database, (transaction) => run(createPostgresAuthRepository(transaction))),

    async findAccount(email) {
      const row = await database
        .selectFrom('users')
        .select([...USER_COLUMNS, 'passwordHash'])
        .where('email', '=', email)
        .orderBy('active', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .forShare()
        .executeTakeFirst();
      if (!row) return undefined;

      const { passwordHash, ...user } = row;
      return { user, passwordHash };
    },

    listInvitations: (email, now) =>
      database
        .selectFrom('invitations')
        .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
        .select(['invitations.id', 'orgId', 'role', 'name as organisationName'])
        .where('email', '=', email)
        .where('expiresAt', '>', now)
        .orderBy('name')
        .execute(),

    acceptInvitation: (invitation) =>
      joinTransaction(database, (transaction) => acceptInvitation(transaction, invitation)),

    async insertSession(session) {
      await database.insertInto('sessions').values(session).execute();
    },

    findSession: createSessionFinder(database),

    async extendSession(tokenHash, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async saveCode(code) {
      await database
        .insertInto('oneTimeCodes')
        .values(code)
        .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
        .execute();
    },

    findCode: (email, now) =>
      database
        .selectFrom('oneTimeCodes')
        .selectAll()
        .where('email', '=', email)
        .where('expiresAt', '>', now)
        .executeTakeFirst(),

    async deleteCode({ id, email }) {
      const { numDeletedRows } = await database
        .deleteFrom('oneTimeCodes')
        .where('email', '=', email)
        .where('id', '=', id)
        .executeTakeFirstOrThrow();

      return numDeletedRows > 0;
    },

    incrementCounter: (key, now, expiresAt) =>
      database
        .insertInto('rateLimitCounters')
        .values({ key, attemptCount: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            attemptCount: sql`CASE WHEN rate_limit_counters.expires_at > ${now}
              THEN rate_limit_counters.attempt_count + 1 ELSE 1 END`,
            expiresAt: sql`CASE WHEN rate_limit_counters.expires_at > ${now}
              THEN rate_limit_counters.expires_at ELSE excluded.expires_at END`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow(),

    async decrementCounter(key) {
      await database
        .updateTable('rateLimitCounters')
        .set({ attemptCount: sql`attempt_count - 1` })
        .where('key', '=', key)
        .where('attemptCount', '>', 0)
        .execute();
    },
  };
}
