import { SERVER_TEST_OPTIONS } from '@tiedown/dev/testing/server/vitestOptions';
import type { Database } from '@tiedown/server/src/database/database';
import { sql } from 'kysely';
import once from 'lodash/once.js';
import { vi } from 'vitest';

/** Until `resumePushes`, blocks each push between its records and its idempotency records. */
export async function pausePushes(database: Database) {
  const transaction = await database.startTransaction().execute();
  await sql`LOCK TABLE applied_items IN SHARE MODE`.execute(transaction);

  const resumePushes = once(() => transaction.rollback().execute());

  async function isPushBlocked(): Promise<boolean> {
    const { rows } = await sql`
      SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND relation = 'applied_items'::regclass AND NOT granted
    `.execute(database);

    return rows.length > 0;
  }

  return {
    resumePushes,
    waitForBlockedPush: () => vi.waitUntil(isPushBlocked, SERVER_TEST_OPTIONS.expect.poll),
  };
}
