import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';

interface LockedRailProps {
  label: string;
  /** What is missing before the control unlocks. */
  reason: string;
}

export function LockedRail({ label, reason }: LockedRailProps) {
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled
      accessibilityHint={reason}
      style={styles.rail}
    >
      <View style={styles.thumb}>
        <Icon name="lock-outline" size={22} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="textSecondary" align="center">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {reason}
        </Text>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    rail: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      padding: SPACING.xs,
      paddingRight: SPACING.md,
      borderRadius: SIZE.field / 2,
      backgroundColor: palette.neutralContainer,
    },
    thumb: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.background,
    },
    texts: { flex: 1 },
  });
