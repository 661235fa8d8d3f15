import { findStop, type Move, type Stop } from '@tiedown/domain';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMove } from '@/hooks/useMove';

export interface MoveStop {
  move: Move;
  stop: Stop;
}

/** Returns the move while the user is its driver. An administrator's phone holds other moves too. */
export function useDriverMove(moveId: string): Move | undefined {
  const user = useCurrentUser();
  const move = useMove(moveId);

  return move?.driverId === user.id ? move : undefined;
}

export function useDriverStop({
  moveId,
  stopId,
}: {
  moveId: string;
  stopId: string;
}): MoveStop | undefined {
  const move = useDriverMove(moveId);
  const stop = move && findStop(move, stopId);

  return stop && { move, stop };
}
