import { deleteExpiredCredentials } from './auth/authRetention';
import type { AppDependencies } from './dependencies';
import { deleteExpiredChangeTokens } from './sync/changeTokenRetention';
import { deleteExpiredPings } from './tracking/pingRetention';

/** Everything that the server deletes automatically, by job name. None of it is evidence. */
export const RETENTION_TASKS: Record<string, (dependencies: AppDependencies) => Promise<void>> = {
  delete_expired_credentials: deleteExpiredCredentials,
  delete_expired_pings: deleteExpiredPings,
  delete_expired_change_tokens: deleteExpiredChangeTokens,
  delete_abandoned_writes: async ({ fileStore }) => fileStore.deleteAbandonedWrites?.(),
};

export async function scheduleRetention(dependencies: AppDependencies): Promise<void> {
  for (const [name, runTask] of Object.entries(RETENTION_TASKS)) {
    await dependencies.jobQueue.registerHourlyJob(name, () => runTask(dependencies));
  }
}
