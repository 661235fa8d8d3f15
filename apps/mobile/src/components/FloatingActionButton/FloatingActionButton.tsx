import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, SIZE, SPACING, useStyles } from '@/constants/theme';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = SIZE.button + 2 * SPACING.lg;

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/** The primary action of a list screen. It floats over the bottom right corner of its parent. */
export function FloatingActionButton({ icon, label, onPress }: FloatingActionButtonProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Gradient radius={SIZE.button / 2} />
      <Icon name={icon} size={22} color="onGradient" />
      <Text variant="bodyStrong" color="onGradient" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.lg,
      bottom: SPACING.lg,
      height: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xl,
      borderRadius: SIZE.button / 2,
      boxShadow: `0 4px 14px ${palette.shadow}`,
    },
  });
