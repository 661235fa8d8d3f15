// Frequent statements are written as text, because Kysely takes longer to build one than it runs.
import { CompiledQuery } from 'kysely';
import memoize from 'lodash/memoize.js';
import uniqueId from 'lodash/uniqueId.js';

import type { Database } from './database';
import { optionsByStatement } from './pipelinedPool';

const getStatementName = memoize<(text: string) => string>(() => uniqueId('statement_'));

export async function executeText<Row extends object>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/**
 * Also has PostgreSQL plan the statement once per connection. Do not use it where the plan depends on
 * the values, as for a list of ids: the scan chosen for a small table would stay in use.
 */
export function executePrepared<Row extends object>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  optionsByStatement.set(text, { name: getStatementName(text) });

  return executeText(database, text, values);
}

/**
 * In a transaction, resolves once the statement is sent, so that the caller builds the next one while
 * it runs. If it fails, the transaction's next other statement or its commit throws the error.
 */
export async function sendWrite(
  database: Database,
  text: string,
  values: unknown[],
  { isPrepared = true } = {},
): Promise<void> {
  const name = isPrepared ? getStatementName(text) : undefined;
  optionsByStatement.set(text, { name, isPipelined: true });

  await executeText(database, text, values);
}
