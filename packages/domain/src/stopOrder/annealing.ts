import { calculateOrderCost, getCost, mustPrecede, type OrderProblem } from './problem';
import { createRandom } from './random';

const ITERATIONS_PER_ROUND = 2_000;
const ITERATIONS_PER_YIELD = 10;
const MAX_SEGMENT_COUNT = 4;
const MAX_REMOVED_COUNT = 24;

/** Temperatures are fractions of the mean cost of an arc of the best order. */
const START_TEMPERATURE = 3;
const END_TEMPERATURE = 0.05;
const COOLING_FACTOR = (END_TEMPERATURE / START_TEMPERATURE) ** (1 / ITERATIONS_PER_ROUND);

/** Removes a few runs of consecutive intermediate stops, and returns them in random order. */
function removeSegments(order: number[], getRandom: () => number) {
  const pickInteger = (limit: number) => Math.floor(getRandom() * limit);
  const keptStops = order.slice();
  const removedStops: number[] = [];
  const segmentCount = 1 + pickInteger(MAX_SEGMENT_COUNT);

  for (let count = 0; count < segmentCount && keptStops.length > 2; count += 1) {
    const length =
      1 + pickInteger(Math.min(MAX_REMOVED_COUNT / segmentCount, keptStops.length - 2));
    const startIndex = 1 + pickInteger(keptStops.length - 1 - length);

    // The inside-out form of the Fisher-Yates shuffle.
    for (const stop of keptStops.splice(startIndex, length)) {
      const index = pickInteger(removedStops.length + 1);
      removedStops.push(removedStops[index] ?? stop);
      removedStops[index] = stop;
    }
  }

  return { keptStops, removedStops };
}

/** Inserts `stop` where it costs least, after its predecessors and before its successors. */
function insertStop(problem: OrderProblem, order: number[], stop: number): void {
  let bestIndex = 1;
  let bestCost = Infinity;

  for (let index = 1; index < order.length; index += 1) {
    const previous = order[index - 1] ?? 0;
    const next = order[index] ?? 0;
    const addedCost =
      getCost(problem, previous, stop) +
      getCost(problem, stop, next) -
      getCost(problem, previous, next);

    if (addedCost < bestCost || mustPrecede(problem, previous, stop)) {
      bestIndex = index;
      bestCost = addedCost;
    }
    if (mustPrecede(problem, stop, next)) break;
  }

  order.splice(bestIndex, 0, stop);
}

/**
 * Improves a feasible order by ruin and recreate under simulated annealing, and yields the best
 * order so far. Each round cools completely, so a search that is stopped early has a good result.
 */
export function* annealOrder(
  problem: OrderProblem,
  initialOrder: number[],
  roundCount: number,
): Generator<number[], number[]> {
  const getRandom = createRandom(1);
  let best = { order: initialOrder, cost: calculateOrderCost(problem, initialOrder) };
  let current = best;

  for (let round = 0; round < roundCount; round += 1) {
    let temperature = START_TEMPERATURE;

    for (let iteration = 0; iteration < ITERATIONS_PER_ROUND; iteration += 1) {
      const { keptStops: order, removedStops } = removeSegments(current.order, getRandom);
      for (const stop of removedStops) insertStop(problem, order, stop);

      const cost = calculateOrderCost(problem, order);
      const tolerance = -Math.log(getRandom()) * temperature * (best.cost / problem.stopCount);
      if (cost <= current.cost + tolerance) current = { order, cost };
      if (cost < best.cost) best = current;

      temperature *= COOLING_FACTOR;
      if (iteration % ITERATIONS_PER_YIELD === 0) yield best.order;
    }
  }

  return best.order;
}
