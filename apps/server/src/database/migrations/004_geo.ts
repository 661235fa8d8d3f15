import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE earlier_stops (
      org_id uuid NOT NULL REFERENCES organisations,
      address_key text NOT NULL,
      address text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      coordinate_precision text NOT NULL,
      name text,
      contact_name text,
      contact_phone text,
      contact_email text,
      terms tsvector NOT NULL,
      last_used_at timestamptz NOT NULL,
      PRIMARY KEY (org_id, address_key)
    );

    CREATE INDEX ON earlier_stops (org_id, last_used_at);
    -- Each search scans the list of pending entries, so it is kept short (kB).
    CREATE INDEX ON earlier_stops USING gin (terms) WITH (gin_pending_list_limit = 256);

    -- An import builds a copy of this schema and then swaps it in.
    CREATE SCHEMA geo;

    CREATE TABLE geo.extracts (id uuid PRIMARY KEY, bounds jsonb NOT NULL);

    CREATE TABLE geo.features (
      key text PRIMARY KEY,
      name text,
      house_number text,
      street text,
      street_key text,
      town text NOT NULL,
      zip_code text,
      is_town_tagged boolean NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      terms tsvector NOT NULL
    );

    CREATE INDEX ON geo.features USING gin (terms);

    CREATE TABLE geo.houses (
      street_key text NOT NULL,
      house_number text NOT NULL,
      numeric_part integer NOT NULL,
      town text NOT NULL,
      zip_code text,
      is_town_tagged boolean NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL
    );

    CREATE INDEX ON geo.houses (street_key, town, numeric_part);
    CREATE INDEX ON geo.houses (house_number, street_key);
  `.execute(database);
}
