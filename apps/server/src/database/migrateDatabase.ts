import { Migrator } from 'kysely';

import type { Database } from './database';
import { describeDatabaseError } from './databaseErrors';
import { MIGRATIONS } from './migrations';

/**
 * Applies the pending migrations in one transaction. Kysely holds an advisory lock meanwhile, so
 * server processes may start concurrently.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });

  const { error } = await migrator.migrateToLatest();
  if (error) {
    const reason = describeDatabaseError(error);
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${reason}`, { cause: error });
  }
}
