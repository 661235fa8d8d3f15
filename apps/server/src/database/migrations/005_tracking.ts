import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- No foreign keys: checking one would lock a move's row for every ping.
    CREATE TABLE location_pings (
      id uuid NOT NULL,
      driver_id uuid NOT NULL,
      move_id uuid,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      accuracy_m double precision NOT NULL,
      recorded_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL,
      -- One index detects a repeated ping and covers the trail query.
      UNIQUE NULLS NOT DISTINCT (move_id, recorded_at, id, driver_id) INCLUDE (lat, lon)
    );

    CREATE INDEX ON location_pings USING brin (received_at);

    -- The free space lets an update stay on its page, and so write no index entry.
    CREATE TABLE driver_positions (
      driver_id uuid NOT NULL,
      org_id uuid NOT NULL,
      tracking_mode text NOT NULL
        CHECK (tracking_mode IN ('background', 'foreground', 'disabled', 'permission_denied')),
      fix jsonb,
      PRIMARY KEY (org_id, driver_id),
      FOREIGN KEY (org_id, driver_id) REFERENCES users (org_id, id)
    ) WITH (fillfactor = 50);

    CREATE INDEX moves_in_progress_idx ON moves (org_id, driver_id) WHERE status = 'in_progress';
    CREATE INDEX ON stop_events (org_id, type, least(at, received_at), move_id, id);
    CREATE INDEX ON exceptions (org_id, least(created_at, received_at), move_id, id);
  `.execute(database);
}
