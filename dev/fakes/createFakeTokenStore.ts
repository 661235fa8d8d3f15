import type { TokenStore } from '@/device/tokenStore/types';

interface FakeTokenStore extends TokenStore {
  /** While the store is locked, reading rejects, as the keychain does on a locked phone. */
  setLocked: (isLocked: boolean) => void;
}

export function createFakeTokenStore(): FakeTokenStore {
  let storedToken: string | null = null;
  let isStoreLocked = false;

  function storeToken(token: string | null): Promise<void> {
    storedToken = token;

    return Promise.resolve();
  }

  return {
    readToken: () =>
      isStoreLocked
        ? Promise.reject(new Error('User interaction is not allowed'))
        : Promise.resolve(storedToken),
    writeToken: storeToken,
    deleteToken: () => storeToken(null),
    setLocked: (isLocked) => {
      isStoreLocked = isLocked;
    },
  };
}
