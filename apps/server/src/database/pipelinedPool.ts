import type { PostgresPool, PostgresPoolClient } from 'kysely';
import noop from 'lodash/noop.js';
import type pg from 'pg';

interface StatementOptions {
  /** Has PostgreSQL parse and plan the statement once per connection. */
  name?: string;
  /** The caller needs no result, so in a transaction it does not wait for one. */
  isPipelined?: boolean;
}

/** Kysely passes only a statement's text and values to the client, so the text is the key. */
export const optionsByStatement = new Map<string, StatementOptions>();

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const runningWrites: Promise<unknown>[] = [];
  let isInTransaction = false;

  async function query(text: string, values: unknown[]) {
    const { name, isPipelined } = optionsByStatement.get(text) ?? {};

    if (isPipelined && isInTransaction) {
      const write = client.query({ name, text, values });
      write.catch(noop);
      runningWrites.push(write);

      return { rows: [] };
    }

    if (text === 'begin') isInTransaction = true;
    if (text === 'commit' || text === 'rollback') isInTransaction = false;

    // A write's error surfaces here, at the latest in place of the commit.
    const writes = runningWrites.splice(0);
    if (text !== 'rollback') await Promise.all(writes);

    return client.query({ name, text, values });
  }

  // The interface's other overload of `query` is for cursors, which the dialect is not given.
  return { query, release: client.release.bind(client) } as unknown as PostgresPoolClient;
}

/** Adds the `StatementOptions`, which Kysely lacks, to a pool whose clients are in pipeline mode. */
export function wrapPipelinedPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => wrapClient(await pool.connect()),
    end: () => pool.end(),
  };
}
