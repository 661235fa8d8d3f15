import type { Actor, PullResponse } from '@tiedown/domain';

import { isCheckpointUnknown } from './checkpoints';
import { decodeCursor, encodeCursor } from './cursor';
import { readPullPage } from './pullPage';
import type { SyncDependencies } from './syncDependencies';
import type { SyncHead, SyncReader } from './syncRepository';

/** A user's `lastSyncAt` is written at most this often, so that most pulls only read. */
const LAST_SYNC_PRECISION_MS = 60_000;

interface PullQuery {
  since?: string;
  checkpoint?: string;
}

function isUpToDate({ user, version }: SyncHead, query: PullQuery, currentDate: string): boolean {
  const { since, checkpoint = since } = query;
  const latestCursor = encodeCursor({ version, role: user.role, visibilityDate: currentDate });

  return since === latestCursor && checkpoint === latestCursor;
}

async function readChanges(
  snapshot: SyncReader,
  actor: Actor,
  { since, checkpoint }: PullQuery,
  currentDate: string,
): Promise<PullResponse> {
  const head = await snapshot.getHead(actor.id);
  const readFirstPage = () => readPullPage(snapshot, head, undefined, currentDate);

  const isRestored =
    (await isCheckpointUnknown(snapshot, actor.orgId, since)) ||
    (checkpoint !== since && (await isCheckpointUnknown(snapshot, actor.orgId, checkpoint)));
  if (isRestored) return { ...(await readFirstPage()), resetReason: 'unknown_cursor' };

  const cursor = since ? decodeCursor(since) : undefined;
  if (cursor && cursor.role !== head.user.role) {
    return { ...(await readFirstPage()), resetReason: 'role_changed' };
  }

  return readPullPage(snapshot, head, cursor, currentDate);
}

/** Returns one page of what changed for `actor`. With no change since the cursor, it is one query. */
export async function pullChanges(
  { syncRepository, clock }: SyncDependencies,
  actor: Actor,
  query: PullQuery,
): Promise<PullResponse> {
  const now = clock.getCurrentTime().toISOString();
  const currentDate = now.slice(0, 'YYYY-MM-DD'.length);
  const head = await syncRepository.getHead(actor.id);
  const { user, organisation, lastSyncAt } = head;

  if (!lastSyncAt || Date.parse(now) - Date.parse(lastSyncAt) >= LAST_SYNC_PRECISION_MS) {
    await syncRepository.saveLastSyncTime(actor.id, now);
  }

  if (query.since && isUpToDate(head, query, currentDate)) {
    const cursor = query.since;
    return { cursor, hasMore: false, moves: [], users: [user], messages: [], organisation };
  }

  return syncRepository.runInSnapshot((snapshot) =>
    readChanges(snapshot, actor, query, currentDate),
  );
}
