import { canCaptureOnMove, type Move } from '@tiedown/domain';
import orderBy from 'lodash/orderBy';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMoves } from '@/hooks/useMoves';

/** Lists the moves that the user can have expenses on: those in progress, then the most recent. */
export function useExpenseMoves(): Move[] {
  const user = useCurrentUser();
  const moves = useMoves().filter((move) => canCaptureOnMove(user, move));

  return orderBy(moves, [(move) => move.status === 'in_progress', 'createdAt'], ['desc', 'desc']);
}
