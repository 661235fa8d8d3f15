import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorToken, usePalette } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  /** The default is 24. */
  size?: number;
  /** The default is `textPrimary`. */
  color?: ColorToken;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps) {
  const palette = usePalette();

  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
