import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { SPACING, useFontScale, useIsTablet } from '@/constants/theme';

const MIN_CARD_WIDTH = 128;

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/** Two columns of cards, three on a tablet, or one for large text. The last cards fill their row. */
export function MenuGrid({ items }: { items: MenuItem[] }) {
  const minWidth = MIN_CARD_WIDTH * useFontScale();
  const flexBasis = useIsTablet() ? '30%' : '40%';

  return (
    <View style={styles.grid}>
      {items.map(({ icon, label, onPress }) => (
        <Card
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          style={[styles.card, { minWidth, flexBasis }]}
        >
          <Icon name={icon} size={26} color="primary" />
          <Text variant="bodyStrong" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    // Icons stay level when one label of a row wraps.
    paddingTop: SPACING.xl,
  },
});
