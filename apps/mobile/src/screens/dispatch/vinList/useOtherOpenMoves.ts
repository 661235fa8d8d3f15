import { indexOpenMoves, type Move } from '@tiedown/domain';
import { useMemo } from 'react';

import { useMoves } from '@/hooks/useMoves';

import { useMoveFormContext } from '../form/moveFormValues';

/** Maps identifiers to the open moves that have them, apart from the move in the form. */
export function useOtherOpenMoves(): Map<string, Move> {
  const moves = useMoves();
  const moveId = useMoveFormContext().getValues('id');

  return useMemo(() => indexOpenMoves(moves.filter(({ id }) => id !== moveId)), [moves, moveId]);
}
