import type { Database } from '@tiedown/server/src/database/database';
import { sql } from 'kysely';

/**
 * Installs triggers, and returns a function that gives the number of rows changed since. It leaves
 * out the organisation's lock, which a push takes before it can reject an item.
 */
export async function startCountingWrites(database: Database) {
  await sql`
    CREATE TABLE row_writes ();

    CREATE FUNCTION count_write() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      lock_columns text[] := '{change_counter, change_token}';
    BEGIN
      IF to_jsonb(NEW) - lock_columns IS DISTINCT FROM to_jsonb(OLD) - lock_columns THEN
        INSERT INTO row_writes DEFAULT VALUES;
      END IF;
      RETURN NULL;
    END $$;
  `.execute(database);

  const { rows } = await sql<{ tablename: string }>`
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('row_writes', 'change_tokens')
  `.execute(database);

  for (const { tablename } of rows) {
    await sql`
      CREATE TRIGGER count_writes AFTER INSERT OR UPDATE OR DELETE ON ${sql.table(tablename)}
      FOR EACH ROW EXECUTE FUNCTION count_write()
    `.execute(database);
  }

  return async () =>
    (await sql<{ count: number }>`SELECT count(*) FROM row_writes`.execute(database)).rows[0]
      ?.count;
}
