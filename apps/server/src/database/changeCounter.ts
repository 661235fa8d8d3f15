import type { DatabaseTransaction } from './database';
import { executePrepared } from './textStatements';

const INCREMENT_COUNTER = `
  WITH incremented AS (
    UPDATE organisations SET change_counter = change_counter + 1, change_token = gen_random_uuid()
    WHERE id = $1
    RETURNING id, change_counter, change_token
  )
  INSERT INTO change_tokens (org_id, change_counter, change_token) SELECT * FROM incremented
  RETURNING change_counter, xmin::text || change_token AS write_id`;

interface Write {
  /** The value for the rows that the transaction writes. */
  changeCounter: number;
  /** Identifies the transaction. A restored database can repeat its id, but not its change token. */
  writeId: string;
}

/**
 * Locks the organisation until `transaction` ends. The lock makes counter order equal commit order,
 * so a pull skips no row.
 *
 * Call it before reading what the transaction changes, and keep network calls out of the
 * transaction: every other writer of the organisation waits for it.
 */
export async function beginWrite(transaction: DatabaseTransaction, orgId: string): Promise<Write> {
  const [write] = await executePrepared<Write>(transaction, INCREMENT_COUNTER, [orgId]);
  if (!write) throw new Error(`orgId ${orgId} does not exist`);

  return write;
}

/** Calls `beginWrite`, and returns its `changeCounter`. */
export async function incrementChangeCounter(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<number> {
  return (await beginWrite(transaction, orgId)).changeCounter;
}
