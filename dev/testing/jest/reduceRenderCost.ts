// Removes work that Jest repeats for each element or component, and that no test observes.
import { jest } from '@jest/globals';
import once from 'lodash/once.js';

const REACT_INTERNALS_KEY = '__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE';

/**
 * React's development build captures a stack trace for each element, for the DevTools, until its
 * counter reaches a limit. It has no option to disable that.
 */
function disableOwnerStacks(): void {
  const react = jest.requireActual<Record<typeof REACT_INTERNALS_KEY, object>>('react');

  Object.defineProperty(react[REACT_INTERNALS_KEY], 'recentlyCreatedOwnerStacks', {
    get: () => Infinity,
    set: () => undefined,
  });
}

/** Each export of React Native is a getter that calls `require`, which is slow in Jest. */
function cacheReactNativeExports(): void {
  const reactNative = jest.requireActual<object>('react-native');
  const descriptors: Record<string, { get?: () => unknown }> =
    Object.getOwnPropertyDescriptors(reactNative);

  for (const [name, { get }] of Object.entries(descriptors)) {
    if (get) Object.defineProperty(reactNative, name, { get: once(get) });
  }
}

disableOwnerStacks();
cacheReactNativeExports();

// React Native's mock records each call, and React reads the time for every component.
performance.now = Date.now;
