import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ipaddr from 'ipaddr.js';

import { ApiError, type ErrorCode } from '../errors';
import type { SessionOptions } from './authOptions';

/** A fixed-window limit. Its counters are in the database, so all server processes share them. */
export interface RateLimit {
  /** What is counted, such as `code requests per address`. Also the prefix of its counters' keys. */
  name: string;
  maxCount: number;
  windowMinutes: number;
  /** The default is `rate_limited`. */
  errorCode?: ErrorCode;
}

const CLIENT_FAILURE_LIMIT: RateLimit = {
  name: 'failed sign-ins per client',
  maxCount: 50,
  windowMinutes: 15,
};

function buildCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** An IPv6 client controls a whole /64 network, so that network counts as one client. */
export function toClientKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;

  const address = ipaddr.process(clientAddress);

  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${clientAddress}/64`).toString();
}

/** @throws {ApiError} If this attempt exceeds `limit` for `subject`. */
export async function countAttempt(
  { authRepository, clock }: SessionOptions,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { name, maxCount, windowMinutes, errorCode = 'rate_limited' } = limit;
  const now = clock.getCurrentTime();

  const { attemptCount, expiresAt } = await authRepository.incrementCounter(
    buildCounterKey(limit, subject),
    now.toISOString(),
    addMinutes(now, windowMinutes).toISOString(),
  );
  if (attemptCount <= maxCount) return;

  throw new ApiError(errorCode, `the limit is ${maxCount} ${name} in ${windowMinutes} minutes`, {
    retryAfterS: differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }),
  });
}

export function refundAttempt(
  { authRepository }: SessionOptions,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return authRepository.decrementCounter(buildCounterKey(limit, subject));
}

/**
 * Runs `attempt`, which counts against `limit` only if it rejects. It is counted first and
 * refunded on success, so that concurrent attempts cannot exceed the limit.
 */
export async function limitFailures<Result>(
  options: SessionOptions,
  limit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(options, limit, subject);
  const result = await attempt();
  await refundAttempt(options, limit, subject);

  return result;
}

/** Limits the failed sign-ins of one client, across every account and sign-in method. */
export function limitClientFailures<Result>(
  options: SessionOptions,
  clientAddress: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(options, CLIENT_FAILURE_LIMIT, toClientKey(clientAddress), attempt);
}
