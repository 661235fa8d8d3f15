import type { Move } from '@tiedown/domain';
import { useCallback } from 'react';

import { holdMove } from '@/stores/holdMove';

import { useRuntime } from './useRuntime';

/** Returns a function that makes a move from a search result available to `useMove` and `submit`. */
export function useHoldMove(): (move: Move) => Promise<void> {
  const { store } = useRuntime();

  return useCallback((move) => holdMove(store, move), [store]);
}
