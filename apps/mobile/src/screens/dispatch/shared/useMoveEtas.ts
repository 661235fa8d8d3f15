import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { usePositionsQuery } from '@/hooks/usePositionsQuery';

import { createEtaLister, type ListEtas } from './createEtaLister';

/**
 * Returns a function that lists a move's ETAs. It uses the positions as of the last poll and not
 * the socket's, so a ping re-renders nothing.
 */
export function useMoveEtas(): ListEtas {
  const now = useNow().toISOString();
  const positions = usePositionsQuery().data;

  return useMemo(() => createEtaLister(now, positions), [now, positions]);
}
