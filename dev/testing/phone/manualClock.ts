import minBy from 'lodash/minBy';

import type { Clock } from '@/device/clock/types';

interface Timer {
  dueMs: number;
  callback: () => void;
}

interface ManualClock extends Clock {
  /** Fires the timers that are due within `durationMs`, in order. */
  advanceTime: (durationMs: number) => void;
  /** Makes the time of day wrong by `skewMs`. As on a phone, timers are unaffected. */
  setSkew: (skewMs: number) => void;
}

/** Creates a clock that moves only when told to. */
export function createManualClock(): ManualClock {
  const startTimeMs = Date.now();
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let currentSkewMs = 0;

  const findNextTimer = () => minBy([...timers], (timer) => timer.dueMs);

  return {
    now: () => new Date(startTimeMs + elapsedMs + currentSkewMs),

    setTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);

      return () => timers.delete(timer);
    },

    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;

      for (let timer = findNextTimer(); timer && timer.dueMs <= endMs; timer = findNextTimer()) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },

    setSkew(skewMs) {
      currentSkewMs = skewMs;
    },
  };
}
