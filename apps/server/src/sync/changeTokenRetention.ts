import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { AppDependencies } from '../dependencies';

export const CURSOR_RETENTION_DAYS = 30;

/**
 * A token's age counts from the change that replaced it, because it is issued until then. A phone
 * whose cursor names a deleted token recovers as after a restore: it pulls everything and resends.
 */
export async function deleteExpiredChangeTokens({
  database,
  clock,
}: Pick<AppDependencies, 'database' | 'clock'>): Promise<void> {
  const cutoff = subDays(clock.getCurrentTime(), CURSOR_RETENTION_DAYS).toISOString();

  await sql`
    DELETE FROM change_tokens token USING change_tokens successor
    WHERE successor.org_id = token.org_id
      AND successor.change_counter = token.change_counter + 1
      AND successor.created_at < ${cutoff}
  `.execute(database);
}
