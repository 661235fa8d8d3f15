import { listStopEtas, type Move, selectEtaFix, type StopEta } from '@tiedown/domain';
import { useCallback } from 'react';

import { useNow } from '@/hooks/useNow';
import { usePositionsQuery } from '@/hooks/usePositionsQuery';

/**
 * Returns a function that lists a move's ETAs. It uses the positions as of the last poll and not
 * the socket's, so a ping re-renders nothing.
 */
export function useMoveEtas(): (move: Move) => StopEta[] {
  const now = useNow().toISOString();
  const positions = usePositionsQuery().data;

  return useCallback(
    (move) => {
      const fix = move.driverId ? positions?.get(move.driverId)?.fix : null;

      return listStopEtas(move, { now, position: selectEtaFix(move, fix, now) });
    },
    [now, positions],
  );
}
