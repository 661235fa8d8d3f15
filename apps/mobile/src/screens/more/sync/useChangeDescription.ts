import { formatDayTime, joinDetails } from '@/formatting';
import { useMove } from '@/hooks/useMove';
import type { Change } from '@/sync/changes';

import { describeItem } from './describeItem';

/** Returns a change's title and subject, and its `origin`: on which move and when it was made. */
export function useChangeDescription(change: Change) {
  const move = useMove(change.moveId ?? '');

  return {
    ...describeItem(change.item, move),
    origin: joinDetails([move?.reference, formatDayTime(change.createdAt)]),
  };
}
