import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useIsDarkTheme, usePalette } from '@/constants/theme';

/** React Navigation paints these colours behind and between screens. */
export function useNavigationTheme(): Theme {
  const isDarkTheme = useIsDarkTheme();
  const palette = usePalette();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.card,
        text: palette.textPrimary,
        border: palette.border,
        notification: palette.danger,
      },
    }),
    [isDarkTheme, palette],
  );
}
