import { useContext } from 'react';

import { fetchMove } from '@/api/trackingRequests';
import { showRequestError } from '@/components/RequestError';
import { useHoldMove } from '@/hooks/useHoldMove';
import { useRuntime } from '@/hooks/useRuntime';

import { ShowMoveContext } from './useMovePane';

/** Returns a function that opens Move review, after fetching a move that is not on the phone. */
export function useOpenMove(): (moveId: string) => Promise<void> {
  const showMove = useContext(ShowMoveContext);
  const { api, store } = useRuntime();
  const holdMove = useHoldMove();
  if (!showMove) throw new Error('useOpenMove requires an enclosing MovePaneLayout');

  return async (moveId) => {
    try {
      if (!store.getState().movesById.has(moveId)) await holdMove(await fetchMove(api, moveId));
      showMove(moveId);
    } catch (error) {
      showRequestError(error);
    }
  };
}
