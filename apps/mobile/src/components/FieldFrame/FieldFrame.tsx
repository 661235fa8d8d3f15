import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FieldMessage, type FieldMessageProps } from '@/components/FieldMessage';
import { Text } from '@/components/Text';
import {
  FONT_FAMILIES,
  type Palette,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useFontScale,
  useStyles,
} from '@/constants/theme';

const LABEL_TIMING = { duration: 120 };
const FLOATING_LABEL_SCALE = TEXT_VARIANTS.caption.fontSize / TEXT_VARIANTS.body.fontSize;
const RESTING_LABEL_OFFSET = 9;
const VERTICAL_PADDING = SPACING.sm;

interface FieldFrameProps extends FieldMessageProps {
  label: string;
  /** True while the field has a value or the focus. */
  isLabelFloating: boolean;
  isFocused?: boolean;
  /** The input or the value, styled with `useFieldValueStyle`. */
  children: ReactNode;
  /** A unit or a button inside the right edge. */
  trailing?: ReactNode;
}

/** Returns the style that sets a field's value under the floating label at any text size. */
export function useFieldValueStyle() {
  const fontScale = useFontScale();
  const paddingTop = VERTICAL_PADDING + TEXT_VARIANTS.caption.lineHeight * fontScale;
  const minHeight = paddingTop + TEXT_VARIANTS.body.lineHeight * fontScale + VERTICAL_PADDING;

  return [useStyles(createStyles).value, { paddingTop, minHeight }];
}

/** The outline, floating label and message that all fields share. */
export function FieldFrame({
  label,
  isLabelFloating,
  isFocused,
  children,
  trailing,
  ...messages
}: FieldFrameProps) {
  const styles = useStyles(createStyles);
  const restingOffset = RESTING_LABEL_OFFSET * useFontScale();
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLabelFloating ? 0 : restingOffset, LABEL_TIMING) },
      { scale: withTiming(isLabelFloating ? FLOATING_LABEL_SCALE : 1, LABEL_TIMING) },
    ],
  }));

  return (
    <View>
      <View style={styles.frame}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focused,
            Boolean(messages.error) && styles.invalid,
          ]}
        />
        <View style={styles.content}>
          <Animated.View
            aria-hidden
            style={[styles.label, isLabelFloating && styles.floatingLabel, labelStyle]}
          >
            <Text color="textSecondary" numberOfLines={1}>
              {label}
            </Text>
          </Animated.View>
          {children}
        </View>
        {trailing}
      </View>
      <FieldMessage {...messages} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flexDirection: 'row', alignItems: 'center', padding: 1 },
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.input,
      backgroundColor: palette.card,
    },
    focused: { borderWidth: 2, borderColor: palette.primary },
    invalid: { borderColor: palette.danger },
    content: { flex: 1 },
    label: {
      position: 'absolute',
      top: 7,
      left: SPACING.md,
      right: 0,
      transformOrigin: 'left top',
      pointerEvents: 'none',
    },
    // The label is laid out before it is scaled down, so it needs more than the field's width.
    floatingLabel: { right: '-25%' },
    value: {
      paddingHorizontal: SPACING.md,
      paddingBottom: VERTICAL_PADDING,
      fontFamily: FONT_FAMILIES.medium,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: palette.textPrimary,
    },
  });
