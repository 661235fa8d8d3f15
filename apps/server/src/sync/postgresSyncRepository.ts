import { insertRows, updateRows } from '../database/batchQueries';
import { beginWrite } from '../database/changeCounter';
import { type Database, type DatabaseTransaction, runInSnapshot } from '../database/database';
import { sendWrite } from '../database/textStatements';
import type { AppDependencies } from '../dependencies';
import { createMoveCache, type MoveCache } from '../moves/moveCache';
import { saveMoves } from '../moves/saveMoves';
import type { ChangeSet } from './changeSet';
import { createPostgresSyncReader } from './postgresSyncReader';
import type { SyncReader, SyncRepository, SyncTransaction } from './syncRepository';

type SyncAdapters = Pick<AppDependencies, 'database' | 'jobQueue' | 'changeNotifier'>;

const SAVE_SYNC_TIME = 'UPDATE users SET last_sync_at = $2 WHERE id = $1';

const SAVE_ITEM_IDS = `
  INSERT INTO applied_items (user_id, item_id) SELECT $1, unnest($2::uuid[])`;

async function saveChanges(
  transaction: DatabaseTransaction,
  { moves, messages, organisation }: ChangeSet,
  changeCounter: number,
): Promise<void> {
  await saveMoves(transaction, moves, changeCounter);

  const toRows = (changes: typeof messages) =>
    changes.map(({ current }) => ({ ...current, changeCounter }));
  await insertRows(transaction, 'messages', toRows(messages.filter(({ previous }) => !previous)));
  await updateRows(transaction, 'messages', toRows(messages.filter(({ previous }) => previous)));

  if (organisation) await updateRows(transaction, 'organisations', [organisation]);
}

function createSnapshotReader(moveCache: MoveCache, snapshot: Database): SyncReader {
  return {
    ...createPostgresSyncReader(snapshot),

    async loadMoves(moveIds, hints) {
      const entries = await moveCache.loadEntries(snapshot, moveIds);
      if (hints?.expectsPush) moveCache.addEntries(entries);

      return entries.map(({ move }) => move);
    },
  };
}

async function beginSyncTransaction(
  { jobQueue, changeNotifier }: SyncAdapters,
  moveCache: MoveCache,
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<SyncTransaction> {
  const { changeCounter, writeId } = await beginWrite(transaction, orgId);

  return {
    ...createPostgresSyncReader(transaction),

    // These are not cached: without a snapshot, another organisation's move can change as it loads.
    async loadMoves(moveIds) {
      return (await moveCache.loadEntries(transaction, moveIds)).map(({ move }) => move);
    },

    async increaseMoveCount(count) {
      const { moveCount } = await transaction
        .updateTable('organisations')
        .set((expression) => ({ moveCount: expression('moveCount', '+', count) }))
        .where('id', '=', orgId)
        .returning('moveCount')
        .executeTakeFirstOrThrow();

      return moveCount - count;
    },

    async saveChanges(changes) {
      moveCache.addEntries(changes.moves.map(({ current }) => ({ move: current, writeId })));
      await saveChanges(transaction, changes, changeCounter);
    },

    saveFileClaims: (claims) => insertRows(transaction, 'files', claims, { skipsExisting: true }),

    async saveAppliedItemIds(userId, itemIds) {
      if (itemIds.length > 0) await sendWrite(transaction, SAVE_ITEM_IDS, [userId, itemIds]);
    },

    enqueueJobs: (jobs) => jobQueue.enqueueJobs(transaction, jobs),

    publishEvents: (events) => changeNotifier.publishEvents(events, transaction),
  };
}

export function createPostgresSyncRepository(adapters: SyncAdapters): SyncRepository {
  const { database } = adapters;
  const moveCache = createMoveCache();

  return {
    ...createPostgresSyncReader(database),

    runInSnapshot: (read) =>
      runInSnapshot(database, (snapshot) => read(createSnapshotReader(moveCache, snapshot))),

    runInTransaction: (orgId, write) =>
      database.transaction().execute(async (transaction) => {
        return write(await beginSyncTransaction(adapters, moveCache, transaction, orgId));
      }),

    saveLastSyncTime: (userId, lastSyncAt) =>
      sendWrite(database, SAVE_SYNC_TIME, [userId, lastSyncAt]),
  };
}
