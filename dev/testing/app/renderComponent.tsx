import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionProvider';

import { renderApp } from './renderApp';

const Stack = createNativeStackNavigator();

/** Starts a phone like `renderApp`, then shows `element` as its only screen. */
export async function renderComponent(
  element: ReactElement,
  ...args: Parameters<typeof renderApp>
) {
  const app = await renderApp(...args);

  await screen.unmountAsync();
  await renderAsync(
    <ServicesContext value={app.services}>
      <SessionProvider session={app.getSession()}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Component">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SessionProvider>
    </ServicesContext>,
  );

  return app;
}
