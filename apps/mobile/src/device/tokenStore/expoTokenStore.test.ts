import * as SecureStore from 'expo-secure-store';

import { expoTokenStore } from './expoTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores the token so that a locked phone can read it', async () => {
  await expoTokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects on a read error instead of reporting no token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(expoTokenStore.readToken()).rejects.toThrow('not allowed');
});
