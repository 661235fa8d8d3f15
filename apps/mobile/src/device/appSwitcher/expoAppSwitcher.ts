import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcher } from './types';

const MAX_BLUR_INTENSITY = 1;

export const expoAppSwitcher: AppSwitcher = {
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }

    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
