import { randomBytes } from 'node:crypto';

import { describeDatabaseError } from '@tiedown/server/src/database/databaseErrors';

import { runStatement } from '../../start/runStatement';

export const DEFAULT_DATABASE_URL = 'postgres://tiedown:tiedown@localhost:5432/tiedown_dev';

interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;

  return url;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const url = buildDatabaseUrl('postgres');

  try {
    await runStatement(url, statement);
  } catch (error) {
    const reason = describeDatabaseError(error);
    throw new Error(`Tests need PostgreSQL at DATABASE_URL (${url.host}): ${reason}`);
  }
}

/** Avoids `WITH (FORCE)`, which an ordinary role may not use while autovacuum is connected. */
async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceStatement(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${name}' AND usename = current_user
  `);
  await runMaintenanceStatement(`DROP DATABASE ${name}`);
}

/**
 * Creates a database with a unique name on the server at `DATABASE_URL`. It is a copy of
 * `templateName`: by default the migrated template under Vitest, and an empty database elsewhere.
 */
export async function createTestDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE ?? 'template0',
): Promise<TestDatabase> {
  const name = `tiedown_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);

  return {
    name,
    url: buildDatabaseUrl(name).href,
    drop: () => dropDatabase(name),
  };
}
