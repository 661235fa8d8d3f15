import type { PullResponse } from '@tiedown/domain';
import difference from 'lodash/difference';

import { listIds, listRows } from '@/database/documentTable';

import { requeueEntry, requeueUpload } from '../outboxEntry';
import type { Replica, ReplicaPatch } from '../replica';
import { listUnneededMoveIds } from '../retention';

/** Queues every retained item and file again. Those that the server still has are no-ops there. */
function buildResendPatch({ outbox, uploads }: Replica, now: string): ReplicaPatch {
  const entries = listRows(outbox)
    .filter((entry) => entry.status !== 'failed')
    .map((entry) => ({ ...requeueEntry(entry), resendStartedAt: now }));

  return {
    outbox: { upserts: entries },
    uploads: { upserts: listRows(uploads).map(requeueUpload) },
  };
}

/**
 * Prepares for the full pull that `firstPage` starts. It leaves the cursor alone, so if the process
 * is killed before that page is stored, the server reports the reset again.
 */
export function buildResetPatch(
  replica: Replica,
  firstPage: PullResponse,
  now: string,
): ReplicaPatch {
  return {
    members: { deletedIds: difference([...replica.members.keys()], listIds(firstPage.users)) },
    messages: { deletedIds: difference([...replica.messages.keys()], listIds(firstPage.messages)) },
    moves: { deletedIds: listUnneededMoveIds(replica, 'fetched') },
    ...(firstPage.resetReason === 'unknown_cursor' ? buildResendPatch(replica, now) : {}),
  };
}
