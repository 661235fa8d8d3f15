import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type PressHandler, Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, type Tone, useStyles } from '@/constants/theme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: PressHandler;
  /** By default a screen reader reads the texts of a pressable card. */
  accessibilityLabel?: string;
  /** Colours the border. The default is `neutral`. */
  tone?: Tone;
  /** Pass false for content that reaches the edges, such as list rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  tone = 'neutral',
  isPadded = true,
  style,
}: CardProps) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, styles[tone], isPadded && styles.padded, style];

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADIUS.card,
      backgroundColor: palette.card,
    },
    padded: { gap: SPACING.sm, padding: SPACING.md },
    neutral: { borderColor: palette.border },
    primary: { borderColor: palette.accent },
    success: { borderColor: palette.success },
    warning: { borderColor: palette.warning },
    danger: { borderColor: palette.danger },
    info: { borderColor: palette.info },
  });
