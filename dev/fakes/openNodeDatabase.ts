import Database from 'better-sqlite3';

import { createSqlDatabase } from '@/database/createSqlDatabase';
import type { SqlConnection, SqlDatabase, SqlValue } from '@/device/database/types';

/** Under Jest, better-sqlite3's errors come from another realm and fail `instanceof Error`. */
function callDriver<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    return Promise.reject(new Error(String(error)));
  }
}

export function createNodeConnection(driver: Database.Database): SqlConnection {
  return {
    runScript: (sql) => callDriver(() => void driver.exec(sql)),
    runStatement: (sql, parameters = []) =>
      callDriver(() => void driver.prepare(sql).run(parameters)),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callDriver(() => driver.prepare<SqlValue[], Row>(sql).all(...parameters)),
    close: () => callDriver(() => void driver.close()),
  };
}

/** Opens a real SQLite file behind the same queue and pragmas as on the phone. */
export function openNodeDatabase(path: string): Promise<SqlDatabase> {
  return createSqlDatabase(createNodeConnection(new Database(path)));
}
