import { createFakeAppSwitcher } from './createFakeAppSwitcher';
import { createFakeBiometrics } from './createFakeBiometrics';
import { type CameraSource, createFakeCamera } from './createFakeCamera';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSharing } from './createFakeSharing';

/** Builds the fakes that app tests and the browser preview share. */
export function createFakeDevice(cameraSource: CameraSource) {
  return {
    appSwitcher: createFakeAppSwitcher(),
    biometrics: createFakeBiometrics(),
    camera: createFakeCamera(cameraSource),
    links: createFakeLinks(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
  };
}
