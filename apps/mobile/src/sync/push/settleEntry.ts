import type { ApiErrorBody, RejectionCode } from '@tiedown/domain';

import { listRows } from '@/database/documentTable';
import type { DataState } from '@/stores/dataState';

import { isMoveEdit, type OutboxEntry } from '../outboxEntry';
import { isPastRetention } from '../retention';

/** What a restored server answers while it lacks a move, an assignment or a record. */
const MISSING_WORK_CODES: string[] = [
  'move_not_found',
  'record_not_found',
  'forbidden',
] satisfies RejectionCode[];

function isEarlierEditMissing({ account, replica }: DataState, { item }: OutboxEntry): boolean {
  if (!isMoveEdit(item)) return false;

  const snapshot = replica.moves.get(item.payload.id);
  const isSnapshotCurrent = snapshot?.scope === 'synced' && !account.hasMore;

  return !isSnapshotCurrent || snapshot.move.revision <= item.payload.revision;
}

function shouldStayPending(
  state: DataState,
  entry: OutboxEntry,
  code: string,
  now: string,
): boolean {
  if (entry.resendStartedAt === null || isPastRetention(entry.resendStartedAt, now)) return false;

  return code === 'revision_conflict'
    ? isEarlierEditMissing(state, entry)
    : MISSING_WORK_CODES.includes(code);
}

/**
 * Takes a refused edit out of the `revision` of the edits that follow it. Otherwise one of them could
 * match the revision that another dispatcher's edit produced, and overwrite that edit unseen.
 */
function rebaseLaterEdits({ replica }: DataState, refusedEntry: OutboxEntry): OutboxEntry[] {
  if (!isMoveEdit(refusedEntry.item)) return [];

  return listRows(replica.outbox).flatMap((entry) => {
    const { id, item, targetId, status } = entry;
    const isLater =
      id !== refusedEntry.id && targetId === refusedEntry.targetId && status === 'pending';
    if (!isLater || !isMoveEdit(item)) return [];

    const revision = Math.max(1, item.payload.revision - 1);
    return { ...entry, item: { ...item, payload: { ...item.payload, revision } } };
  });
}

/**
 * Lists the entries that the server's answer for `entry` changes. An entry stays pending while it
 * waits for another phone's resend.
 *
 * @param error Null if the server applied the item.
 */
export function settleEntry(
  state: DataState,
  entry: OutboxEntry,
  error: ApiErrorBody | null,
  now: string,
): OutboxEntry[] {
  const attemptedEntry = { ...entry, attempts: entry.attempts + 1, lastError: error };

  if (!error) return [{ ...attemptedEntry, status: 'applied', resendStartedAt: null }];
  if (shouldStayPending(state, entry, error.code, now)) return [attemptedEntry];

  return [
    { ...attemptedEntry, status: 'failed', resendStartedAt: null },
    ...rebaseLaterEdits(state, entry),
  ];
}
