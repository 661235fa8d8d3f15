import type { SignInResponse } from '@tiedown/domain';

import { App } from '@/App';
import { applyLanguage } from '@/locales';
import { startProcess } from '@/startProcess';

import { createPhoneControls } from '../fakes/createPhoneControls';
import { createBrowserServices } from './device/createBrowserServices';
import { setPhotoSubject } from './device/drawnCamera';
import { overrideFontScale, setFontScale } from './device/fontScale';

export type PreviewPhone = Awaited<ReturnType<typeof createPhone>>;

/** Acts like a return from the system settings. react-native-web's AppState follows this event. */
function foregroundApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

async function createPhone(apiUrl: string) {
  const services = await createBrowserServices(apiUrl);
  const { session } = startProcess(services);
  const { controls, navigationRef, permissions } = createPhoneControls(services, () => session);
  const signIn = (response: SignInResponse) => session.signIn(response);

  return {
    services,
    session,
    navigationRef,
    permissions,
    controls: {
      ...controls,
      signIn,
      setStorageState: services.setStorageState,
      setPhotoSubject,
      foregroundApp,
      applyLanguage,
      setFontScale,
    },
  };
}

/** Starts the app on the browser's stand-ins, and resolves to its root component. */
export async function startPhone() {
  const phone = await createPhone(window.testApiUrl ?? String(process.env.EXPO_PUBLIC_API_URL));
  window.phone = phone;
  overrideFontScale();

  const { services, session, navigationRef } = phone;

  return () => <App services={services} session={session} navigationRef={navigationRef} />;
}
