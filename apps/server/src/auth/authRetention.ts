import type { AppDependencies } from '../dependencies';

const EXPIRING_TABLES = ['sessions', 'oneTimeCodes', 'rateLimitCounters'] as const;

export async function deleteExpiredCredentials({
  database,
  clock,
}: Pick<AppDependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.getCurrentTime().toISOString();

  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
