import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, refreshed often enough for text that shows minutes. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => clock.setTimer(() => setNow(clock.now()), REFRESH_INTERVAL_MS), [clock, now]);

  return now;
}
