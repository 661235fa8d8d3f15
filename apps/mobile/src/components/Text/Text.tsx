import { useContext } from 'react';
import { type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorToken, FONT_FAMILIES, TEXT_VARIANTS, usePalette } from '@/constants/theme';
import { splitDetails } from '@/formatting/joinDetails';

import { DetailsText } from './DetailsText';
import { MaxFontScaleContext } from './LimitedFontScale';
import { NativeTextContext } from './NativeTextContext';

/** Titles start large, so they grow less than body text, as the system's own do. */
const MAX_TITLE_FONT_SCALE = 1.6;

export interface TextProps extends Omit<NativeTextProps, 'onTextLayout'> {
  /** Size and weight. The default is `body`. */
  variant?: keyof typeof TEXT_VARIANTS;
  /** The default is `textPrimary`. */
  color?: ColorToken;
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for identifiers, money and times. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const palette = usePalette();
  const { NativeText } = useContext(NativeTextContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'display' || variant === 'title';
  const details = typeof textProps.children === 'string' ? splitDetails(textProps.children) : [];

  const nativeProps = {
    maxFontSizeMultiplier: isTitle ? Math.min(maxFontScale, MAX_TITLE_FONT_SCALE) : maxFontScale,
    style: [
      TEXT_VARIANTS[variant],
      { color: palette[color], textAlign: align },
      weight && { fontFamily: FONT_FAMILIES[weight] },
      isTabular && styles.tabular,
      style,
    ],
    ...textProps,
  };

  return details.length > 1 ? (
    <DetailsText {...nativeProps} details={details} />
  ) : (
    <NativeText {...nativeProps} />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
