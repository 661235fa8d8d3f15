import type { Clock } from '@/device/clock/types';

import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './createApiClient';

/** The slowest upload that still counts as progress: 10 kB/s. */
const MIN_UPLOAD_BYTES_PER_MS = 10;

interface Transfer {
  signal: AbortSignal;
  reportUpload: (sentByteCount: number) => void;
  reportDownload: () => void;
}

/**
 * Runs a request that may take long on a slow link, and aborts it after `REQUEST_TIMEOUT_MS`
 * without progress or when `stopSignal` fires.
 *
 * @throws {ApiError} `timeout`, if there was no progress.
 */
export async function runWithProgressTimeout<Response>(
  { clock, stopSignal }: { clock: Clock; stopSignal: AbortSignal },
  sendRequest: (transfer: Transfer) => Promise<Response>,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const startTimeMs = clock.now().getTime();
  let cancelTimer = clock.setTimer(abortRequest, REQUEST_TIMEOUT_MS);
  let isSettled = false;

  function restartTimer(extraMs: number): void {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;

    cancelTimer();
    cancelTimer = clock.setTimer(abortRequest, REQUEST_TIMEOUT_MS + extraMs);
  }

  // "Sent" bytes may still be in the socket's buffer, which drains without progress events.
  function reportUpload(sentByteCount: number): void {
    const elapsedMs = Math.max(0, clock.now().getTime() - startTimeMs);

    restartTimer(Math.max(0, sentByteCount / MIN_UPLOAD_BYTES_PER_MS - elapsedMs));
  }

  if (stopSignal.aborted) abortRequest();
  stopSignal.addEventListener('abort', abortRequest);

  try {
    const { signal } = controller;

    return await sendRequest({ signal, reportUpload, reportDownload: () => restartTimer(0) });
  } catch (error) {
    if (!controller.signal.aborted) throw error;

    throw new ApiError('timeout', `request made no progress for ${REQUEST_TIMEOUT_MS} ms`);
  } finally {
    isSettled = true;
    cancelTimer();
    stopSignal.removeEventListener('abort', abortRequest);
  }
}
