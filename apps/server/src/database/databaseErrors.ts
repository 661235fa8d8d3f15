import pg from 'pg';

/** SQLSTATE classes: data exception, integrity constraint violation, program limit exceeded. */
const REFUSED_DATA_STATE_PATTERN = /^(22|23|54)/;

/** Returns whether PostgreSQL refused the values of a statement, so that a retry cannot succeed. */
export function isRefusedDataError(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && REFUSED_DATA_STATE_PATTERN.test(error.code ?? '');
}

export function describeDatabaseError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError whose own message is empty.
  if (error instanceof AggregateError) return describeDatabaseError(error.errors[0]);

  return error instanceof Error ? error.message : String(error);
}
