import { useMutation } from '@tanstack/react-query';
import {
  buildPlanPreview,
  calculateDistanceM,
  isRoadMove,
  optimizeItinerary,
  type PlannedItinerary,
  renumberStops,
  type StopPlan,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';
import sortBy from 'lodash/sortBy';

import { fetchDurationMatrix } from '@/api/geoRequests';
import { useApi } from '@/hooks/useApi';

/** Hermes has no JIT, so the search of a long move ends here with its best order so far. */
const SEARCH_TIMEOUT_MS = 3_000;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves to null for boats and aircraft, and when the server does not answer. */
async function fetchDurations(api: AxiosInstance, itinerary: PlannedItinerary) {
  if (!isRoadMove(buildPlanPreview(itinerary))) return null;

  const coordinates = itinerary.stops.map(({ lat, lon }) => ({ lat, lon }));
  return fetchDurationMatrix(api, coordinates).catch(() => null);
}

async function optimizeStops(api: AxiosInstance, itinerary: PlannedItinerary) {
  const { stops } = itinerary;
  const durationsS = await fetchDurations(api, itinerary);
  const costMatrix =
    durationsS ?? stops.map((from) => stops.map((to) => calculateDistanceM(from, to)));

  const result = await optimizeItinerary(itinerary, costMatrix, {
    yieldToEventLoop,
    timeoutMs: SEARCH_TIMEOUT_MS,
  });

  return {
    ...result,
    isCostDuration: durationsS !== null,
    isReordered: result.stops.some((stop, index) => stop.id !== stops[index]?.id),
  };
}

export type OptimizeResult = Awaited<ReturnType<typeof optimizeStops>>;

/** Returns a key of all that the best order depends on. */
function getItineraryKey({ stops, vehicles, visitedStopIds }: PlannedItinerary): string {
  return JSON.stringify([
    stops.map((stop) => [stop.id, stop.lat, stop.lon]),
    vehicles.map((vehicle) => [vehicle.class, vehicle.pickupStopId, vehicle.dropoffStopId]),
    visitedStopIds,
  ]);
}

/** A result is applied, shown and undone only while the itinerary is the one that it is for. */
export function useStopOptimizer(
  itinerary: PlannedItinerary,
  onReorder: (stops: StopPlan[]) => void,
) {
  const api = useApi();
  const isCurrent = (other: PlannedItinerary) =>
    getItineraryKey(other) === getItineraryKey(itinerary);

  // Only the order is taken, because the user may have edited a stop's other fields meanwhile.
  function applyOrder(orderedStops: StopPlan[]): void {
    const ids = orderedStops.map((stop) => stop.id);
    onReorder(renumberStops(sortBy(itinerary.stops, (stop) => ids.indexOf(stop.id))));
  }

  const {
    mutate,
    data,
    variables: input,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (request: PlannedItinerary) => optimizeStops(api, request),
    onSuccess(result, request) {
      if (result.isReordered && isCurrent(request)) applyOrder(result.stops);
    },
  });

  return {
    isOptimizing: isPending,
    isInfeasible: isError && isCurrent(input),
    result: data && isCurrent({ ...input, stops: data.stops }) ? data : null,
    optimizeOrder: () => mutate(itinerary),
    restoreOrder: () => applyOrder(input?.stops ?? itinerary.stops),
  };
}
