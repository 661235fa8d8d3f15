import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the native splash screen, which the entry point holds, once `isVisible` is false. */
export function useSplashScreen({ isVisible }: { isVisible: boolean }): void {
  useEffect(() => {
    if (!isVisible) SplashScreen.hide();
  }, [isVisible]);
}
