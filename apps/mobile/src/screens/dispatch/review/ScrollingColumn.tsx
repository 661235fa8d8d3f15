import type { PropsWithChildren } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { usePullToRefresh } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { WEB_VIEW_SCROLL_PROPS } from '@/device/webView/scrollViewProps';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Keeps the buttons under a focused note above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

/** Half of a tablet's Move review. The halves differ much in length, so each scrolls on its own. */
export function ScrollingColumn({ children }: PropsWithChildren) {
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);

  return (
    <View style={styles.column}>
      <KeyboardAwareScrollView
        {...WEB_VIEW_SCROLL_PROPS}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
});
