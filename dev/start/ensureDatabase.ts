import { describeDatabaseError } from '@tiedown/server/src/database/databaseErrors';
import pg from 'pg';

import { runStatement } from './runStatement';

const MISSING_DATABASE_STATE = '3D000';

async function createMissingDatabase(url: URL): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_STATE)) throw error;

    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    const maintenanceUrl = new URL(`/postgres${url.search}`, url);
    await runStatement(
      maintenanceUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** @throws {Error} With one line that names the cause and the ways around it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createMissingDatabase(new URL(databaseUrl));
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeDatabaseError(error)}): set DATABASE_URL, or run \`npm run dev:memory\``,
    );
  }
}
