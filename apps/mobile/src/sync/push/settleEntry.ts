import type { ApiErrorBody, RejectionCode } from '@tiedown/domain';

import type { OutboxEntry } from '../outboxEntry';
import { isPastRetention } from '../retention';

/** What a restored server answers while it lacks a move, an edit or a record from another phone. */
const MISSING_WORK_CODES: string[] = [
  'move_not_found',
  'record_not_found',
  'revision_conflict',
  'forbidden',
] satisfies RejectionCode[];

function shouldWait({ resendStartedAt }: OutboxEntry, error: ApiErrorBody, now: string): boolean {
  return (
    resendStartedAt !== null &&
    MISSING_WORK_CODES.includes(error.code) &&
    !isPastRetention(resendStartedAt, now)
  );
}

/**
 * Returns the entry after the server's answer. It stays pending if it waits for another phone.
 *
 * @param error Null if the server applied the item.
 */
export function settleEntry(
  entry: OutboxEntry,
  error: ApiErrorBody | null,
  now: string,
): OutboxEntry {
  const answeredEntry = { ...entry, attempts: entry.attempts + 1, lastError: error };
  if (error && shouldWait(entry, error, now)) return answeredEntry;

  return { ...answeredEntry, status: error ? 'failed' : 'applied', resendStartedAt: null };
}
