import './phone.css';

import { openExpoDatabase } from '@/device/database/openExpoDatabase';

import { appLifecycle, PhoneRoot } from './appLifecycle';
import { createPhone } from './createPhone';
import { createBrowserServices } from './device/createBrowserServices';
import { overrideFontScale } from './device/fontScale';

/** Starts the app on the browser's stand-ins, and resolves to its root component. */
export async function startPhone() {
  const apiUrl = window.testApiUrl ?? String(process.env.EXPO_PUBLIC_API_URL);
  overrideFontScale();

  window.appLifecycle = appLifecycle;
  window.phone = createPhone(await createBrowserServices(apiUrl, openExpoDatabase));
  appLifecycle.mountApp(window.phone);

  return PhoneRoot;
}
