import { useQuery } from '@tanstack/react-query';
import { canDispatch } from '@tiedown/domain';

import { fetchPositions } from '@/api/trackingRequests';

import { useCurrentUser } from './useCurrentUser';
import { useRuntime } from './useRuntime';

/** The socket delivers positions as they change. Polling covers the frames that it missed. */
const POLL_INTERVAL_MS = 30_000;

/** Keeps `runtime.positions` filled. `data` is its state as of the last poll. */
export function usePositionsQuery() {
  const { api, positions } = useRuntime();
  const { role } = useCurrentUser();

  return useQuery({
    queryKey: ['positions'],
    async queryFn() {
      positions.mergePositions(await fetchPositions(api));

      return positions.getState();
    },
    enabled: canDispatch(role),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
