import { userSchema } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import type { SignedInUser } from '../../api/apiUser';
import type { NetworkState } from '../../fakes/createFakeNetwork';
import type { appLifecycle } from '../../preview/appLifecycle';
import type { PreviewPhone } from '../../preview/createPhone';
import { PHONE_PATH } from '../../preview/phoneWindow';
import type { BrowserDevice } from './openDevice';

type Controls = PreviewPhone['controls'];

export type BrowserPhone = ReturnType<typeof bindPhone>;

function bindControl<Name extends keyof Controls>(page: Page, name: Name) {
  return (...args: Parameters<Controls[Name]>) =>
    page.evaluate<undefined>(`window.phone.controls.${name}(...${JSON.stringify(args)})`);
}

/** Returns the functions that control the app in the page of `device`. */
export function bindPhone({ page, errors }: BrowserDevice) {
  const controls = {
    navigate: bindControl(page, 'navigate'),
    goBack: bindControl(page, 'goBack'),
    syncNow: bindControl(page, 'syncNow'),
    setNetworkState: bindControl(page, 'setNetworkState'),
    setStorageState: bindControl(page, 'setStorageState'),
    setPermission: bindControl(page, 'setPermission'),
    foregroundApp: bindControl(page, 'foregroundApp'),
    setPosition: bindControl(page, 'setPosition'),
    showBarcode: bindControl(page, 'showBarcode'),
    setPhotoSubject: bindControl(page, 'setPhotoSubject'),
    setFontScale: bindControl(page, 'setFontScale'),
    setLanguage: bindControl(page, 'setLanguage'),
    tapLastNotification: bindControl(page, 'tapLastNotification'),
    setUserRecognised: bindControl(page, 'setUserRecognised'),
  };

  function runLifecycleStep(name: keyof typeof appLifecycle) {
    return page.evaluate<undefined>(`window.appLifecycle.${name}(window.phone)`);
  }

  async function waitForNavigator(): Promise<void> {
    await page.waitForFunction('window.phone?.navigationRef.isReady()').catch((cause: unknown) => {
      throw new Error(`The app did not start: ${errors.join('; ')}`, { cause });
    });
  }

  /** Loads the page. That keeps the databases, the files and the token, and resets the other fakes. */
  async function loadApp(): Promise<void> {
    await page.goto(`${String(process.env.PREVIEW_URL)}${PHONE_PATH}`);
    await waitForNavigator();
  }

  /** Signs `user` in, unless it is null. Only the state `online` lets the first pull finish. */
  async function startSession(user: SignedInUser | null, networkState: NetworkState = 'online') {
    const signIn = bindControl(page, 'signIn');

    await controls.setNetworkState(networkState);
    if (user) await signIn({ token: user.token, user: userSchema.parse(user) });
    if (networkState === 'online') await controls.syncNow();
  }

  /** Leaves an empty phone for `mountApp`. It loads the page only if the app is not running. */
  async function eraseApp(): Promise<void> {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    if (await page.evaluate('!window.phone')) await loadApp();
    await runLifecycleStep('erasePhone');
    errors.length = 0;
  }

  async function mountApp(): Promise<void> {
    await runLifecycleStep('mountApp');
    await waitForNavigator();
  }

  async function restartApp(): Promise<void> {
    await runLifecycleStep('restartApp');
    await waitForNavigator();
  }

  return { page, errors, ...controls, loadApp, startSession, eraseApp, mountApp, restartApp };
}
