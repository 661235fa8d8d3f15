import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE documents (
      id uuid PRIMARY KEY,
      move_id uuid NOT NULL REFERENCES moves,
      stop_id uuid NOT NULL,
      version integer NOT NULL CHECK (version > 0),
      file_name text NOT NULL,
      issued_at timestamptz NOT NULL,
      omitted_file_count integer NOT NULL,
      evidence_hash text NOT NULL,
      content_hash text NOT NULL,
      recipient text,
      email_id uuid,
      email_status text CHECK (email_status IN ('queued', 'sent', 'failed')),
      email_failure_reason text,
      -- Of two processes that issue the same version, only one can store it.
      UNIQUE (move_id, stop_id, version)
    );

    CREATE TABLE customer_links (
      id uuid PRIMARY KEY,
      token_hash text NOT NULL UNIQUE,
      org_id uuid NOT NULL,
      move_id uuid NOT NULL,
      stop_id uuid NOT NULL,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      revoked_at timestamptz,
      FOREIGN KEY (move_id, org_id) REFERENCES moves (id, org_id)
    );

    CREATE INDEX ON customer_links (move_id);
  `.execute(database);
}
