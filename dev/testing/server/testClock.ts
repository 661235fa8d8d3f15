import type { Clock } from '@tiedown/server/src/clock';

interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
  resetTime(): void;
}

/** Creates a clock that runs with the system's and can be set ahead of it. */
export function createTestClock(): TestClock {
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
