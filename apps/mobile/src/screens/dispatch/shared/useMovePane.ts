import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useState } from 'react';

import { useIsTablet } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useMove } from '@/hooks/useMove';

export type MovePane = ReturnType<typeof useMovePane>;

/** The `showMove` of the enclosing `MovePaneLayout`. */
export const ShowMoveContext = createContext<((moveId: string) => void) | null>(null);

/** `showMove` opens Move review beside a tablet's list, and as its own screen on a phone. */
export function useMovePane() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const [moveId, setMoveId] = useState<string | null>(null);
  const move = useMove(isTablet ? moveId : null);

  const closePane = () => setMoveId(null);
  useAndroidBack(closePane, isFocused && move !== undefined);

  const showMove = useCallback(
    (id: string) => {
      if (isTablet) setMoveId(id);
      else navigation.navigate('MoveReview', { moveId: id });
    },
    [isTablet, navigation],
  );

  return { move, showMove, closePane };
}
