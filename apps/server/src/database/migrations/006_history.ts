import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Derived from moves and vehicles by saveMoves. The collation makes a prefix one range.
    CREATE TABLE search_terms (
      org_id uuid NOT NULL,
      is_identifier boolean NOT NULL,
      term text COLLATE "C" NOT NULL,
      created_at timestamptz NOT NULL,
      move_id uuid NOT NULL
    );

    CREATE UNIQUE INDEX ON search_terms (org_id, is_identifier, term, created_at DESC, move_id);
    CREATE INDEX ON search_terms (move_id);

    CREATE TABLE import_mappings (
      org_id uuid NOT NULL REFERENCES organisations,
      header_hash text NOT NULL,
      mapping jsonb NOT NULL,
      PRIMARY KEY (org_id, header_hash)
    );

    CREATE INDEX ON vehicles (org_id, identifier);
    CREATE INDEX ON moves (org_id, lower(external_reference)) WHERE external_reference IS NOT NULL;
    CREATE INDEX ON expenses (org_id, date);
  `.execute(database);
}
