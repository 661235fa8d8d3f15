import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useHasColumns } from './useHasColumns';

/** Sets each `Column` side by side on a tablet, and stacks them on a phone. */
export function Columns({ children }: PropsWithChildren) {
  return <View style={useHasColumns() ? styles.row : styles.stack}>{children}</View>;
}

export function Column({ children }: PropsWithChildren) {
  return <View style={[styles.stack, useHasColumns() && styles.column]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xl },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
});
