import type { Organisation, User } from '@tiedown/domain';
import { insertRows } from '@tiedown/server/src/database/batchQueries';
import { incrementChangeCounter } from '@tiedown/server/src/database/changeCounter';
import type { Database } from '@tiedown/server/src/database/database';

export type NewUser = User & { passwordHash: string | null };

/** Stores an organisation and its users directly, with no sign-up and no invitations. */
export function insertOrganisation(
  database: Database,
  organisation: Organisation,
  users: NewUser[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await insertRows(transaction, 'organisations', [organisation]);

    const changeCounter = await incrementChangeCounter(transaction, organisation.id);
    const userRows = users.map((user) => ({ ...user, changeCounter }));
    await insertRows(transaction, 'users', userRows);
  });
}
