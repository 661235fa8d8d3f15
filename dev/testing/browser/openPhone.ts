import type { Browser } from 'playwright-core';

import type { SignedInUser } from '../../api/apiUser';
import type { NetworkState } from '../../fakes/createFakeNetwork';
import { bindPhone } from './bindPhone';
import { type DeviceOptions, openDevice } from './openDevice';

interface PhoneOptions extends DeviceOptions {
  /** Unless it is `online`, the app starts before its first pull. */
  networkState?: NetworkState;
}

/** Starts the app on a new device, signed in as `user` with a first pull done, or signed out. */
export async function openPhone(
  browser: Browser,
  user: SignedInUser | null,
  options: PhoneOptions = {},
) {
  const phone = bindPhone(await openDevice(browser, options));
  await phone.loadApp();
  await phone.startSession(user, options.networkState);

  return phone;
}
