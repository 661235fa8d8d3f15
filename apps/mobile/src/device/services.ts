import type { ComponentType } from 'react';

import type { DataServices } from '@/session/dataServices';

import type { AppSwitcher } from './appSwitcher/types';
import type { Biometrics } from './biometrics/types';
import type { Camera } from './camera/types';
import type { DatePickerProps } from './datePicker/types';
import type { DocumentPicker } from './documentPicker/types';
import type { Links } from './links/types';
import type { LocationService } from './location/types';
import type { Notifications } from './notifications/types';
import type { Preferences } from './preferences/types';
import type { Sharing } from './sharing/types';
import type { ViewCapture } from './viewCapture/types';
import type { WebViewProps } from './webView/types';

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services extends DataServices {
  appSwitcher: AppSwitcher;
  biometrics: Biometrics;
  camera: Camera;
  documentPicker: DocumentPicker;
  links: Links;
  location: LocationService;
  notifications: Notifications;
  preferences: Preferences;
  sharing: Sharing;
  viewCapture: ViewCapture;
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
