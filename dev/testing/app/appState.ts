import { jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

// React Native's own mock never calls its listeners.
jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);

  return { remove: () => listeners.delete(listener) };
});

export function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  for (const listener of [...listeners]) listener(appState);
}
