import type { User } from '@tiedown/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isInsertOnly, isPatchEmpty } from '@/database/documentTable';
import type { SqlDatabase } from '@/device/database/types';
import {
  type Account,
  applyReplicaPatch,
  readReplica,
  type Replica,
  type ReplicaPatch,
  writeReplicaPatch,
} from '@/sync/replica';

import { type DataState, deriveDataState, extendDataState } from './dataState';

export interface DataStore extends Omit<StoreApi<DataState>, 'setState'> {
  /**
   * The only way to change the replica. Commits run one at a time, each on the result of the last.
   * The state changes only after the patch is durable, so a screen never shows an unsaved record.
   */
  commitPatch: (buildPatch: (state: DataState) => ReplicaPatch) => Promise<void>;
  /** Resolves once the commits requested so far have settled. */
  waitForCommits: () => Promise<void>;
}

function getAccount({ accounts }: Replica, user: User): Account {
  const unsyncedFields = { organisation: null, cursor: null, checkpoint: null, lastSyncedAt: null };

  return accounts.get(user.id) ?? { id: user.id, user, hasMore: false, ...unsyncedFields };
}

/** True if `patch` only queues new items and files or changes drafts, as a form's save does. */
function isAppendOnlyPatch(
  replica: Replica,
  { outbox, uploads, drafts, ...otherTables }: ReplicaPatch,
): boolean {
  return (
    isInsertOnly(replica.outbox, outbox) &&
    isInsertOnly(replica.uploads, uploads) &&
    Object.values(otherTables).every(isPatchEmpty)
  );
}

/** Loads the user's replica into memory, where screens read it synchronously. */
export async function openDataStore(database: SqlDatabase, user: User): Promise<DataStore> {
  const storedReplica = await readReplica(database);
  const { setState, ...store } = createStore(() =>
    deriveDataState(storedReplica, getAccount(storedReplica, user)),
  );
  const enqueue = pLimit(1);

  async function commitPatch(buildPatch: (state: DataState) => ReplicaPatch): Promise<void> {
    const state = store.getState();
    const patch = buildPatch(state);
    if (Object.values(patch).every(isPatchEmpty)) return;

    const replica = applyReplicaPatch(state.replica, patch);
    const nextState = isAppendOnlyPatch(state.replica, patch)
      ? extendDataState(state, replica, patch.outbox?.upserts ?? [])
      : deriveDataState(replica, getAccount(replica, user), state);

    await writeReplicaPatch(database, patch);
    setState(nextState);
  }

  return {
    ...store,
    commitPatch: (buildPatch) => enqueue(commitPatch, buildPatch),
    waitForCommits: () => enqueue(() => undefined),
  };
}
