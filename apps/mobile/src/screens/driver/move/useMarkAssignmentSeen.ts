import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useNotices } from '@/hooks/useNotices';

/** Clears the "New" label of the move that the driver has opened. */
export function useMarkAssignmentSeen(moveId: string): void {
  const { reportError } = useServices();
  const { notices, markSeen } = useNotices(moveId);
  const noticeId = notices.find(({ kind, isSeen }) => kind === 'assigned' && !isSeen)?.id;

  useEffect(() => {
    if (noticeId) markSeen([noticeId]).catch(reportError);
  }, [noticeId, markSeen, reportError]);
}
