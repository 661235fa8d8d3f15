import { type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { NativeTextContext } from '@/components/Text';
import {
  FIXED_LAYOUT_FONT_SCALE,
  FONT_FAMILIES,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  TEXT_VARIANTS,
  useIsNarrow,
  usePalette,
  useStyles,
} from '@/constants/theme';

/** The narrowest screen that has room for a placeholder of several words. */
const FULL_PLACEHOLDER_WIDTH = 320;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Says what can be searched for. It is also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const { NativeTextInput } = useContext(NativeTextContext);
  const isNarrow = useIsNarrow();
  const { width, fontScale } = useWindowDimensions();

  return (
    <View style={styles.frame}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <NativeTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={width < FULL_PLACEHOLDER_WIDTH * fontScale ? t('actions.search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={[styles.input, isNarrow && styles.narrowInput]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('actions.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.input,
      backgroundColor: palette.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACING.sm,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: palette.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    narrowInput: { fontSize: TEXT_VARIANTS.detail.fontSize },
  });
