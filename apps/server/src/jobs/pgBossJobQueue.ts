import { secondsInHour } from 'date-fns/constants';
import { CompiledQuery, sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import PgBoss from 'pg-boss';
import { z } from 'zod';

import type { Config } from '../config';
import type { Database } from '../database/database';
import type { Logger } from '../logger';
import type { ChangeNotifier } from '../realtime/changeNotifier';
import { LEASE_RENEWAL_INTERVAL_MS, requeueInterruptedJobs, startLeaseRenewal } from './jobLease';
import type { JobDefinition, JobHandler, JobQueue, JobRequest } from './jobQueue';
import { type JobWorker, startJobWorker } from './jobWorker';

const MAX_CONNECTION_COUNT = 3;
const DEFAULT_RETRY_LIMIT = 14;
const FIRST_RETRY_DELAY_S = 5;

/** How often each process tries to enqueue the hourly jobs. pg-boss keeps one per hour. */
export const SCHEDULING_INTERVAL_MS = 10 * 60_000;

interface PgBossOptions {
  config: Pick<Config, 'databaseUrl'>;
  database: Database;
  changeNotifier: ChangeNotifier;
  logger: Logger;
}

function toPgBossDatabase(database: Database): PgBoss.Db {
  return { executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values)) };
}

function toJobInsert({ name, data, delayS }: JobRequest): PgBoss.JobInsert {
  return { name, data, startAfter: delayS > 0 ? new Date(Date.now() + delayS * 1000) : undefined };
}

/** Processes that create a queue at the same time deadlock in pg-boss, so a lock serializes them. */
function runSetupExclusively(database: Database, runSetup: () => Promise<unknown>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('job_queue_setup'))`.execute(transaction);
    await runSetup();
  });
}

export async function openPgBossJobQueue(options: PgBossOptions): Promise<JobQueue> {
  const { config, changeNotifier, logger } = options;
  const workersByName = new Map<string, JobWorker>();
  const closeController = new AbortController();
  const logError = (error: unknown) => logger.warn(error, 'pg-boss reported an error');

  function repeatTask(runTask: () => Promise<unknown>, intervalMs: number): void {
    const timer = setInterval(() => void runTask().catch(logError), intervalMs);
    closeController.signal.addEventListener('abort', () => clearInterval(timer));
  }

  // pg-boss's scheduler runs on its own worker, which can end the process: see `startJobWorker`.
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: MAX_CONNECTION_COUNT,
    schedule: false,
  });
  boss.on('error', logError);
  await runSetupExclusively(options.database, () => boss.start());

  repeatTask(() => requeueInterruptedJobs(options.database), LEASE_RENEWAL_INTERVAL_MS);

  changeNotifier.subscribe((event) => {
    if (event.type === 'jobs_enqueued') workersByName.get(event.name)?.pollQueue();
  });

  async function enqueueJobs(database: Database, jobs: JobRequest[]): Promise<void> {
    if (jobs.length === 0) return;

    // pg-boss silently drops a job whose queue does not exist.
    const names = uniq(jobs.map((job) => job.name));
    const unknownName = names.find((name) => !workersByName.has(name));
    if (unknownName) throw new Error(`job ${unknownName} has no registered handler`);

    await boss.insert(jobs.map(toJobInsert), { db: toPgBossDatabase(database) });
    await changeNotifier.publishEvents(
      names.map((name) => ({ type: 'jobs_enqueued', name })),
      database,
    );
  }

  async function registerHandler<Data extends object>(
    { name, dataSchema, retryLimit = DEFAULT_RETRY_LIMIT, concurrency = 1 }: JobDefinition<Data>,
    handler: JobHandler<Data>,
  ): Promise<void> {
    const queue: PgBoss.Queue = {
      name,
      retryLimit,
      retryDelay: FIRST_RETRY_DELAY_S,
      retryBackoff: true,
      // Long enough that pg-boss fails only the jobs that `requeueInterruptedJobs` leaves.
      expireInSeconds: 12 * secondsInHour,
    };
    await runSetupExclusively(options.database, async () => {
      await boss.createQueue(name, queue);
      await boss.updateQueue(name, queue);
    });

    async function fetchJob() {
      const [job] = await boss.fetch<object>(name, { includeMetadata: true });
      return job;
    }

    async function runJob(job: PgBoss.JobWithMetadata) {
      const stopLeaseRenewal = startLeaseRenewal(options, job);

      try {
        const isLastAttempt = job.retryCount >= job.retryLimit;
        await handler(dataSchema.parse(job.data), { isLastAttempt });
        await boss.complete(name, job.id);
      } catch (error) {
        logger.warn({ err: error, jobName: name, jobId: job.id }, 'Job failed');
        await boss.fail(name, job.id, { message: String(error) });
      } finally {
        stopLeaseRenewal();
      }
    }

    workersByName.set(name, startJobWorker({ concurrency, fetchJob, runJob, logger }));
  }

  async function registerHourlyJob(name: string, handler: () => Promise<void>): Promise<void> {
    await registerHandler({ name, dataSchema: z.object({}), retryLimit: 0 }, handler);
    repeatTask(() => boss.sendThrottled(name, {}, {}, secondsInHour), SCHEDULING_INTERVAL_MS);
  }

  return {
    enqueueJobs,
    registerHandler,
    registerHourlyJob,
    async close() {
      closeController.abort();
      await Promise.all([...workersByName.values()].map((worker) => worker.close()));
      await boss.stop();
    },
  };
}
