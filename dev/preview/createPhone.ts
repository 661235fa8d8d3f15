import type { SignInResponse } from '@tiedown/domain';

import { startProcess } from '@/startProcess';

import { createPhoneControls } from '../fakes/createPhoneControls';
import type { BrowserServices } from './device/createBrowserServices';
import { setPhotoSubject } from './device/drawnCamera';
import { setFontScale } from './device/fontScale';
import { setLanguage } from './setLanguage';

export type PreviewPhone = ReturnType<typeof createPhone>;

/** Acts like a return from the system settings. react-native-web's AppState follows this event. */
function foregroundApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Starts the app's process on `services`, and builds the controls of their stand-ins. */
export function createPhone(services: BrowserServices) {
  const { session, stopProcess } = startProcess(services);
  const { controls, navigationRef, permissions } = createPhoneControls(services, () => session);

  return {
    services,
    session,
    stopProcess,
    navigationRef,
    permissions,
    controls: {
      ...controls,
      signIn: (response: SignInResponse) => session.signIn(response),
      setStorageState: services.setStorageState,
      setUserRecognised: (isRecognised: boolean) =>
        services.biometrics.setUserRecognised(isRecognised),
      setPhotoSubject,
      foregroundApp,
      applyLanguage: setLanguage,
      setLanguage,
      setFontScale,
    },
  };
}
