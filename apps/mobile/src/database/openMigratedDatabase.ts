import type { OpenDatabase, SqlDatabase } from '@/device/database/types';

async function applyMigrations(database: SqlDatabase, migrations: string[]): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;

  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, found ${version}`);
  }

  await database.runInTransaction(async (transaction) => {
    for (const migration of migrations.slice(version)) await transaction.runScript(migration);

    await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Opens a database and applies the `migrations` that it lacks, all in one transaction. */
export async function openMigratedDatabase(
  openDatabase: OpenDatabase,
  fileName: string,
  migrations: string[],
): Promise<SqlDatabase> {
  const database = await openDatabase(fileName);

  try {
    await applyMigrations(database, migrations);

    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
