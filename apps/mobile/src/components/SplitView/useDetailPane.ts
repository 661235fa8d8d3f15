import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useState } from 'react';

import { useIsTablet } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';

export type DetailPane = ReturnType<typeof useDetailPane>;

/** Null except inside the detail of a `SplitView`. */
export const DetailPaneContext = createContext<DetailPane | null>(null);

/**
 * Holds the selection of a `SplitView`. `showDetail` opens the pane on a tablet, and calls
 * `openScreen` on a phone.
 */
export function useDetailPane(openScreen: (id: string) => void) {
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [hasChanges, setHasChanges] = useState(false);
  // Awaits the user's consent to discard the pane's unsaved input.
  const [blockedSelection, setBlockedSelection] = useState<{ id: string | null } | null>(null);

  const editedId = hasChanges ? selectedId : null;
  const requestSelection = useCallback(
    (id: string | null) => {
      if (editedId === null || editedId === id) setSelectedId(id);
      else setBlockedSelection({ id });
    },
    [editedId],
  );

  const closePane = () => requestSelection(null);
  useAndroidBack(closePane, isFocused && selectedId !== null);

  return {
    selectedId,
    showDetail: isTablet ? requestSelection : openScreen,
    closePane,
    /** For the pane's `DiscardGuard`. */
    guard: {
      setHasChanges,
      setSelectedId,
      blockedSelection,
      cancelSelection: () => setBlockedSelection(null),
    },
  };
}
