import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

const RETRY_STEP_MS = 2_000;
const MAX_RETRY_DELAY_MS = 20_000;

/** Starts a new attempt some time after each failed load. The image takes `attemptIndex` as its key. */
export function useImageRetry() {
  const { clock } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (failureCount === 0) return undefined;

    const delayMs = Math.min(failureCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS);

    return clock.setTimer(() => setAttemptIndex((index) => index + 1), delayMs);
  }, [clock, failureCount]);

  return {
    attemptIndex,
    failureCount,
    handleLoad: () => setFailureCount(0),
    handleError: () => setFailureCount((count) => count + 1),
  };
}
