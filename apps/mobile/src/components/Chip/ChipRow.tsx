import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets chips side by side, and wraps them. */
export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
