import { Text, type TextProps } from '@/components/Text';
import { ZERO_WIDTH_SPACE } from '@/constants/characters';
import { useIsNarrow } from '@/constants/theme';
import { getIdentifierSuffix } from '@/formatting';

/** At a larger scale a VIN would not fit the width of a small phone's card. */
const MAX_IDENTIFIER_FONT_SCALE = 1.5;

interface IdentifierProps {
  /** A VIN, hull number or tail number. */
  value: string;
  /** The default is `detail`. */
  variant?: TextProps['variant'];
}

/** Shows the last six characters in bold, because a yard finds a vehicle by them. */
export function Identifier({ value, variant = 'detail' }: IdentifierProps) {
  const suffix = getIdentifierSuffix(value);
  const isNarrow = useIsNarrow();

  return (
    <Text
      variant={variant}
      color="textSecondary"
      isTabular
      maxFontSizeMultiplier={MAX_IDENTIFIER_FONT_SCALE}
    >
      {value.slice(0, -suffix.length)}
      {/* Lets the line wrap before the suffix, which then stays whole. */}
      {isNarrow && ZERO_WIDTH_SPACE}
      <Text
        variant={variant}
        weight="bold"
        isTabular
        maxFontSizeMultiplier={MAX_IDENTIFIER_FONT_SCALE}
      >
        {suffix}
      </Text>
    </Text>
  );
}
