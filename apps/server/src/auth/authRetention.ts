import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { buildJob } from '../jobs/jobQueue';

const RETENTION_JOB = { name: 'delete_expired_credentials', dataSchema: z.object({}) };
const HOURLY_SCHEDULE = '17 * * * *';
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

export async function scheduleAuthRetention(
  dependencies: Pick<AppDependencies, 'database' | 'clock' | 'jobQueue'>,
): Promise<void> {
  const { jobQueue } = dependencies;

  await jobQueue.registerHandler(RETENTION_JOB, () => deleteExpiredCredentials(dependencies));
  await jobQueue.scheduleJob(buildJob(RETENTION_JOB, {}), HOURLY_SCHEDULE);
}
