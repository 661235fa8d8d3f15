import type { ChangeNotifier } from '@tiedown/server/src/realtime/changeNotifier';
import type { ServerEvent } from '@tiedown/server/src/realtime/serverEvents';
import type { ChangeSet } from '@tiedown/server/src/sync/changeSet';
import type { SyncRepository, SyncTransaction } from '@tiedown/server/src/sync/syncRepository';
import pLimit from 'p-limit';

import { buildItemKey, getRow, incrementChangeCounter, type MemoryState } from './memoryState';
import { createMemorySyncReader } from './memorySyncReader';

type Write = (changeCounter: number) => void;

function saveChanges(state: MemoryState, changes: ChangeSet, changeCounter: number): void {
  const { moves, messages, organisation } = changes;

  for (const { current } of moves) state.moves.set(current.id, { ...current, changeCounter });
  for (const { current } of messages) state.messages.set(current.id, { ...current, changeCounter });

  if (organisation) {
    const row = getRow(state.organisations, organisation.id);
    state.organisations.set(organisation.id, { ...row, ...organisation });
  }
}

/** Holds a transaction's writes back until `commitWrites`, which applies them in one synchronous step. */
function beginTransaction(state: MemoryState, changeNotifier: ChangeNotifier, orgId: string) {
  const writes: Write[] = [];
  const events: ServerEvent[] = [];

  function deferWrite(write: Write): Promise<void> {
    writes.push(write);
    return Promise.resolve();
  }

  const transaction: SyncTransaction = {
    ...createMemorySyncReader(state),

    async increaseMoveCount(count) {
      await deferWrite(() => {
        const row = getRow(state.organisations, orgId);
        state.organisations.set(orgId, { ...row, moveCount: row.moveCount + count });
      });

      return getRow(state.organisations, orgId).moveCount;
    },

    saveChanges: (changes) => deferWrite((counter) => saveChanges(state, changes, counter)),

    saveFileClaims: (claims) =>
      deferWrite(() => {
        for (const claim of claims.filter(({ id }) => !state.files.has(id))) {
          state.files.set(claim.id, { ...claim, sha256: null, contentType: null });
        }
      }),

    saveAppliedItemIds: (userId, itemIds) =>
      deferWrite(() => {
        for (const itemId of itemIds) state.appliedItemKeys.add(buildItemKey(userId, itemId));
      }),

    // The in-memory server has no feature that plans jobs.
    enqueueJobs: ([job]) =>
      job ? Promise.reject(new Error(`job ${job.name} needs PostgreSQL`)) : Promise.resolve(),

    publishEvents: (newEvents) => deferWrite(() => events.push(...newEvents)),
  };

  async function commitWrites(): Promise<void> {
    const changeCounter = incrementChangeCounter(state, orgId);
    for (const write of writes) write(changeCounter);

    await changeNotifier.publishEvents(events);
  }

  return { transaction, commitWrites };
}

/** Rows are replaced and never mutated, so copies of the maps are a snapshot. */
function takeSnapshot(state: MemoryState): MemoryState {
  return {
    ...state,
    organisations: new Map(state.organisations),
    users: new Map(state.users),
    moves: new Map(state.moves),
    messages: new Map(state.messages),
  };
}

export function createMemorySyncRepository(
  state: MemoryState,
  changeNotifier: ChangeNotifier,
): SyncRepository {
  const runExclusively = pLimit(1);

  return {
    ...createMemorySyncReader(state),

    runInSnapshot: (read) => read(createMemorySyncReader(takeSnapshot(state))),

    runInTransaction: (orgId, write) =>
      runExclusively(async () => {
        const { transaction, commitWrites } = beginTransaction(state, changeNotifier, orgId);
        const result = await write(transaction);
        await commitWrites();

        return result;
      }),

    saveLastSyncTime(userId, lastSyncAt) {
      state.users.set(userId, { ...getRow(state.users, userId), lastSyncAt });
      return Promise.resolve();
    },
  };
}
