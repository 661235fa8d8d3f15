import type { Clock } from '@/device/clock/types';

const FIRST_BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_BACKOFF_DELAY_MS = 600_000;

interface RetryLoopOptions {
  clock: Clock;
  stopSignal: AbortSignal;
  runTask: () => Promise<void>;
  onError: (error: unknown) => void;
  /** The delay after a successful run. Without it the loop waits for `runNow`. */
  pollIntervalMs?: number;
}

interface RetryLoop {
  /** Cuts any backoff short. Resolves after a run that started after this call, even a failed one. */
  runNow: () => Promise<void>;
  /** Resolves once no run is in progress or queued. */
  waitUntilIdle: () => Promise<void>;
}

/** Runs a task one call at a time, and again with a backoff after each failure. */
export function createRetryLoop(options: RetryLoopOptions): RetryLoop {
  const { clock, stopSignal, runTask, onError, pollIntervalMs } = options;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function scheduleRun(delayMs: number | undefined): void {
    if (delayMs === undefined || stopSignal.aborted) return;

    cancelTimer = clock.setTimer(() => void queueRun(), delayMs);
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    cancelTimer?.();
    if (stopSignal.aborted) return;

    try {
      await runTask();
      failureCount = 0;
      scheduleRun(pollIntervalMs);
    } catch (error) {
      scheduleRun(FIRST_BACKOFF_DELAYS_MS[failureCount] ?? MAX_BACKOFF_DELAY_MS);
      failureCount += 1;
      onError(error);
    }
  }

  /** Any number of calls during one run share the next run. */
  function queueRun(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(executeRun);
    isRunQueued = true;

    return lastRun;
  }

  async function waitUntilIdle(): Promise<void> {
    const awaitedRun = lastRun;
    await awaitedRun;

    if (lastRun !== awaitedRun) await waitUntilIdle();
  }

  stopSignal.addEventListener('abort', () => cancelTimer?.());

  return {
    waitUntilIdle,
    runNow() {
      // The first request on a new connection often fails, and must not wait 10 minutes for that.
      failureCount = 0;

      return queueRun();
    },
  };
}
