import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

// Expo evaluates this file without a bundler, so it cannot import the palette.
const BRAND_COLOR = '#00655D';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';
const DARK_BACKGROUND_COLOR = '#0E1514';

const NOTIFICATION_ICON = './assets/notification-icon.png';

const ENGLISH_USAGE_TEXTS = {
  NSCameraUsageDescription:
    'Tiedown uses the camera to scan VIN barcodes and to photograph vehicles and receipts.',
  NSFaceIDUsageDescription: 'Tiedown uses Face ID to unlock the app.',
  NSLocationWhenInUseUsageDescription:
    'Tiedown records where you check in and take photos, and shows dispatch your position during a move.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Tiedown shows dispatch your position during a move, also while the app is in the background.',
  // expo-location links Core Motion, so App Store Connect refuses a build without this text.
  NSMotionUsageDescription: 'Tiedown does not read your motion or fitness activity.',
};

const SPANISH_USAGE_TEXTS: typeof ENGLISH_USAGE_TEXTS = {
  NSCameraUsageDescription:
    'Tiedown usa la cámara para escanear códigos VIN y fotografiar vehículos y recibos.',
  NSFaceIDUsageDescription: 'Tiedown usa Face ID para desbloquear la app.',
  NSLocationWhenInUseUsageDescription:
    'Tiedown guarda dónde registras tu llegada y tomas fotos, y muestra tu posición a despacho durante un traslado.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Tiedown muestra tu posición a despacho durante un traslado, también con la app en segundo plano.',
  NSMotionUsageDescription: 'Tiedown no lee tu movimiento ni tu actividad física.',
};

/** Removes remote push and background fetch, which two libraries' plugins always add. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];

    return mod;
  });

  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];

    return mod;
  });
};

/** Connecting a Bluetooth scanner changes `navigation`, which by default restarts the activity. */
const withNavigationConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));

    attributes['android:configChanges'] = [...configChanges.add('navigation')].join('|');

    return mod;
  });

const config: ExpoConfig = {
  name: 'Tiedown',
  slug: 'tiedown',
  version: '1.0.0',
  scheme: 'tiedown',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_USAGE_TEXTS }, es: { ios: SPANISH_USAGE_TEXTS } },
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  },
  ios: {
    bundleIdentifier: 'app.tiedown.mobile',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...ENGLISH_USAGE_TEXTS,
      // Linking.canOpenURL answers only for the schemes listed here.
      LSApplicationQueriesSchemes: ['tel'],
      // Plain HTTP is allowed only on the local network, for the development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.tiedown.mobile',
    // A backup would copy customers' data and signatures to the driver's own cloud account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager delivers locations through a persisted job.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-local-authentication',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
};

export default withNavigationConfigChange(withoutUnusedIosCapabilities(config));
