import { MAX_PUSH_ITEM_COUNT } from '@tiedown/domain';

import { listRows } from '@/database/documentTable';

import { isMoveEdit, type OutboxEntry } from '../outboxEntry';
import type { Replica } from '../replica';

/**
 * A UTF-16 code unit takes at most 3 bytes, so a batch stays far below the server's body limit, and
 * a weak connection has little to repeat when it drops.
 */
const MAX_BATCH_CHARACTER_COUNT = 200_000;

const LOST_EDIT_TIMEOUT_MS = 60 * 60 * 1000;

/**
 * The server carries on after a rejected item. But a resent item may have to wait for another
 * phone's work, and a refused edit changes the base of later edits, so nothing may overtake either.
 */
function blocksLaterItems({ item, resendStartedAt }: OutboxEntry): boolean {
  return resendStartedAt !== null || isMoveEdit(item);
}

/**
 * True if a resent stop event followed an edit that the restored server has yet to get back. The
 * event could lock its stop against that edit. The wait is short, because evidence matters more.
 */
function isAheadOfLostEdit({ moves }: Replica, entry: OutboxEntry, now: Date): boolean {
  const { item, targetId, resendStartedAt } = entry;
  const snapshot = moves.get(targetId);
  if (resendStartedAt === null || snapshot?.scope !== 'synced') return false;

  return (
    'moveRevision' in item.payload &&
    (item.payload.moveRevision ?? 1) > snapshot.move.revision &&
    now.getTime() - Date.parse(resendStartedAt) < LOST_EDIT_TIMEOUT_MS
  );
}

/** Selects the next pending entries in order, leaving out those of `waitingTargetIds`. */
export function selectBatch(
  replica: Replica,
  waitingTargetIds: Set<string>,
  now: Date,
): OutboxEntry[] {
  const blockedTargetIds = new Set(waitingTargetIds);
  const batch: OutboxEntry[] = [];
  let characterCount = 0;

  for (const entry of listRows(replica.outbox).filter(({ status }) => status === 'pending')) {
    if (isAheadOfLostEdit(replica, entry, now)) blockedTargetIds.add(entry.targetId);
    if (blockedTargetIds.has(entry.targetId)) continue;

    characterCount += JSON.stringify(entry.item).length;
    const isTooLarge = batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT;
    if (isTooLarge || batch.length === MAX_PUSH_ITEM_COUNT) break;

    batch.push(entry);
    if (blocksLaterItems(entry)) blockedTargetIds.add(entry.targetId);
  }

  return batch;
}
