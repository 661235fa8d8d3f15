import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoAppSwitcher } from './expoAppSwitcher';

jest.mock('expo-screen-capture');

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])("calls the platform's function for isHidden = %s", async (isHidden, functionNames) => {
  await expoAppSwitcher.setPreviewHidden(isHidden);

  expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});
