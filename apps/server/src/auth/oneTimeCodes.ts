import { randomInt, randomUUID } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@tiedown/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { ApiError } from '../errors';
import type { AuthOptions, SessionOptions } from './authOptions';
import type { OneTimeCode } from './authRepository';
import { buildCodeEmail } from './codeEmail';
import {
  countAttempt,
  limitClientFailures,
  limitFailures,
  type RateLimit,
  refundAttempt,
  toClientKey,
} from './rateLimits';
import { hashSecret, verifySecret } from './secrets';

const ADDRESS_REQUEST_LIMIT: RateLimit = {
  name: 'code requests per address',
  maxCount: 5,
  windowMinutes: minutesInHour,
};

// A redeemed code is refunded, so that a whole fleet can sign in from one office network.
const CLIENT_REQUEST_LIMIT: RateLimit = {
  name: 'unredeemed code requests per client',
  maxCount: 50,
  windowMinutes: minutesInHour,
};

const ADDRESS_FAILURE_LIMIT: RateLimit = {
  name: 'wrong codes per address',
  maxCount: 15,
  windowMinutes: minutesInDay,
};

const CODE_FAILURE_LIMIT: RateLimit = {
  name: 'attempts per code',
  maxCount: 5,
  windowMinutes: CODE_LIFETIME_MINUTES,
  errorCode: 'code_locked',
};

function buildInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or already used');
}

/**
 * Emails a new code. It reads no account, so every address gets the same response in the same
 * time. The email is no job, because a job's data would store the code unhashed.
 */
export async function sendCode(
  options: AuthOptions,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { authRepository, clock, mailer } = options;

  await countAttempt(options, CLIENT_REQUEST_LIMIT, toClientKey(clientAddress));
  await countAttempt(options, ADDRESS_REQUEST_LIMIT, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await authRepository.saveCode({
    id: randomUUID(),
    email,
    codeHash: await hashSecret(code),
    expiresAt: addMinutes(clock.getCurrentTime(), CODE_LIFETIME_MINUTES).toISOString(),
  });

  try {
    await mailer.sendMail(buildCodeEmail(email, code));
  } catch (error) {
    await refundAttempt(options, ADDRESS_REQUEST_LIMIT, email);
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the email', {
      cause: error,
    });
  }
}

/** Returns the stored code that `code` matches. It stays valid until `redeemCode` deletes it. */
export function verifyCode(
  options: SessionOptions,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): Promise<OneTimeCode> {
  const { authRepository, clock } = options;

  async function matchStoredCode(): Promise<OneTimeCode> {
    const storedCode = await authRepository.findCode(email, clock.getCurrentTime().toISOString());
    if (storedCode) await countAttempt(options, CODE_FAILURE_LIMIT, storedCode.id);

    const isMatch = await verifySecret(code, storedCode?.codeHash);
    if (!storedCode || !isMatch) throw buildInvalidCodeError();

    await refundAttempt(options, CODE_FAILURE_LIMIT, storedCode.id);
    return storedCode;
  }

  return limitClientFailures(options, clientAddress, () =>
    limitFailures(options, ADDRESS_FAILURE_LIMIT, email, matchStoredCode),
  );
}

/** Call it in the transaction that starts the session. Of concurrent calls, only one succeeds. */
export async function redeemCode(
  options: SessionOptions,
  storedCode: OneTimeCode,
  clientAddress: string,
): Promise<void> {
  const isDeleted = await options.authRepository.deleteCode(storedCode);
  if (!isDeleted) throw buildInvalidCodeError();

  await refundAttempt(options, CLIENT_REQUEST_LIMIT, toClientKey(clientAddress));
}
