import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import {
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  useHasLargeText,
  usePalette,
  useStyles,
} from '@/constants/theme';

const LABEL_COLORS = {
  primary: 'onGradient',
  outline: 'textPrimary',
  destructive: 'onSolid',
  text: 'primary',
} as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  /** The default is `primary`, of which a screen has one. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button, and says under the label what is missing. */
  disabledReason?: string | null;
  /** A smaller button, for use inside a card or a row. */
  isCompact?: boolean;
  /** A square button that shows `icon` alone. */
  isIconOnly?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  isCompact,
  isIconOnly,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const isIconShown = (!useHasLargeText() || isIconOnly) && !isLoading;
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const color = isUnavailable ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isIconOnly && styles.iconOnly,
        isUnavailable && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isUnavailable && <Gradient radius={RADIUS.card} />}
      <View style={styles.labelRow}>
        {isLoading && <ActivityIndicator color={palette[color]} />}
        {icon && isIconShown && <Icon name={icon} size={20} color={color} />}
        {!isIconOnly && (
          <Text
            variant={isCompact ? 'label' : 'bodyStrong'}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </View>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: SIZE.button,
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
    },
    primary: {},
    // The border takes its width from the padding, so that all variants have one height.
    outline: {
      paddingVertical: SPACING.sm - 1,
      borderWidth: 1,
      borderColor: palette.gradientStart,
    },
    destructive: { backgroundColor: palette.danger },
    text: { minHeight: SIZE.touchTarget },
    compact: { minHeight: SIZE.touchTarget },
    iconOnly: { width: SIZE.button },
    disabled: { borderColor: palette.neutralContainer, backgroundColor: palette.neutralContainer },
    labelRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    label: { flexShrink: 1 },
  });
