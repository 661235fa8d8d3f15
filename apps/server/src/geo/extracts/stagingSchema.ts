import { sql } from 'kysely';

import type { Database } from '../../database/database';

export async function dropStagingSchema(database: Database): Promise<void> {
  await sql`DROP SCHEMA IF EXISTS geo_staging CASCADE`.execute(database);
}

export async function createStagingSchema(database: Database): Promise<void> {
  // An import that was killed leaves its schema behind.
  await dropStagingSchema(database);

  await sql`
    CREATE SCHEMA geo_staging;
    CREATE TABLE geo_staging.extracts (LIKE geo.extracts INCLUDING ALL);
    CREATE TABLE geo_staging.features (LIKE geo.features INCLUDING ALL);
    CREATE TABLE geo_staging.houses (LIKE geo.houses INCLUDING ALL);
    CREATE UNLOGGED TABLE geo_staging.anchor_ids (id bigint PRIMARY KEY);
    CREATE UNLOGGED TABLE geo_staging.anchors (id bigint PRIMARY KEY, lat float8, lon float8);
  `.execute(database);
}

/** Replaces the `geo` schema in one commit. A search that waits on it then reads the new tables. */
export async function activateStagingSchema(database: Database): Promise<void> {
  await sql`VACUUM ANALYZE geo_staging.features, geo_staging.houses`.execute(database);

  await database.transaction().execute((transaction) =>
    sql`
      DROP TABLE geo_staging.anchor_ids, geo_staging.anchors;
      -- In the order in which a search locks them, so that the two cannot deadlock.
      LOCK TABLE geo.features, geo.houses;
      DROP SCHEMA geo CASCADE;
      ALTER SCHEMA geo_staging RENAME TO geo;
    `.execute(transaction),
  );
}
