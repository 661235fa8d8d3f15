import type { User } from '@tiedown/domain';

import { openMigratedDatabase } from '@/database/openMigratedDatabase';
import type { OpenDatabase, SqlDatabase } from '@/device/database/types';

const MIGRATIONS = [
  'CREATE TABLE signed_in_user (id INTEGER PRIMARY KEY CHECK (id = 1), document TEXT NOT NULL)',
];

/**
 * Records who is signed in, apart from their token. Unlike the keychain, it is readable on a locked
 * phone and does not survive an uninstall.
 */
export function createSignedInUserStore(openDatabase: OpenDatabase) {
  async function runOnDatabase<Result>(work: (database: SqlDatabase) => Promise<Result>) {
    const database = await openMigratedDatabase(openDatabase, 'session.db', MIGRATIONS);

    return work(database).finally(database.close);
  }

  return {
    readUser: async (): Promise<User | null> => {
      const [row] = await runOnDatabase((database) =>
        database.selectRows<{ document: string }>('SELECT document FROM signed_in_user'),
      );

      return row ? (JSON.parse(row.document) as User) : null;
    },

    writeUser: (user: User) =>
      runOnDatabase((database) =>
        database.runStatement('REPLACE INTO signed_in_user VALUES (1, ?)', [JSON.stringify(user)]),
      ),

    deleteUser: () =>
      runOnDatabase((database) => database.runStatement('DELETE FROM signed_in_user')),
  };
}
