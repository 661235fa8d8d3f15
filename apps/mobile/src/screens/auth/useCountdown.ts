import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

const TICK_MS = 1_000;

/** Counts down from mounting. It reads the clock, because timers pause while the app is hidden. */
export function useCountdown(durationS: number) {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() => clock.now().getTime());
  const [elapsedMs, setElapsedMs] = useState(0);
  const remainingS = Math.max(0, durationS - Math.round(elapsedMs / TICK_MS));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return undefined;

    return clock.setTimer(() => setElapsedMs(clock.now().getTime() - startTimeMs), TICK_MS);
  }, [clock, isRunning, startTimeMs, elapsedMs]);

  function restartCountdown() {
    setStartTimeMs(clock.now().getTime());
    setElapsedMs(0);
  }

  return { remainingS, restartCountdown };
}
