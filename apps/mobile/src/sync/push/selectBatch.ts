import { MAX_PUSH_ITEM_COUNT } from '@tiedown/domain';

import { listRows } from '@/database/documentTable';

import { isMoveEdit, type OutboxEntry } from '../outboxEntry';
import type { Replica } from '../replica';

/**
 * A UTF-16 code unit takes at most 3 bytes, so a batch stays far below the server's body limit, and
 * a weak connection has little to repeat when it drops.
 */
const MAX_BATCH_CHARACTER_COUNT = 200_000;

/**
 * The server carries on after a rejected item. But a resent item may have to wait for another
 * phone's work, and a refused edit changes the base of later edits, so nothing may overtake either.
 */
function needsAnswerFirst({ item, resendStartedAt }: OutboxEntry): boolean {
  return resendStartedAt !== null || isMoveEdit(item);
}

/** Selects the next pending entries in order, leaving out those of `waitingTargetIds`. */
export function selectBatch({ outbox }: Replica, waitingTargetIds: Set<string>): OutboxEntry[] {
  const blockedTargetIds = new Set(waitingTargetIds);
  const batch: OutboxEntry[] = [];
  let characterCount = 0;

  for (const entry of listRows(outbox)) {
    if (entry.status !== 'pending' || blockedTargetIds.has(entry.targetId)) continue;

    characterCount += JSON.stringify(entry.item).length;
    const isTooLarge = batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT;
    if (isTooLarge || batch.length === MAX_PUSH_ITEM_COUNT) break;

    batch.push(entry);
    if (needsAnswerFirst(entry)) blockedTargetIds.add(entry.targetId);
  }

  return batch;
}
