import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { StorageFullError } from '@/database/StorageFullError';

import { asyncStoragePreferences } from './asyncStoragePreferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const FULL_DISK_MESSAGE = Platform.select({
  ios: 'Failed to write manifest file.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"',
  android: 'database or disk is full (code 13 SQLITE_FULL)',
});

test('reads a value that was written', async () => {
  await asyncStoragePreferences.setItem('language', 'es');

  expect(await asyncStoragePreferences.getItem('language')).toBe('es');
});

test.each(['setItem', 'removeItem'])('%s reports a full disk', async (methodName) => {
  AsyncStorage[methodName].mockRejectedValueOnce(new Error(FULL_DISK_MESSAGE));

  const write = asyncStoragePreferences[methodName]('language', 'es');

  await expect(write).rejects.toThrow(StorageFullError);
});
