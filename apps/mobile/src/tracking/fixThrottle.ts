import type { LocationFix } from '@/device/location/types';

/**
 * Creates a filter that passes the fix nearest to the end of each interval. iOS delivers a fix a
 * second. Android delivers one per interval, and one that is slightly early must not be dropped.
 */
export function createFixThrottle(lastPassedFix: LocationFix | null) {
  let lastPassedMs = lastPassedFix ? Date.parse(lastPassedFix.recordedAt) : 0;
  let previousMs = lastPassedMs;

  return (fix: LocationFix, intervalSec: number): boolean => {
    const timeMs = Date.parse(fix.recordedAt);

    // The differences are negative after the phone's clock is set back.
    const elapsedMs = Math.abs(timeMs - lastPassedMs);
    const fixGapMs = Math.abs(timeMs - previousMs);
    const isDue = elapsedMs + fixGapMs / 2 >= intervalSec * 1000;

    previousMs = timeMs;
    if (isDue) lastPassedMs = timeMs;

    return isDue;
  };
}
