import type { User } from '@tiedown/domain';

import { useDataState } from './useDataState';

export function useCurrentUser(): User {
  return useDataState((state) => state.user);
}
