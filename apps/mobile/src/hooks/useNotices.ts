import { useCallback, useMemo } from 'react';

import { listRows } from '@/database/documentTable';
import { markNoticesSeen } from '@/stores/markNoticesSeen';

import { useDataState } from './useDataState';
import { useRuntime } from './useRuntime';

/** Lists what dispatch changed on the driver's moves, newest first: on all of them, or on one. */
export function useNotices(moveId?: string) {
  const { store } = useRuntime();
  const table = useDataState((state) => state.replica.notices);

  const notices = useMemo(
    () =>
      listRows(table)
        .filter((notice) => moveId === undefined || notice.moveId === moveId)
        .reverse(),
    [table, moveId],
  );
  const markSeen = useCallback((ids: string[]) => markNoticesSeen(store, ids), [store]);

  return { notices, unseenCount: notices.filter((notice) => !notice.isSeen).length, markSeen };
}
