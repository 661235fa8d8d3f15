import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { userSchema } from '@tiedown/domain';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import { AppState } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/device/services';
import { applyLanguage } from '@/locales';
import { startProcess } from '@/startProcess';

import type { SignedInUser } from '../../api/apiUser';
import type { NetworkState } from '../../fakes/createFakeNetwork';
import { createPhoneControls } from '../../fakes/createPhoneControls';
import type { AsyncControls } from '../asyncControls';
import { getBackendUrls } from '../backend/backendClient';
import { addTeardown } from '../jest/teardown';
import { setAppState } from './appState';
import { createTestServices } from './createTestServices';

export interface RenderAppOptions {
  /** Unless it is `online`, the app starts before its first pull. */
  networkState?: NetworkState;
  /** Replacements for single services, such as the clock. */
  services?: Partial<Services>;
  /** Sets up the fakes before the app starts. */
  prepareServices?: (services: ReturnType<typeof createTestServices>) => unknown;
}

/** Makes each control resolve once React has rendered its immediate result. */
function wrapInAct<Controls extends Record<string, (...args: never[]) => unknown>>(
  controls: Controls,
) {
  return mapValues(controls, (control) => async (...args: never[]) => {
    await act(async () => {
      await control(...args);
    });
  }) as AsyncControls<Controls>;
}

/** Throws until the app has rendered a screen and knows whether it is locked. */
function assertStarted(): void {
  // The default query checks the visibility of each match, which is slow.
  const options = { includeHiddenElements: true };

  if (screen.queryByTestId('cover-checking', options)) throw new Error('The app is still covered');
  screen.getAllByText(/./, options);
}

/** Starts the whole app on a new phone, signed in as `user` with a first pull done, or signed out. */
export async function renderApp(user: SignedInUser | null, options: RenderAppOptions = {}) {
  const { networkState = 'online' } = options;
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-phone-'));
  const services = createTestServices(getBackendUrls().apiUrl, directory);
  Object.assign(services, options.services);
  services.setNetworkState(networkState);
  await options.prepareServices?.(services);

  // An earlier test of the same file may have changed this module-level state.
  AppState.currentState = 'active';
  await applyLanguage(null);

  let appProcess = startProcess(services);
  const getSession = () => appProcess.session;
  const { controls, navigationRef } = createPhoneControls(services, getSession);
  let view: ReturnType<typeof render> | undefined;

  async function mountApp() {
    view = render(<App services={services} session={getSession()} navigationRef={navigationRef} />);
    await act(() => getSession().restore());
    await waitFor(assertStarted, { interval: 5 });
  }

  async function stopApp() {
    view?.unmount();
    await appProcess.stopProcess();
  }

  const closeApp = once(async () => {
    services.setNetworkState('offline');
    await stopApp();
    await fs.rm(directory, { recursive: true });
  });
  addTeardown(closeApp);

  if (user) await getSession().signIn({ token: user.token, user: userSchema.parse(user) });
  if (networkState === 'online') await controls.syncNow();
  await mountApp();

  return {
    ...wrapInAct({ ...controls, setAppState }),
    services,
    getSession,
    getRuntime: () => getSession().store.getState().runtime,
    getRoute: () => navigationRef.getCurrentRoute(),
    getNavigationState: () => navigationRef.getRootState(),
    /** Call before rendering a second phone. It also runs after the test. */
    closeApp,

    /** Starts a new process on the same databases, files, token, permissions and network state. */
    async restartApp() {
      await stopApp();
      appProcess = startProcess(services);
      await mountApp();
    },
  };
}
