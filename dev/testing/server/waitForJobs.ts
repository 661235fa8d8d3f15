import { setTimeout } from 'node:timers/promises';

import type { AppDependencies } from '@tiedown/server/src/dependencies';
import { sql } from 'kysely';

const POLLING_INTERVAL_MS = 20;

type Server = Pick<AppDependencies, 'database' | 'changeNotifier'>;

async function listBusyQueues({ database }: Server): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT DISTINCT name FROM pgboss.job
    WHERE state <= 'active' AND start_after <= now() AND NOT starts_with(name, '__pgboss__')
  `.execute(database);

  return rows.map((row) => row.name);
}

/**
 * Waits until no job is due or running. `includeDelayed` first makes the delayed jobs and the
 * pending retries due, once.
 */
export async function waitForJobs(server: Server, { includeDelayed = false } = {}): Promise<void> {
  if (includeDelayed) {
    await sql`UPDATE pgboss.job SET start_after = now() WHERE state < 'active'`.execute(
      server.database,
    );
  }

  for (;;) {
    const names = await listBusyQueues(server);
    if (names.length === 0) return;

    await server.changeNotifier.publishEvents(
      names.map((name) => ({ type: 'jobs_enqueued', name })),
    );
    await setTimeout(POLLING_INTERVAL_MS);
  }
}
