import { sql } from 'kysely';

import type { DatabaseTransaction } from './database';

/**
 * Locks the organisation until `transaction` ends, and returns the `changeCounter` value for the
 * rows that it writes. The lock makes counter order equal commit order, so a pull skips no row.
 *
 * Call it before reading what the transaction changes, and keep network calls out of the
 * transaction: every other writer of the organisation waits for it.
 */
export async function incrementChangeCounter(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<number> {
  const { changeCounter } = await transaction
    .with('incremented', (query) =>
      query
        .updateTable('organisations')
        .set({ changeCounter: sql`change_counter + 1`, changeToken: sql`gen_random_uuid()` })
        .where('id', '=', orgId)
        .returning(['id', 'changeCounter', 'changeToken']),
    )
    .insertInto('changeTokens')
    .columns(['orgId', 'changeCounter', 'changeToken'])
    .expression((query) => query.selectFrom('incremented').selectAll())
    .returning('changeCounter')
    .executeTakeFirstOrThrow();

  return changeCounter;
}
