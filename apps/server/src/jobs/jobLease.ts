import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Logger } from '../logger';

/** A running job whose lease is not renewed for this long is retried: its process has died. */
export const JOB_LEASE_S = 20;
export const LEASE_RENEWAL_INTERVAL_MS = 5_000;

/** The lease is renewed for no longer than this, so that a job which hangs is retried too. */
const JOB_TIMEOUT_MS = 300_000;

/**
 * Renews the lease of a running job until the returned function is called. pg-boss 10 has no call
 * for that: it expires a job by the `started_on` column of its job table.
 */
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
