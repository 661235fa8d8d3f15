import * as Sentry from '@sentry/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { expoAppSwitcher } from './appSwitcher/expoAppSwitcher';
import { expoBiometrics } from './biometrics/expoBiometrics';
import { startCrashReports } from './crashReports/sentry';
import { expoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { expoLinks } from './links/expoLinks';
import { expoSharing } from './sharing/expoSharing';
import { expoViewCapture } from './viewCapture/expoViewCapture';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    size = 3;
    bytes = async () => Uint8Array.of(86, 73, 78);

    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));

describe('links', () => {
  test.each([
    ['+1 (214) 555-0100', 'tel:+12145550100'],
    ['214.555.0100 ext. 12', 'tel:2145550100,12'],
  ])('dials %s as %s', async (phone, expectedUrl) => {
    await expoLinks.dialPhone(phone);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test.each([
    [{ lat: 32.7, lon: -96.8 }, '32.7,-96.8'],
    [{ address: 'A&B #4' }, 'A%26B%20%234'],
  ])("opens %j in the platform's maps app", async (destination, query) => {
    await expoLinks.openMaps(destination);

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: `maps://?daddr=${query}&dirflg=d`, android: `geo:0,0?q=${query}` }),
    );
  });
});

describe('sharing', () => {
  const download = {
    url: 'https://tiedown.example/documents/1',
    token: 'secret',
    fileName: 'TD-1001.pdf',
    mimeType: 'application/pdf',
  };

  test('downloads with the bearer token, replacing an earlier file', async () => {
    await expoSharing.shareDownload(download);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(download.url, expect.any(File), {
      headers: { Authorization: 'Bearer secret' },
      idempotent: true,
    });
  });

  test('shares the download under fileName', async () => {
    await expoSharing.shareDownload(download);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/TD-1001.pdf', {
      mimeType: 'application/pdf',
    });
  });

  test('shares nothing when the download fails', async () => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error('response has status 404'));

    await expect(expoSharing.shareDownload(download)).rejects.toThrow('404');

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('document picker', () => {
  test("reads the picked document's bytes", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'moves.csv', uri: 'file:///cache/1' }] });

    const document = await expoDocumentPicker.pickDocument(['text/csv']);

    expect(await document.readBytes()).toEqual(Uint8Array.of(86, 73, 78));
  });

  test('has no document when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickDocument(['text/csv'])).toBeNull();
  });
});

describe('biometrics', () => {
  const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;

  test.each([
    ['face', true, [FACIAL_RECOGNITION]],
    ['fingerprint', true, [FINGERPRINT, FACIAL_RECOGNITION]],
    [null, false, [FINGERPRINT]],
  ])('reports the enrolled method %s', async (expectedMethod, isEnrolled, types) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await expoBiometrics.getEnrolledMethod()).toBe(expectedMethod);
  });

  test('does not authenticate a user who cancels', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({
      success: false,
      error: 'user_cancel',
    });

    expect(await expoBiometrics.authenticate({ promptMessage: 'Unlock' })).toBe(false);
  });
});

describe('app switcher', () => {
  test.each([
    [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
    [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
  ])("calls the platform's function for isHidden = %s", async (isHidden, functionNames) => {
    await expoAppSwitcher.setPreviewHidden(isHidden);

    expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
  });
});

describe('view capture', () => {
  test.each(['/tmp/view.png', 'file:///tmp/view.png'])('returns %s as a URI', async (location) => {
    captureRef.mockResolvedValue(location);

    expect(await expoViewCapture.captureView({}, { format: 'png' })).toBe('file:///tmp/view.png');
  });

  test("converts the size from pixels to the platform's unit", async () => {
    captureRef.mockResolvedValue('/tmp/view.jpg');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await expoViewCapture.captureView({}, { format: 'jpg', size: { width: 1200, height: 900 } });

    const [, { width }] = captureRef.mock.lastCall;
    expect(width).toBe(Platform.select({ ios: 400, android: 1200 }));
  });
});

describe('crash reports', () => {
  function getSentryOptions(dsn) {
    startCrashReports(dsn);

    return Sentry.init.mock.lastCall[0];
  }

  test('are disabled without a DSN', () => {
    expect(getSentryOptions(undefined).enabled).toBe(false);
  });

  test('omit request data and serialised values', () => {
    const event = getSentryOptions().beforeSend({
      message: 'Request failed',
      request: { headers: { Authorization: 'Bearer secret' } },
      extra: { __serialized__: { password: 'secret', code: '123456' } },
    });

    expect(event).toEqual({ message: 'Request failed' });
  });

  test('omit console output', () => {
    expect(getSentryOptions().beforeBreadcrumb({ category: 'console' })).toBeNull();
  });

  test("omit the iOS SDK's own record of requests", () => {
    expect(getSentryOptions().enableNetworkBreadcrumbs).toBe(false);
  });

  test('omit query strings', () => {
    const breadcrumb = { category: 'xhr', data: { url: 'https://tiedown.example/geo/search?q=a' } };

    expect(getSentryOptions().beforeBreadcrumb(breadcrumb).data).toEqual({
      url: 'https://tiedown.example/geo/search',
    });
  });
});
