import { insertRows, updateRows } from '../database/batchQueries';
import { beginWrite } from '../database/changeCounter';
import {
  type Database,
  type DatabaseTransaction,
  executeText,
  runInSnapshot,
} from '../database/database';
import type { AppDependencies } from '../dependencies';
import { createSavedMoveCache, type SavedMoveCache } from '../moves/savedMoveCache';
import { saveMoves } from '../moves/saveMoves';
import type { ChangeSet } from './changeSet';
import { createPostgresSyncReader } from './postgresSyncReader';
import type { SyncReader, SyncRepository, SyncTransaction } from './syncRepository';

type SyncAdapters = Pick<AppDependencies, 'database' | 'jobQueue' | 'changeNotifier'>;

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

function createCachedReader(moveCache: SavedMoveCache, transaction: Database): SyncReader {
  return {
    ...createPostgresSyncReader(transaction),
    loadMoves: (moveIds) => moveCache.loadMoves(transaction, moveIds),
  };
}

async function beginSyncTransaction(
  { jobQueue, changeNotifier }: SyncAdapters,
  moveCache: SavedMoveCache,
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<SyncTransaction> {
  const { changeCounter, writeId } = await beginWrite(transaction, orgId);

  return {
    ...createCachedReader(moveCache, transaction),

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
      const moves = changes.moves.map(({ current }) => current);

      // Caching measures each move, which can happen while PostgreSQL runs the first statement.
      setImmediate(() => moveCache.addMoves(moves, writeId));
      await saveChanges(transaction, changes, changeCounter);
    },

    saveFileClaims: (claims) => insertRows(transaction, 'files', claims, { skipsExisting: true }),

    async saveAppliedItemIds(userId, itemIds) {
      if (itemIds.length > 0) await executeText(transaction, SAVE_ITEM_IDS, [userId, itemIds]);
    },

    enqueueJobs: (jobs) => jobQueue.enqueueJobs(transaction, jobs),

    publishEvents: (events) => changeNotifier.publishEvents(events, transaction),
  };
}

export function createPostgresSyncRepository(adapters: SyncAdapters): SyncRepository {
  const { database } = adapters;
  const moveCache = createSavedMoveCache();

  return {
    ...createPostgresSyncReader(database),

    runInSnapshot: (read) =>
      runInSnapshot(database, (snapshot) => read(createCachedReader(moveCache, snapshot))),

    runInTransaction: (orgId, write) =>
      database.transaction().execute(async (transaction) => {
        return write(await beginSyncTransaction(adapters, moveCache, transaction, orgId));
      }),

    async saveLastSyncTime(userId, lastSyncAt) {
      await database.updateTable('users').set({ lastSyncAt }).where('id', '=', userId).execute();
    },
  };
}
