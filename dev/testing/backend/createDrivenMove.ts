import type { MoveOutboxItem, MovePlan } from '@tiedown/domain';

import { buildVisitItems } from '../../builders';
import type { Carrier } from './backendClient';

export interface DrivenMoveOptions {
  plan?: Partial<MovePlan>;
  /** The driver has departed every stop before this one. Null means that all are departed. */
  stopId: string | null;
  /** The visit to `stopId` ends before its first item of this entity. The default is no visit. */
  nextEntity?: MoveOutboxItem['entity'] | 'departure';
}

/** Creates a move that the carrier's driver has worked up to a given point. */
export async function createDrivenMove(
  { createMove, driver }: Carrier,
  { plan, stopId, nextEntity = 'stop_event' }: DrivenMoveOptions,
) {
  const move = await createMove(plan);
  const items: MoveOutboxItem[] = [];

  for (const stop of move.stops) {
    const visitItems = buildVisitItems(move, stop.id);

    if (stop.id === stopId) {
      const endIndex =
        nextEntity === 'departure'
          ? visitItems.length - 1
          : visitItems.findIndex(({ entity }) => entity === nextEntity);
      items.push(...visitItems.slice(0, endIndex));
      break;
    }

    items.push(...visitItems);
  }

  if (items.length > 0) await driver.applyItems(items);

  return move;
}
