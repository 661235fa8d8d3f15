import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useHasLargeText } from '@/constants/theme';

/** Sets two short fields side by side, at equal widths. Large text stacks them. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isStacked = useHasLargeText();

  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={!isStacked && styles.cell}>{first}</View>
      <View style={!isStacked && styles.cell}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
