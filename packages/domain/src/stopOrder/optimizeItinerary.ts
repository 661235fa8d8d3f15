import range from 'lodash/range.js';

import type { StopPlan } from '../model/stop';
import type { VehiclePlan } from '../model/vehicle';
import { renumberStops } from '../moves/itinerary';
import { optimizeStopOrderInSlices, type SliceOptions } from './optimizeStopOrder';
import { buildOrderProblem, calculateOrderCost, type Precedence } from './problem';

export interface PlannedItinerary {
  /** In their current order. */
  stops: StopPlan[];
  vehicles: VehiclePlan[];
  visitedStopIds?: string[];
}

interface OptimizedItinerary {
  /** In their new order, with `seq` renumbered from 1. */
  stops: StopPlan[];
  /** In the unit of the cost matrix. Negative only if the input had a drop-off before its pick-up. */
  savedCost: number;
}

function listPrecedences({ stops, vehicles, visitedStopIds = [] }: PlannedItinerary): Precedence[] {
  const findIndex = (stopId: string) => stops.findIndex((stop) => stop.id === stopId);

  const vehiclePrecedences = vehicles.map((vehicle): Precedence => [
    findIndex(vehicle.pickupStopId),
    findIndex(vehicle.dropoffStopId),
  ]);

  // A visited stop keeps its index because no other stop may pass it.
  const visitPrecedences = visitedStopIds
    .map(findIndex)
    .flatMap((visitedIndex) =>
      range(stops.length).map((index): Precedence => [
        Math.min(index, visitedIndex),
        Math.max(index, visitedIndex),
      ]),
    );

  // In an unsaved plan, a vehicle may not have both of its stops yet.
  return [...vehiclePrecedences, ...visitPrecedences].filter(
    ([before, after]) => before !== after && before !== -1 && after !== -1,
  );
}

/**
 * Reorders a move's stops on `costMatrix`, whose indexes are those of `itinerary.stops`. The first,
 * last and visited stops stay where they are, and each pick-up comes before its drop-off.
 *
 * @throws RangeError if the fixed stops force a drop-off before its pick-up.
 */
export async function optimizeItinerary(
  itinerary: PlannedItinerary,
  costMatrix: number[][],
  options: SliceOptions,
): Promise<OptimizedItinerary> {
  const { stops } = itinerary;
  if (costMatrix.length !== stops.length) {
    throw new RangeError(
      `costMatrix must have ${stops.length} rows, received ${costMatrix.length}`,
    );
  }

  const order = await optimizeStopOrderInSlices(costMatrix, listPrecedences(itinerary), options);
  const problem = buildOrderProblem(costMatrix, []);

  return {
    stops: renumberStops(order.flatMap((index) => stops[index] ?? [])),
    savedCost:
      calculateOrderCost(problem, range(stops.length)) - calculateOrderCost(problem, order),
  };
}
