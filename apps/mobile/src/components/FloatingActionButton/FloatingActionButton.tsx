import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  SIZE,
  SPACING,
  useHasLargeText,
  useStyles,
} from '@/constants/theme';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = SIZE.button + 2 * SPACING.lg;

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/**
 * The primary action of a list screen. It floats over the bottom right corner of its parent. In large
 * text it shows only its icon, because its label would cover a whole line of the list.
 */
export function FloatingActionButton({ icon, label, onPress }: FloatingActionButtonProps) {
  const styles = useStyles(createStyles);
  const hasLabel = !useHasLargeText();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, hasLabel && styles.labelled]}
    >
      <Gradient radius={SIZE.button / 2} />
      <Icon name={icon} size={hasLabel ? 22 : 30} color="onGradient" />
      {hasLabel && (
        <Text
          variant="bodyStrong"
          color="onGradient"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.lg,
      bottom: SPACING.lg,
      minWidth: SIZE.button,
      height: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: SIZE.button / 2,
      boxShadow: `0 4px 14px ${palette.shadow}`,
    },
    labelled: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xl },
  });
