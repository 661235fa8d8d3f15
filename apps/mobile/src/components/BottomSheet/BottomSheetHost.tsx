import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

const AddOpenSheetsContext = createContext<((sheetCount: number) => void) | null>(null);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useHideScreensBehindSheet(): void {
  const addOpenSheets = use(AddOpenSheetsContext);

  useEffect(() => {
    addOpenSheets?.(1);

    return () => addOpenSheets?.(-1);
  }, [addOpenSheets]);
}

/** Draws sheets over `children`. Android has no modal view, so TalkBack needs `children` hidden. */
export function BottomSheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, addOpenSheets] = useReducer(
    (total: number, sheetCount: number) => total + sheetCount,
    0,
  );

  return (
    <AddOpenSheetsContext value={addOpenSheets}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </AddOpenSheetsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
