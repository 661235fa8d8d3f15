import type { Move } from '@tiedown/domain';

import { useDataState } from './useDataState';

/** Lists the phone's moves, unsorted, with unsynced changes applied. */
export function useMoves(): Move[] {
  return useDataState((state) => state.moves);
}
