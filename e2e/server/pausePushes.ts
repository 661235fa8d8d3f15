import type { Database } from '@tiedown/server/src/database/database';
import { sql } from 'kysely';
import once from 'lodash/once.js';
import { expect, onTestFinished } from 'vitest';

/** Blocks each push after it has written its records, and before its idempotency records. */
export async function pausePushes(database: Database) {
  const transaction = await database.startTransaction().execute();
  await sql`LOCK TABLE applied_items IN SHARE MODE`.execute(transaction);

  const resumePushes = once(() => transaction.rollback().execute());
  onTestFinished(resumePushes);

  async function countBlockedPushes(): Promise<number> {
    const { rows } = await sql`
      SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND relation = 'applied_items'::regclass AND NOT granted
    `.execute(database);

    return rows.length;
  }

  return { resumePushes, waitForBlockedPush: () => expect.poll(countBlockedPushes).toBe(1) };
}
