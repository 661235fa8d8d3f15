import { LRUCache } from 'lru-cache';

import type { AuthOptions } from './authOptions';
import type { Session } from './authRepository';
import { ACCESS_CHECK_INTERVAL_MS, authenticateToken } from './sessions';

const MAX_SESSION_COUNT = 30_000;

/**
 * Creates an `authenticateToken` that remembers valid sessions. It forgets all of them when any
 * process announces a change of access, so a revocation applies within milliseconds, not at once.
 */
export function createSessionCache(options: Omit<AuthOptions, 'mailer'>) {
  const sessionsByToken = new LRUCache<string, Session>({
    max: MAX_SESSION_COUNT,
    ttl: ACCESS_CHECK_INTERVAL_MS,
  });
  let clearCount = 0;

  options.changeNotifier.subscribe(({ type }) => {
    if (type !== 'access_changed' && type !== 'reconnected') return;

    sessionsByToken.clear();
    clearCount += 1;
  });

  return async (token: string): Promise<Session | undefined> => {
    const cachedSession = sessionsByToken.get(token);
    if (cachedSession) return cachedSession;

    const initialClearCount = clearCount;
    const session = await authenticateToken(options, token);

    // A change that was announced during the lookup may have revoked this session.
    if (session && clearCount === initialClearCount) sessionsByToken.set(token, session);

    return session;
  };
}
