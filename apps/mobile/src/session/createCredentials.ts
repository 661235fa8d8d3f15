import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenStore } from '@/device/tokenStore/types';

export class TokenUnavailableError extends Error {
  override readonly name = 'TokenUnavailableError';
  /** An `unreadable` token, as on a locked phone, is read again later. A `missing` one is gone. */
  readonly reason: 'unreadable' | 'missing';

  constructor(reason: 'unreadable' | 'missing', cause?: unknown) {
    super(`session token is ${reason}`, { cause });
    this.reason = reason;
  }
}

export interface Credentials {
  /** `token` is null until it has been read. */
  store: StoreApi<{ token: string | null }>;
  /** @throws {TokenUnavailableError} */
  getToken: () => Promise<string>;
  /** Stops reading the token store, which may next hold another user's token. */
  detachTokenStore: () => void;
}

/**
 * Holds the token of one sign-in.
 *
 * @param initialToken Null to read the token from `tokenStore` when it is first needed.
 */
export function createCredentials(
  tokenStore: TokenStore,
  initialToken: string | null,
): Credentials {
  const store = createStore(() => ({ token: initialToken }));
  let isDetached = false;

  async function readToken(): Promise<string> {
    const token = await tokenStore.readToken().catch((error: unknown) => {
      throw new TokenUnavailableError('unreadable', error);
    });
    if (token === null || isDetached) throw new TokenUnavailableError('missing');

    store.setState({ token });

    return token;
  }

  return {
    store,
    getToken: async () => store.getState().token ?? readToken(),
    detachTokenStore: () => {
      isDetached = true;
    },
  };
}
