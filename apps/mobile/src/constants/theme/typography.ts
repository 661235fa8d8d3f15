import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

/** Every font that has to load before the first screen. */
export const FONT_ASSETS: Record<string, FontSource> = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

/** The text scale limit of bars and badges, whose size cannot grow with their text. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;
