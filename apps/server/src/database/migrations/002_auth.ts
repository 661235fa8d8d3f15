import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sessions (
      token_hash text COLLATE "C" PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      sign_in_method text NOT NULL CHECK (sign_in_method IN ('password', 'code')),
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE INDEX ON sessions (user_id);

    CREATE TABLE one_time_codes (
      email text PRIMARY KEY,
      id uuid NOT NULL,
      code_hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limit_counters (
      key text PRIMARY KEY,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE invitations (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL REFERENCES organisations,
      email text NOT NULL CHECK (email = lower(email)),
      role text NOT NULL CHECK (role IN ('driver', 'dispatcher', 'admin')),
      display_name text NOT NULL,
      phone text,
      sent_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      UNIQUE (org_id, email)
    );

    CREATE INDEX ON invitations (email);

    -- Sign-in also reads deactivated users, whom the unique index leaves out.
    CREATE INDEX ON users (email);
  `.execute(database);
}
