import type { LoginRequest, SignInResponse } from '@tiedown/domain';

import { ApiError } from '../errors';
import type { SessionOptions } from './authOptions';
import type { Account } from './authRepository';
import { limitClientFailures, limitFailures, type RateLimit } from './rateLimits';
import { verifySecret } from './secrets';
import { startSession } from './sessions';

/** A user whose password is locked by someone else's guesses can still sign in with a code. */
export const PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'wrong passwords per address',
  maxCount: 10,
  windowMinutes: 15,
};

function buildInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is wrong');
}

async function verifyCredentials(
  { authRepository }: SessionOptions,
  { email, password }: LoginRequest,
): Promise<Account> {
  const account = await authRepository.findAccount(email);

  const isMatch = await verifySecret(password, account?.passwordHash);
  if (!account || !isMatch) throw buildInvalidCredentialsError();

  return account;
}

export async function signInWithPassword(
  options: SessionOptions,
  credentials: LoginRequest,
  clientAddress: string,
): Promise<SignInResponse> {
  const { passwordHash } = await limitClientFailures(options, clientAddress, () =>
    limitFailures(options, PASSWORD_FAILURE_LIMIT, credentials.email, () =>
      verifyCredentials(options, credentials),
    ),
  );

  return options.authRepository.runInTransaction(async (authRepository) => {
    // A password change during the verification would not have revoked this session.
    const account = await authRepository.findAccount(credentials.email);
    if (account?.passwordHash !== passwordHash) throw buildInvalidCredentialsError();

    const { user } = account;
    if (!user.active) throw new ApiError('no_org', 'the user is deactivated');

    return { token: await startSession({ ...options, authRepository }, user.id, 'password'), user };
  });
}
