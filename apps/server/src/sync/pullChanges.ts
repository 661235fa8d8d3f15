import { type Actor, canDispatch, type PullResponse } from '@tiedown/domain';

import { isCheckpointUnknown } from './checkpoints';
import { decodeCursor, encodeCursor, type Version } from './cursor';
import { readPullPage } from './pullPage';
import { sharePageRead } from './sharePageRead';
import type { SyncDependencies } from './syncDependencies';
import type { SyncHead, SyncReader } from './syncRepository';

/** A user's `lastSyncAt` is written at most this often, so that most pulls only read. */
const LAST_SYNC_PRECISION_MS = 60_000;

interface PullQuery {
  since?: string;
  checkpoint?: string;
}

/** Returns the latest cursor if the user lacks nothing, which needs no snapshot to establish. */
async function findLatestCursor(
  reader: SyncReader,
  { user, version }: SyncHead,
  { since, checkpoint = since }: PullQuery,
  currentDate: string,
): Promise<string | undefined> {
  const encodeLastPage = (pageVersion: Version) =>
    encodeCursor({ version: pageVersion, role: user.role, visibilityDate: currentDate });

  const pulledVersion = since ? decodeCursor(since)?.version : undefined;
  if (!pulledVersion || since !== encodeLastPage(pulledVersion) || checkpoint !== since)
    return undefined;

  // `version` was read first, so a row that changes during this check has a later counter.
  const latestCursor = encodeLastPage(version);
  const isUpToDate =
    since === latestCursor ||
    (user.role === 'driver' && (await reader.isDriverUpToDate(user, pulledVersion)));

  return isUpToDate ? latestCursor : undefined;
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

  const cursor = await findLatestCursor(syncRepository, head, query, currentDate);
  if (cursor) {
    return { cursor, hasMore: false, moves: [], users: [user], messages: [], organisation };
  }

  const readPage = () =>
    syncRepository.runInSnapshot((snapshot) => readChanges(snapshot, actor, query, currentDate));

  return canDispatch(user.role) ? sharePageRead(head, query, readPage) : readPage();
}
