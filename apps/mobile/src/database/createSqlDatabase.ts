import noop from 'lodash/noop';
import pLimit from 'p-limit';

import type { SqlConnection, SqlDatabase, SqlExecutor } from '@/device/database/types';

import { rethrowStorageError } from './StorageFullError';

// In WAL mode only `synchronous = FULL` keeps a commit through a power loss. On iOS it also takes
// `fullfsync`, because a plain fsync leaves the data in the drive's cache.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
`;

async function runTransaction<Result>(
  connection: SqlConnection,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');

  try {
    const result = await work(connection);
    await connection.runScript('COMMIT');

    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.runScript('ROLLBACK').catch(noop);
    throw error;
  }
}

/** Puts `connection` behind a queue, so that no statement joins another caller's transaction. */
export async function createSqlDatabase(connection: SqlConnection): Promise<SqlDatabase> {
  const limit = pLimit(1);
  const enqueue = <Result>(work: () => Promise<Result>) => limit(work).catch(rethrowStorageError);

  await enqueue(() => connection.runScript(CONNECTION_PRAGMAS));

  return {
    runScript: (sql) => enqueue(() => connection.runScript(sql)),
    runStatement: (sql, parameters) => enqueue(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueue(() => connection.selectRows(sql, parameters)),
    runInTransaction: (work) => enqueue(() => runTransaction(connection, work)),
    close: () => enqueue(() => connection.close()),
  };
}
