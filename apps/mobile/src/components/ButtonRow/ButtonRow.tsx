import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Sets buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={styles.cell}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
