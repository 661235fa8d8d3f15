import type { LocationPing } from '@tiedown/domain';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Returns the last position that this phone recorded for the user. It survives a restart. */
export function useOwnFix(): LocationPing | null {
  return useStore(useRuntime().pings.store, (state) => state.latestPing);
}
