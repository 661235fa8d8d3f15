import type { z } from 'zod';

import type { Database } from '../database/database';

export interface JobDefinition<Data extends object> {
  /** The queue's name, in snake case. */
  name: string;
  dataSchema: z.ZodType<Data>;
  /** How often a failed job is retried, with exponential backoff. The default spans over a day. */
  retryLimit?: number;
  /** How many of these jobs one server process runs at a time. The default is 1. */
  concurrency?: number;
}

export interface JobRequest {
  name: string;
  data: object;
  delayS: number;
}

/** A job runs at least once, so its handler must be idempotent. A handler throws to be retried. */
export type JobHandler<Data> = (data: Data, attempt: { isLastAttempt: boolean }) => Promise<void>;

export interface JobQueue {
  /** If `database` is a transaction, the jobs commit or roll back with it. */
  enqueueJobs(database: Database, jobs: JobRequest[]): Promise<void>;
  /** Creates the queue and starts running its jobs. Call it before any of them is enqueued. */
  registerHandler<Data extends object>(
    definition: JobDefinition<Data>,
    handler: JobHandler<Data>,
  ): Promise<void>;
  /** Runs `handler` as a job once in each hour, across all server processes. */
  registerHourlyJob(name: string, handler: () => Promise<void>): Promise<void>;
  /** Waits for the running jobs and starts no more. */
  close(): Promise<void>;
}

export function buildJob<Data extends object>(
  definition: JobDefinition<Data>,
  data: Data,
  { delayS = 0 } = {},
): JobRequest {
  return { name: definition.name, data, delayS };
}
