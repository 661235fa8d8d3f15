import type { Logger } from '../logger';

/** Finds delayed and retried jobs, and those whose notification was lost. */
const POLLING_INTERVAL_MS = 2_000;

export interface JobWorker {
  /** Looks for due jobs now. */
  pollQueue: () => void;
  /** Waits for the running jobs and starts no more. */
  close: () => Promise<void>;
}

interface JobWorkerOptions<Job> {
  concurrency: number;
  /** Claims the next due job, if there is one. */
  fetchJob: () => Promise<Job | undefined>;
  runJob: (job: Job) => Promise<void>;
  logger: Logger;
}

/**
 * Runs a queue's jobs back to back. pg-boss's own `work` sleeps between jobs, and does not await
 * the write of a job's outcome, whose rejection would end the process when PostgreSQL restarts.
 */
export function startJobWorker<Job>(options: JobWorkerOptions<Job>): JobWorker {
  const { concurrency, fetchJob, runJob, logger } = options;
  const activeRuns = new Set<Promise<void>>();
  let isPollPending = false;
  let isClosed = false;

  async function runNextJob(): Promise<void> {
    const job = await fetchJob();
    if (!job) return;

    pollQueue();
    await runJob(job);
  }

  function pollQueue(): void {
    isPollPending = activeRuns.size >= concurrency;
    if (isPollPending || isClosed) return;

    const run = runNextJob()
      .catch((error: unknown) => logger.error(error, 'Job queue query failed'))
      .finally(() => {
        activeRuns.delete(run);
        if (isPollPending) pollQueue();
      });
    activeRuns.add(run);
  }

  const pollingTimer = setInterval(pollQueue, POLLING_INTERVAL_MS);
  pollQueue();

  return {
    pollQueue,
    async close() {
      isClosed = true;
      clearInterval(pollingTimer);
      await Promise.all(activeRuns);
    },
  };
}
