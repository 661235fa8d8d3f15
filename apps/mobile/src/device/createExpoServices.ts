import { Platform } from 'react-native';

import { expoAppSwitcher } from './appSwitcher/expoAppSwitcher';
import { expoBiometrics } from './biometrics/expoBiometrics';
import { expoCamera } from './camera/expoCamera';
import { reportError } from './crashReports/sentry';
import { createExpoDataServices } from './createExpoDataServices';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { expoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { expoLinks } from './links/expoLinks';
import { expoLocation } from './location/expoLocation';
import { createExpoNotifications } from './notifications/expoNotifications';
import { asyncStoragePreferences } from './preferences/asyncStoragePreferences';
import type { Services } from './services';
import { expoSharing } from './sharing/expoSharing';
import { expoViewCapture } from './viewCapture/expoViewCapture';
import { ExpoWebView } from './webView/ExpoWebView';

export function createExpoServices(apiUrl: string): Services {
  return {
    ...createExpoDataServices(apiUrl),
    reportError,
    appSwitcher: expoAppSwitcher,
    biometrics: expoBiometrics,
    camera: expoCamera,
    documentPicker: expoDocumentPicker,
    links: expoLinks,
    location: expoLocation,
    notifications: createExpoNotifications(),
    preferences: asyncStoragePreferences,
    sharing: expoSharing,
    viewCapture: expoViewCapture,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    WebView: ExpoWebView,
  };
}
