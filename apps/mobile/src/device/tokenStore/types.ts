export interface TokenStore {
  /** Resolves to null if no token is stored. Rejects while the store is locked. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
