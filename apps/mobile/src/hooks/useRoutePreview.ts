import { useQuery } from '@tanstack/react-query';
import {
  buildPlanPreview,
  isRoadMove,
  type MovePlan,
  type PlanPreview,
  toMoveRoute,
} from '@tiedown/domain';
import { useMemo } from 'react';

import { fetchRoute } from '@/api/geoRequests';

import { useApi } from './useApi';

/**
 * Gives the route of an unsaved plan. A road route is an estimate until the server answers, and
 * stays one if it does not. No route is requested for a plan with a boat or an aircraft.
 */
export function useRoutePreview({ stops, vehicles }: Pick<MovePlan, 'stops' | 'vehicles'>) {
  const api = useApi();
  const straightPreview = useMemo(() => buildPlanPreview({ stops, vehicles }), [stops, vehicles]);
  const coordinates = stops.map(({ lat, lon }) => ({ lat, lon }));

  // Until a plan has a vehicle, it is not known to go by road.
  const isRoutable = stops.length >= 2 && vehicles.length > 0 && isRoadMove(straightPreview);

  const { data: roadRoute, isLoading } = useQuery({
    queryKey: ['geo', 'route', coordinates],
    queryFn: ({ signal }) => fetchRoute(api, coordinates, signal),
    enabled: isRoutable,
    staleTime: Infinity,
  });

  const preview = useMemo(
    (): PlanPreview =>
      isRoutable && roadRoute
        ? { ...straightPreview, ...toMoveRoute(roadRoute, straightPreview.stops) }
        : straightPreview,
    [isRoutable, roadRoute, straightPreview],
  );

  return { preview, isLoading };
}
