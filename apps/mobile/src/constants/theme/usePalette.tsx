import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@tiedown/domain';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { useColorScheme } from 'react-native';

const IsDarkThemeForcedContext = createContext(false);

/** Gives its children the dark palette whatever the system's theme, for camera and photo views. */
export function ForcedDarkTheme({ children }: PropsWithChildren) {
  return <IsDarkThemeForcedContext value>{children}</IsDarkThemeForcedContext>;
}

export function useIsDarkTheme(): boolean {
  const isDarkThemeForced = useContext(IsDarkThemeForcedContext);
  const colorScheme = useColorScheme();

  return isDarkThemeForced || colorScheme === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkTheme() ? DARK_PALETTE : LIGHT_PALETTE;
}
