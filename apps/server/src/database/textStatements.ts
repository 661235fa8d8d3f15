import { CompiledQuery, type Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import type { Tables } from './tables';

const statementNamesByText = new Map<string, string>();

/** Wraps `pool` so that it names the statements of `executePrepared`, which Kysely cannot do. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: statementNamesByText.get(text), text, values });

      // The interface's other overload of `query` is for cursors, which the dialect is not given.
      return { query, release: client.release.bind(client) } as unknown as PostgresPoolClient;
    },

    end: () => pool.end(),
  };
}

/** Runs a frequent statement from its text, because Kysely takes longer to build it than it runs. */
export async function executeText<Row extends object>(
  database: Kysely<Tables>,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/**
 * Also has PostgreSQL parse and plan the statement once per connection. Do not use it where the plan
 * depends on the values, as for a list of ids: the scan chosen for a small table would stay in use.
 */
export function executePrepared<Row extends object>(
  database: Kysely<Tables>,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }

  return executeText(database, text, values);
}
