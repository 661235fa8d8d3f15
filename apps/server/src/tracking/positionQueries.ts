import type { Coordinates, DriverPosition } from '@tiedown/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';

const MAX_TRAIL_POINT_COUNT = 500;

/** A week at the shortest tracking interval. */
const MAX_SAMPLED_PING_COUNT = 20_000;

/** Lists the positions of the drivers who have a move in progress. */
export function listLivePositions(database: Database, orgId: string): Promise<DriverPosition[]> {
  const driverIds = database
    .selectFrom('moves')
    .select('driverId')
    .where('orgId', '=', orgId)
    .where('status', '=', 'in_progress');

  return database
    .selectFrom('driverPositions')
    .select(['driverId', 'trackingMode', sql<DriverPosition['fix']>`fix - 'phoneTime'`.as('fix')])
    .where('orgId', '=', orgId)
    .where('driverId', 'in', driverIds)
    .execute();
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
