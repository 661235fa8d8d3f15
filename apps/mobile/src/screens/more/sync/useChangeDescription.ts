import { findVehicle } from '@tiedown/domain';
import compact from 'lodash/compact';

import { formatDateTime, formatDayTime, joinDetails } from '@/formatting';
import { useMove } from '@/hooks/useMove';
import type { Change } from '@/sync/changes';

import { describeItem } from './describeItem';
import { listItemDetails } from './listItemDetails';

/** Returns a change's title and subject, and its `origin`: on which move and when it was made. */
export function useChangeDescription({ item, items, moveId, createdAt }: Change) {
  const move = useMove(moveId);
  const { title, subject } = describeItem(item, move);

  /** Lists the whole change as text that is readable outside the app. */
  function listLines(): string[] {
    const vehicleId = 'vehicleId' in item.payload ? item.payload.vehicleId : null;

    return compact([
      joinDetails([title, subject, move && findVehicle(move, vehicleId)?.identifier]),
      joinDetails([move?.reference, formatDateTime(createdAt)]),
      ...items.flatMap(listItemDetails),
    ]);
  }

  return {
    title,
    subject,
    origin: joinDetails([move?.reference, formatDayTime(createdAt)]),
    listLines,
  };
}
