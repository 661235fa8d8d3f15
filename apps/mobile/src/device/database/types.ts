export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs any number of statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

/** One SQLite connection, as a driver provides it. */
export interface SqlConnection extends SqlExecutor {
  close: () => Promise<void>;
}

/** Runs calls one at a time, in order. A write rejects with `StorageFullError` on a full disk. */
export interface SqlDatabase extends SqlConnection {
  /** `work` must use `transaction`: a call on the database would wait for the transaction's end. */
  runInTransaction: <Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

export type OpenDatabase = (fileName: string) => Promise<SqlDatabase>;
