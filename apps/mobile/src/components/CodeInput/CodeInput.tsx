import { CODE_LENGTH } from '@tiedown/domain';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldMessage } from '@/components/FieldMessage';
import { Text } from '@/components/Text';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  useStyles,
} from '@/constants/theme';

/** Keeps the boxes about square on a tablet. */
const MAX_WIDTH = 400;

interface CodeInputProps {
  /** What a screen reader announces. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when the last digit is typed or a whole code is pasted. */
  onComplete?: (code: string) => unknown;
  error?: string | null;
}

/** Six boxes under one invisible input, so that pasting and the system's code autofill work. */
export function CodeInput({ label, value, onChangeText, onComplete, error }: CodeInputProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function changeCode(text: string) {
    // Digits typed or pasted after a rejected code replace it.
    const newText = error && text.length > CODE_LENGTH ? text.replace(value, '') : text;
    const code = newText.replace(/\D/g, '').slice(0, CODE_LENGTH);

    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <View style={styles.container}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.activeBox,
              Boolean(error) && styles.invalidBox,
            ]}
          >
            <Text variant="display" isTabular maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
              {value.charAt(index)}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label={label}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
    boxes: { flexDirection: 'row', gap: SPACING.sm },
    box: {
      flex: 1,
      height: SIZE.field,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.input,
      backgroundColor: palette.card,
    },
    activeBox: { borderWidth: 2, borderColor: palette.primary },
    invalidBox: { borderColor: palette.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      color: 'transparent',
    },
  });
