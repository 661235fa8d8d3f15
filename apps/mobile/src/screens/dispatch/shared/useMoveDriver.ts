import type { Member, Move } from '@tiedown/domain';

import { useMembers } from '@/hooks/useMembers';

export function useMoveDriver(move: Pick<Move, 'driverId'> | undefined): Member | undefined {
  return useMembers().find(({ id }) => id === move?.driverId);
}
