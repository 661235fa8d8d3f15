import { type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, useFieldValueStyle } from '@/components/FieldFrame';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { MaxFontScaleContext, NativeTextContext, Text } from '@/components/Text';
import { SPACING, usePalette } from '@/constants/theme';

export interface TextFieldProps extends Omit<TextInputProps, 'value'>, FieldMessageProps {
  label: string;
  value: string | null | undefined;
  /** A unit inside the right edge, such as "mi". */
  suffix?: string;
  /** A button inside the right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input with a floating label. Its `placeholder` shows only while it has the focus. */
export function TextField({
  label,
  value,
  error,
  warning,
  hint,
  suffix,
  trailing,
  placeholder,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const { NativeTextInput } = useContext(NativeTextContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const valueStyle = useFieldValueStyle(inputProps.multiline);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelFloating={isFocused || Boolean(value)}
      isFocused={isFocused}
      error={error}
      warning={warning}
      hint={hint}
      trailing={
        suffix ? (
          <Text variant="detail" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : (
          trailing
        )
      }
    >
      <NativeTextInput
        aria-label={label}
        accessibilityHint={error ?? undefined}
        value={value ?? ''}
        placeholder={isFocused ? placeholder : undefined}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={maxFontScale}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[valueStyle, styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 72, maxHeight: 196, textAlignVertical: 'top' },
  suffix: { maxWidth: '50%', marginRight: SPACING.md },
});
