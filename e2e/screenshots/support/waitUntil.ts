import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Polls `checkCondition` until it resolves to true, and rejects after `TIMEOUT_MS`. */
export async function waitUntil(checkCondition: () => Promise<boolean>): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);

  while (!(await checkCondition())) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}
