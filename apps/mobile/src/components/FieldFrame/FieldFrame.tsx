import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, type FieldMessageProps } from '@/components/FieldMessage';
import { Text } from '@/components/Text';
import {
  FONT_FAMILIES,
  type Palette,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useFontScale,
  useHasLargeText,
  useStyles,
} from '@/constants/theme';

import { FloatingLabel } from './FloatingLabel';

const VERTICAL_PADDING = SPACING.sm;

interface FieldFrameProps extends FieldMessageProps {
  label: string;
  /** True while the field has a value or the focus. */
  isLabelFloating: boolean;
  isFocused?: boolean;
  /** Draws the error outline for a caller that renders the error message itself. */
  isInvalid?: boolean;
  /** The input or the value, styled with `useFieldValueStyle`. */
  children: ReactNode;
  /** A unit or a button inside the right edge. */
  trailing?: ReactNode;
}

/** Returns the style that sets a field's value under the floating label at any text size. */
export function useFieldValueStyle(isMultiline = false) {
  const fontScale = useFontScale();
  const labelHeight = useHasLargeText() ? 0 : TEXT_VARIANTS.caption.lineHeight * fontScale;
  const paddingTop = VERTICAL_PADDING + labelHeight;
  const minHeight = paddingTop + TEXT_VARIANTS.body.lineHeight * fontScale + VERTICAL_PADDING;

  // Multiline text would scroll through a padding, and so under the label.
  const position = isMultiline
    ? { marginTop: paddingTop, paddingTop: 0 }
    : { paddingTop, minHeight };

  return [useStyles(createStyles).value, position];
}

/** Every field's outline, label and message. In large text the label is above, where it can wrap. */
export function FieldFrame({
  label,
  isLabelFloating,
  isFocused,
  isInvalid,
  children,
  trailing,
  ...messages
}: FieldFrameProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();

  return (
    <View>
      {hasLargeText && (
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.outerLabel}>
          {label}
        </Text>
      )}
      <View style={styles.frame}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focused,
            (Boolean(messages.error) || isInvalid) && styles.invalid,
          ]}
        />
        <View style={styles.content}>
          {!hasLargeText && <FloatingLabel label={label} isFloating={isLabelFloating} />}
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
    outerLabel: { paddingBottom: SPACING.xs },
    value: {
      paddingHorizontal: SPACING.md,
      paddingBottom: VERTICAL_PADDING,
      fontFamily: FONT_FAMILIES.medium,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: palette.textPrimary,
    },
  });
