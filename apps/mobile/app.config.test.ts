import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';

let nativeFiles;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  nativeFiles = JSON.parse(output)._internal.modResults[Platform.OS];
});

if (Platform.OS === 'ios') {
  test('Info.plist has exactly the needed usage texts', () => {
    const usageTexts = Object.entries(nativeFiles.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan VIN barcodes'),
      NSFaceIDUsageDescription: expect.stringContaining('unlock'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('background'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('check in'),
      NSMotionUsageDescription: expect.stringContaining('does not read'),
      // expo-dev-client removes this text from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('Info.plist has location as its only background mode', () => {
    expect(nativeFiles.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('Info.plist requires TLS outside the local network', () => {
    expect(nativeFiles.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('Info.plist allows asking whether the device can dial', () => {
    expect(nativeFiles.infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  test('the app has no entitlements', () => {
    expect(nativeFiles.entitlements).toEqual({});
  });
} else {
  test('the activity handles the configuration changes of a connecting scanner', () => {
    const [activity] = nativeFiles.manifest.manifest.application[0].activity;

    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('the manifest requests exactly the needed permissions', () => {
    const permissions = nativeFiles.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
}
