import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchTrail } from '@/api/trackingRequests';
import { useApi } from '@/hooks/useApi';
import { buildRouteOverlay } from '@/map/routeOverlay';

import type { LiveDriver } from './liveDrivers';

const TRAIL_REFRESH_INTERVAL_MS = 60_000;

/** Returns the stops, route and trail of the selected driver. The trail ends at the marker. */
export function useDriverOverlay(driver: LiveDriver | undefined) {
  const api = useApi();
  const { move, fix } = driver ?? {};

  const { data: points } = useQuery({
    queryKey: ['trail', move?.id],
    queryFn: move ? () => fetchTrail(api, move.id) : skipToken,
    refetchInterval: TRAIL_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });

  return useMemo(() => {
    if (!move) return undefined;

    const moveFix = fix?.moveId === move.id ? fix : null;
    const trail = points && moveFix ? [...points, { lat: moveFix.lat, lon: moveFix.lon }] : points;

    return { ...buildRouteOverlay(move, moveFix), trail };
  }, [move, fix, points]);
}
