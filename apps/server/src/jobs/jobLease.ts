// pg-boss 10 has no lease, so the `started_on` column of its job table serves as one.
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Logger } from '../logger';

/** A running job whose lease is not renewed for this long is retried: its process has died. */
export const JOB_LEASE_S = 20;
export const LEASE_RENEWAL_INTERVAL_MS = 5_000;

/** The lease is renewed for no longer than this, so that a job which hangs is retried too. */
const JOB_TIMEOUT_MS = 300_000;

/** Bounds the attempts past `retryLimit`, because the job itself may be what ends the process. */
const MAX_EXTRA_ATTEMPT_COUNT = 3;

/** Renews the lease of a running job until the returned function is called. */
export function startLeaseRenewal(
  { database, logger }: { database: Database; logger: Logger },
  job: { name: string; id: string },
): () => void {
  function renewLease(): void {
    sql`
      UPDATE pgboss.job SET started_on = now()
      WHERE name = ${job.name} AND id = ${job.id} AND state = 'active'
    `
      .execute(database)
      .catch((error: unknown) => logger.warn(error, 'Job lease renewal failed'));
  }

  function stopRenewal(): void {
    clearInterval(renewalTimer);
    clearTimeout(timeoutTimer);
  }

  const renewalTimer = setInterval(renewLease, LEASE_RENEWAL_INTERVAL_MS);
  const timeoutTimer = setTimeout(stopRenewal, JOB_TIMEOUT_MS);

  return stopRenewal;
}

/**
 * Makes each job whose lease has ended due at once, even after its last attempt: only a handler
 * that runs to its end can record a failure for the user to see.
 */
export async function requeueInterruptedJobs(database: Database): Promise<void> {
  await sql`
    UPDATE pgboss.job SET state = 'retry'
    WHERE state = 'active'
      AND started_on < now() - make_interval(secs => ${JOB_LEASE_S})
      AND retry_count < retry_limit + ${MAX_EXTRA_ATTEMPT_COUNT}
  `.execute(database);
}
