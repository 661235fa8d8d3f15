import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 130;

/** Sets buttons side by side at equal widths, and stacks them when their text is too large. */
export function ButtonRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={[styles.cell, { flexBasis }]}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
