import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  /** Nothing renders at zero. */
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. The control that it sits on includes the count in its accessibility label. */
export function Badge({ count, style }: BadgeProps) {
  const styles = useStyles(createStyles);
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onSolid" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      height: 18,
      paddingHorizontal: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.danger,
    },
  });
