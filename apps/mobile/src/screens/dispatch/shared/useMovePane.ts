import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback } from 'react';

import { useDetailPane } from '@/components/SplitView';
import { useMove } from '@/hooks/useMove';

export type MovePane = ReturnType<typeof useMovePane>;

/** The `showDetail` of the enclosing `MovePaneLayout`. */
export const ShowMoveContext = createContext<((moveId: string) => void) | null>(null);

/** `showDetail` opens Move review beside a tablet's list, and as its own screen on a phone. */
export function useMovePane() {
  const navigation = useNavigation();
  const openScreen = useCallback(
    (moveId: string) => navigation.navigate('MoveReview', { moveId }),
    [navigation],
  );
  const pane = useDetailPane(openScreen);

  return { ...pane, move: useMove(pane.selectedId) };
}
