import type { Coordinates } from '@tiedown/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';

const MAX_TRAIL_POINT_COUNT = 500;

/** A week at the shortest tracking interval. */
const MAX_SAMPLED_PING_COUNT = 20_000;

/**
 * Lists the positions of the drivers who have a move in progress, as the JSON of `DriverPosition[]`.
 * Parsing and serialising a large fleet here would block every other request.
 */
export async function readLivePositionsJson(database: Database, orgId: string): Promise<string> {
  const { rows } = await sql<{ json: string | null }>`
    SELECT json_agg(position)::text AS json FROM (
      SELECT driver_id AS "driverId", tracking_mode AS "trackingMode", fix - 'phoneTime' AS fix
      FROM driver_positions
      WHERE org_id = ${orgId}
        AND driver_id IN (SELECT driver_id FROM moves WHERE org_id = ${orgId} AND status = 'in_progress')
    ) position
  `.execute(database);

  return rows[0]?.json ?? '[]';
}

/** Samples a move's pings evenly, oldest first. The newest is always included. */
export async function listTrailPoints(database: Database, moveId: string): Promise<Coordinates[]> {
  const { rows } = await sql<Coordinates>`
    WITH pings AS (
      SELECT lat, lon, row_number() OVER (ORDER BY recorded_at DESC) - 1 AS ping_index
      FROM location_pings
      WHERE move_id = ${moveId}
      ORDER BY recorded_at DESC
      LIMIT ${MAX_SAMPLED_PING_COUNT}
    )
    SELECT lat, lon FROM pings
    WHERE ping_index % (SELECT max(ping_index) / ${MAX_TRAIL_POINT_COUNT} + 1 FROM pings) = 0
    ORDER BY ping_index DESC
  `.execute(database);

  return rows;
}
