import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every record rewrites its move's row. A route that is stored out of line is not copied.
    ALTER TABLE moves SET (toast_tuple_target = 768);

    -- Each key costs a query per row, and these are the most numerous records. Their vehicle already
    -- refers to the move. Their author comes from the session, and a user is never deleted.
    ALTER TABLE scans
      DROP CONSTRAINT scans_move_id_org_id_fkey,
      DROP CONSTRAINT scans_author_id_fkey;
    ALTER TABLE condition_reports
      DROP CONSTRAINT condition_reports_move_id_org_id_fkey,
      DROP CONSTRAINT condition_reports_author_id_fkey;

    -- The users that a driver pulls.
    CREATE INDEX users_dispatch_idx ON users (org_id, change_counter)
      WHERE role <> 'driver' OR was_dispatcher;

    CREATE INDEX documents_failed_email_idx ON documents (move_id) WHERE email_status = 'failed';
  `.execute(database);
}
