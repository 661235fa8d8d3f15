import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_NUMBER_WIDTH = 160;
const UNIT_WIDTH = 120;

interface QuantityRowProps {
  /** The number's field. */
  children: ReactNode;
  unitField: ReactNode;
}

/** A number beside its unit or currency. Large text stacks the two. */
export function QuantityRow({ children, unitField }: QuantityRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View style={[styles.number, { flexBasis: MIN_NUMBER_WIDTH * fontScale }]}>{children}</View>
      {unitField ? (
        <View style={[styles.unit, { flexBasis: UNIT_WIDTH * fontScale }]}>{unitField}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The number takes the spare width of a shared line, and a stacked unit fills its own.
  number: { flexGrow: 100, flexShrink: 1 },
  unit: { flexGrow: 1 },
});
