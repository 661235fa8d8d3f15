import { useNavigation } from '@react-navigation/native';

import { fetchMove } from '@/api/trackingRequests';
import { showRequestError } from '@/components/RequestError';
import { useHoldMove } from '@/hooks/useHoldMove';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns a function that opens Move review, after fetching a move that is not on the phone. */
export function useOpenMove(): (moveId: string) => Promise<void> {
  const navigation = useNavigation();
  const { api, store } = useRuntime();
  const holdMove = useHoldMove();

  return async (moveId) => {
    try {
      if (!store.getState().movesById.has(moveId)) await holdMove(await fetchMove(api, moveId));
      navigation.navigate('MoveReview', { moveId });
    } catch (error) {
      showRequestError(error);
    }
  };
}
