import AsyncStorage from '@react-native-async-storage/async-storage';

import { rethrowStorageError } from '@/database/StorageFullError';

import type { Preferences } from './types';

export const asyncStoragePreferences: Preferences = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(rethrowStorageError),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(rethrowStorageError),
};
