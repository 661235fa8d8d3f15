import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SIZE, SPACING } from '@/constants/theme';

/** The title of a stop's or a vehicle's card. Its children are icon buttons. */
export function RowHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
