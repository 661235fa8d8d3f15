import { userSchema } from '@tiedown/domain';
import type { Browser, Page } from 'playwright-core';

import type { SignedInUser } from '../../api/apiUser';
import type { NetworkState } from '../../fakes/createFakeNetwork';
import { PHONE_PATH } from '../../preview/phoneWindow';
import type { PreviewPhone } from '../../preview/startPhone';
import { type BrowserDevice, type DeviceOptions, openDevice } from './openDevice';

type Controls = PreviewPhone['controls'];

interface PhoneOptions extends DeviceOptions {
  /** Unless it is `online`, the app starts before its first pull. */
  networkState?: NetworkState;
}

export type BrowserPhone = Awaited<ReturnType<typeof startApp>>;

function bindControl<Name extends keyof Controls>(page: Page, name: Name) {
  return (...args: Parameters<Controls[Name]>) =>
    page.evaluate<undefined>(`window.phone.controls.${name}(...${JSON.stringify(args)})`);
}

/** Starts the app on `device`, signed in as `user` with a first pull done, or signed out. */
export async function startApp(
  { page, errors }: BrowserDevice,
  user: SignedInUser | null,
  networkState: NetworkState = 'online',
) {
  const waitForNavigator = () => page.waitForFunction('window.phone?.navigationRef.isReady()');
  const phone = {
    page,
    errors,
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
    applyLanguage: bindControl(page, 'applyLanguage'),
    tapLastNotification: bindControl(page, 'tapLastNotification'),

    /** Keeps the databases, the files and the token, and resets the other fakes. */
    async restartApp() {
      await page.reload();
      await waitForNavigator();
    },
  };

  await page.goto(`${String(process.env.PREVIEW_URL)}${PHONE_PATH}`);
  await waitForNavigator().catch((cause: unknown) => {
    throw new Error(`The app did not start: ${errors.join('; ')}`, { cause });
  });

  await phone.setNetworkState(networkState);
  if (user) await bindControl(page, 'signIn')({ token: user.token, user: userSchema.parse(user) });
  if (networkState === 'online') await phone.syncNow();
  await waitForNavigator();

  return phone;
}

/** Starts the app on a new device. */
export async function openPhone(
  browser: Browser,
  user: SignedInUser | null,
  options: PhoneOptions = {},
) {
  return startApp(await openDevice(browser, options), user, options.networkState);
}
