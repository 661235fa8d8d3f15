import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';

import type { Logger } from '../logger';
import { wrapPipelinedPool } from './pipelinedPool';
import type { Tables } from './tables';

const MAX_CONNECTION_COUNT = 10;
export const CONNECTION_TIMEOUT_MS = 5_000;

/** Releases an organisation's lock if the process that holds it hangs or loses its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool or a transaction. A function that takes it runs in its caller's transaction, if any. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

/** Makes rows use the domain's representations: ISO strings for times, and numbers for bigint. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(INT8, Number);

  return typeParsers;
}

/** Creates a pool that connects on demand. Names are camelCase in code and snake_case in SQL. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    types: createTypeParsers(),
  });

  // A lost connection emits `error` on its client, and on the pool if it was idle. Either event
  // would end the process without a listener. The pool replaces the connection on the next query.
  pool.on('error', (error) => logger.warn(error, 'Idle PostgreSQL connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug(error, 'PostgreSQL connection lost'));
  });

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: wrapPipelinedPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `read` on one consistent snapshot, or in the transaction that `database` already is. */
export function runInSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  if (database.isTransaction) return read(database);

  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
