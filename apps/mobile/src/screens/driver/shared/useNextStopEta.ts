import { findNextStop, findNextStopEta, type Move, selectEtaFix } from '@tiedown/domain';

import { useNow } from '@/hooks/useNow';
import { useOwnFix } from '@/hooks/useOwnFix';

/** Returns the ETA of the next stop. There is none while the driver is checked in. */
export function useNextStopEta(move: Move): string | undefined {
  const now = useNow().toISOString();
  const position = selectEtaFix(move, useOwnFix(), now);
  const stopEta = findNextStopEta(move, { now, position });

  return stopEta?.stopId === findNextStop(move)?.id ? stopEta?.eta : undefined;
}
