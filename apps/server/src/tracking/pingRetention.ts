import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { AppDependencies } from '../dependencies';

const RETENTION_DAYS = 90;
const DELETE_BATCH_SIZE = 50_000n;

/** A ping's age counts from its arrival, which a phone's clock cannot falsify. */
export async function deleteExpiredPings({
  database,
  clock,
}: Pick<AppDependencies, 'database' | 'clock'>): Promise<void> {
  const cutoff = subDays(clock.getCurrentTime(), RETENTION_DAYS).toISOString();

  const deleteBatch = sql`
    DELETE FROM location_pings WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM location_pings WHERE received_at < ${cutoff} LIMIT ${DELETE_BATCH_SIZE}
    ))
  `;
  let deletedCount;
  do {
    deletedCount = (await deleteBatch.execute(database)).numAffectedRows;
  } while (deletedCount === DELETE_BATCH_SIZE);

  await database
    .updateTable('driverPositions')
    .set({ fix: null })
    .where(sql`(fix ->> 'recordedAt')::timestamptz`, '<', cutoff)
    .execute();
}
