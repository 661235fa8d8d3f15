import type { Organisation } from '@tiedown/domain';

import { useDataState } from './useDataState';

/** Returns null before the first pull. */
export function useOrganisation(): Organisation | null {
  return useDataState((state) => state.organisation);
}
