import { findNextStop, isMoveOpen, type Move } from '@tiedown/domain';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMoves } from '@/hooks/useMoves';

function groupMoves(moves: Move[]) {
  return {
    // The move that the driver is checked in on comes first.
    inProgress: orderBy(
      moves.filter((move) => move.status === 'in_progress'),
      [(move) => findNextStop(move)?.status !== 'arrived', 'assignedAt'],
    ),
    assigned: orderBy(
      moves.filter((move) => move.status === 'assigned'),
      [(move) => findNextStop(move)?.windowStart ?? move.plannedDate, 'assignedAt'],
    ),
    done: orderBy(
      moves.filter((move) => !isMoveOpen(move)),
      'closedAt',
      'desc',
    ),
  };
}

/** Returns the moves that the user drives, grouped and ordered as Today lists them. */
export function useMoveGroups() {
  const userId = useCurrentUser().id;
  const moves = useMoves();

  return useMemo(
    () => groupMoves(moves.filter((move) => move.driverId === userId)),
    [moves, userId],
  );
}
