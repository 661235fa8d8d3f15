import { MAX_SYNCED_MESSAGE_COUNT } from '@tiedown/domain';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { listIds, listRows } from '@/database/documentTable';

import { getSyncStatus } from './changes';
import { isUnreconciled, type OutboxEntry } from './outboxEntry';
import type { MoveSnapshot, Replica, ReplicaPatch } from './replica';

/** How long synced work is kept, so that it can be resent to a server restored from a backup. */
export const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export function isPastRetention(timestamp: string, now: string): boolean {
  return Date.parse(now) - Date.parse(timestamp) > RETENTION_MS;
}

/** Deletes `entries`, and those of their uploads that no other entry refers to. */
export function buildEntryDeletionPatch({ outbox }: Replica, entries: OutboxEntry[]) {
  const listFileIds = (rows: OutboxEntry[]) => rows.flatMap((entry) => entry.fileIds);
  const keptEntries = difference(listRows(outbox), entries);

  return {
    outbox: { deletedIds: listIds(entries) },
    uploads: { deletedIds: difference(listFileIds(entries), listFileIds(keptEntries)) },
  };
}

/** Lists the moves in `scope` that no pending, applied or failed item needs. */
export function listUnneededMoveIds(replica: Replica, scope: MoveSnapshot['scope']): string[] {
  const snapshots = listRows(replica.moves).filter((snapshot) => snapshot.scope === scope);
  const entries = listRows(replica.outbox).filter(isUnreconciled);

  return difference(
    listIds(snapshots),
    entries.map((entry) => entry.targetId),
  );
}

/** Lists the read messages that are older than the latest `MAX_SYNCED_MESSAGE_COUNT`. */
function listExpiredMessageIds({ messages }: Replica): string[] {
  if (messages.size <= MAX_SYNCED_MESSAGE_COUNT) return [];

  const olderMessages = sortBy(listRows(messages), 'sentAt').slice(0, -MAX_SYNCED_MESSAGE_COUNT);

  return listIds(olderMessages.filter((message) => message.readAt !== null));
}

/** Runs only after a complete pull, which shows that the server still has what it acknowledged. */
export function buildRetentionPatch(replica: Replica, now: string): ReplicaPatch {
  const expiredEntries = listRows(replica.outbox).filter(
    (entry) =>
      entry.reconciledAt !== null &&
      isPastRetention(entry.reconciledAt, now) &&
      getSyncStatus(entry, replica.uploads) === 'synced',
  );
  const expiredNotices = listRows(replica.notices).filter(
    (notice) => notice.isSeen && isPastRetention(notice.createdAt, now),
  );

  return {
    ...buildEntryDeletionPatch(replica, expiredEntries),
    moves: { deletedIds: listUnneededMoveIds(replica, 'withdrawn') },
    messages: { deletedIds: listExpiredMessageIds(replica) },
    notices: { deletedIds: listIds(expiredNotices) },
  };
}
