import { sql } from 'kysely';

import type { DatabaseTransaction } from './database';

/** Waits for the organisation's lock named `lockName`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: DatabaseTransaction,
  lockName: string,
  orgId: string,
): Promise<void> {
  const statement = sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}), hashtext(${orgId}))`;

  await statement.execute(transaction);
}
