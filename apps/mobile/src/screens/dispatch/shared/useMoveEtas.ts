import { listStopEtas, type Move, type StopEta } from '@tiedown/domain';
import { useCallback } from 'react';

import { useNow } from '@/hooks/useNow';

/**
 * Returns a function that lists a move's ETAs. It changes only when the clock ticks, so a driver's
 * position must be read inside it and not subscribed to: a ping then re-renders nothing.
 */
export function useMoveEtas(): (move: Move) => StopEta[] {
  const now = useNow().toISOString();

  return useCallback((move) => listStopEtas(move, { now }), [now]);
}
