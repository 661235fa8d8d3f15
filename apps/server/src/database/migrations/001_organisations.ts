import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE organisations (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      support_phone text,
      tracking_interval_sec integer NOT NULL CHECK (tracking_interval_sec BETWEEN 30 AND 300),
      expense_categories text[] NOT NULL,
      address text,
      usdot_number text,
      default_currency text NOT NULL CHECK (length(default_currency) = 3),
      distance_unit text NOT NULL CHECK (distance_unit IN ('mi', 'km')),
      truck_height_m double precision,
      truck_width_m double precision,
      truck_length_m double precision,
      truck_weight_kg double precision,
      created_at timestamptz NOT NULL,
      change_counter bigint NOT NULL DEFAULT 0,
      change_token uuid NOT NULL DEFAULT gen_random_uuid(),
      move_count integer NOT NULL DEFAULT 0
    );

    CREATE TABLE change_tokens (
      org_id uuid NOT NULL REFERENCES organisations,
      change_counter bigint NOT NULL,
      change_token uuid NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (org_id, change_counter)
    );

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      org_id uuid NOT NULL REFERENCES organisations,
      role text NOT NULL CHECK (role IN ('driver', 'dispatcher', 'admin')),
      display_name text NOT NULL,
      email text NOT NULL CHECK (email = lower(email)),
      phone text,
      active boolean NOT NULL,
      password_hash text,
      was_dispatcher boolean NOT NULL DEFAULT false,
      last_sync_at timestamptz,
      created_at timestamptz NOT NULL DEFAULT now(),
      change_counter bigint NOT NULL,
      -- The target of foreign keys that keep a reference to a user inside one organisation.
      UNIQUE (org_id, id)
    );

    CREATE UNIQUE INDEX users_active_email_key ON users (email) WHERE active;
    CREATE INDEX ON users (org_id, change_counter);
  `.execute(database);
}
