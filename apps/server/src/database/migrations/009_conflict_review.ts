import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE moves ADD reviewed_record_ids uuid[] NOT NULL DEFAULT '{}';

    ALTER TABLE condition_reports ADD vehicle_identifier text;
    ALTER TABLE service_records ADD vehicle_identifier text;
    ALTER TABLE exceptions ADD vehicle_identifier text;
  `.execute(database);
}
