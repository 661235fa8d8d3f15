import type { Move } from '@tiedown/domain';

import { useDataState } from './useDataState';

/** Returns undefined if the phone does not hold the move, as after a reassignment. */
export function useMove(moveId: string | null | undefined): Move | undefined {
  return useDataState((state) => (moveId ? state.movesById.get(moveId) : undefined));
}
