import { findNextStop, findNextStopEta, type Move } from '@tiedown/domain';

import { useNow } from '@/hooks/useNow';

/** Returns the ETA of the next stop. There is none while the driver is checked in. */
export function useNextStopEta(move: Move): string | undefined {
  const stopEta = findNextStopEta(move, { now: useNow().toISOString() });

  return stopEta?.stopId === findNextStop(move)?.id ? stopEta?.eta : undefined;
}
