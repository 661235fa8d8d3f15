import { useStore } from 'zustand';

import { useDataState } from './useDataState';
import { useRuntime } from './useRuntime';

/** The counts are of user actions. An action is pending until its files are uploaded too. */
export function useSyncStatus() {
  const { store, syncNow } = useRuntime().sync;
  const syncState = useStore(store);
  const lastSyncedAt = useDataState((state) => state.account.lastSyncedAt);
  const pendingCount = useDataState((state) => state.pendingCount);
  const failedCount = useDataState((state) => state.failedCount);

  const hasPulled = lastSyncedAt !== null;

  return { ...syncState, hasPulled, lastSyncedAt, pendingCount, failedCount, syncNow };
}
