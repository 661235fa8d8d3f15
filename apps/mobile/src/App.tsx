import '@/locales';

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { FONT_ASSETS } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionProvider';
import type { Services } from '@/device/services';
import { RootNavigator, type RootNavigatorProps } from '@/navigation/RootNavigator';
import type { Session } from '@/session/createSession';

interface AppProps extends RootNavigatorProps {
  services: Services;
  /** From `startProcess(services)`. */
  session: Session;
}

export function App({ services, session, navigationRef }: AppProps) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);

  // Android first copies each font to the cache, which fails on a full disk.
  useEffect(() => {
    if (fontError) services.reportError(fontError);
  }, [fontError, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary onError={services.reportError}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <SessionProvider session={session}>
                {hasLoadedFonts || fontError ? (
                  <RootNavigator navigationRef={navigationRef} />
                ) : null}
              </SessionProvider>
            </ServicesContext>
          </KeyboardProvider>
          <ToastHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
