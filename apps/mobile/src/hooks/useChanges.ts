import { useMemo } from 'react';

import { type Change, listChanges } from '@/sync/changes';

import { useDataState } from './useDataState';
import { useRuntime } from './useRuntime';

/** Lists the user's unsynced actions, oldest first: all of them, or those on one move. */
export function useChanges(moveId?: string) {
  const { retryChange, discardChange } = useRuntime().outbox;
  const outbox = useDataState((state) => state.replica.outbox);
  const uploads = useDataState((state) => state.replica.uploads);

  return useMemo(() => {
    const isIncluded = (change: Change) => moveId === undefined || change.moveId === moveId;

    return {
      pendingChanges: listChanges({ outbox, uploads }, 'pending').filter(isIncluded),
      failedChanges: listChanges({ outbox, uploads }, 'failed').filter(isIncluded),
      retryChange,
      discardChange,
    };
  }, [outbox, uploads, moveId, retryChange, discardChange]);
}
