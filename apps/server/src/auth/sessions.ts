import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';

import type { SessionOptions } from './authOptions';
import type { Session, SessionRecord } from './authRepository';
import { createToken, hashToken } from './tokens';

const SESSION_IDLE_TIMEOUT_DAYS = 90;

/** How long a process may rely on a session that it holds. A revocation is announced by an event. */
export const ACCESS_CHECK_INTERVAL_MS = 10 * 60_000;

/** Returns the token of a new session. Only its hash is stored. */
export async function startSession(
  { authRepository, clock }: SessionOptions,
  userId: string,
  signInMethod: SessionRecord['signInMethod'] = 'password',
): Promise<string> {
  const token = createToken();
  const now = clock.getCurrentTime();

  await authRepository.insertSession({
    tokenHash: hashToken(token),
    userId,
    signInMethod,
    createdAt: now.toISOString(),
    expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS).toISOString(),
  });

  return token;
}

/** Returns the session of `token` if it is valid, and postpones its expiry at most once a day. */
export async function authenticateToken(
  { authRepository, clock }: SessionOptions,
  token: string,
): Promise<Session | undefined> {
  const now = clock.getCurrentTime();
  const session = await authRepository.findSession(hashToken(token), now.toISOString());

  if (session && isBefore(session.expiresAt, addDays(now, SESSION_IDLE_TIMEOUT_DAYS - 1))) {
    const expiresAt = addDays(now, SESSION_IDLE_TIMEOUT_DAYS).toISOString();
    await authRepository.extendSession(session.tokenHash, expiresAt);
  }

  return session;
}
