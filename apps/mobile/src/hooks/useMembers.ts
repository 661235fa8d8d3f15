import type { Member } from '@tiedown/domain';

import { useDataState } from './useDataState';

/** Lists the users whom the current user may see, including themselves and deactivated ones. */
export function useMembers(): Member[] {
  return useDataState((state) => state.members);
}
