import type { Member } from '@tiedown/domain';

import { useDataState } from './useDataState';

export function useMember(userId: string): Member | undefined {
  return useDataState((state) => state.replica.members.get(userId));
}
