import { insertRows, updateRows } from '../database/batchQueries';
import { incrementChangeCounter } from '../database/changeCounter';
import { type DatabaseTransaction, runInSnapshot } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { saveMoves } from '../moves/saveMoves';
import type { ChangeSet } from './changeSet';
import { createPostgresSyncReader } from './postgresSyncReader';
import type { SyncRepository, SyncTransaction } from './syncRepository';

type SyncAdapters = Pick<AppDependencies, 'database' | 'jobQueue' | 'changeNotifier'>;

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

async function beginSyncTransaction(
  { jobQueue, changeNotifier }: SyncAdapters,
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<SyncTransaction> {
  const changeCounter = await incrementChangeCounter(transaction, orgId);

  return {
    ...createPostgresSyncReader(transaction),

    async increaseMoveCount(count) {
      const { moveCount } = await transaction
        .updateTable('organisations')
        .set((expression) => ({ moveCount: expression('moveCount', '+', count) }))
        .where('id', '=', orgId)
        .returning('moveCount')
        .executeTakeFirstOrThrow();

      return moveCount - count;
    },

    saveChanges: (changes) => saveChanges(transaction, changes, changeCounter),

    saveFileClaims: (claims) => insertRows(transaction, 'files', claims, { skipsExisting: true }),

    async saveAppliedItemIds(userId, itemIds) {
      const rows = itemIds.map((itemId) => ({ itemId, userId }));
      await insertRows(transaction, 'appliedItems', rows);
    },

    enqueueJobs: (jobs) => jobQueue.enqueueJobs(transaction, jobs),

    publishEvents: (events) => changeNotifier.publishEvents(events, transaction),
  };
}

export function createPostgresSyncRepository(adapters: SyncAdapters): SyncRepository {
  const { database } = adapters;

  return {
    ...createPostgresSyncReader(database),

    runInSnapshot: (read) =>
      runInSnapshot(database, (snapshot) => read(createPostgresSyncReader(snapshot))),

    runInTransaction: (orgId, write) =>
      database.transaction().execute(async (transaction) => {
        return write(await beginSyncTransaction(adapters, transaction, orgId));
      }),

    async saveLastSyncTime(userId, lastSyncAt) {
      await database.updateTable('users').set({ lastSyncAt }).where('id', '=', userId).execute();
    },
  };
}
