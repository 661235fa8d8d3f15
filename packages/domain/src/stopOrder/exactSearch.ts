// The Held-Karp dynamic programme. A subset is a bit mask of intermediate stops, in which stop 1
// is the lowest bit. A path starts at stop 0 and visits one subset.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { calculateOrderCost, getCost, mustPrecede, type OrderProblem } from './problem';

const SUBSETS_PER_YIELD = 128;

interface PathTable {
  problem: OrderProblem;
  fullSubset: number;
  /** By stop: the subset that must be visited before it. */
  predecessorSubsets: number[];
  /** By subset: the stops at which a stored path ends, as a bit mask. */
  endStops: Int32Array;
  /** By subset and end stop: the cost of the cheapest path. Valid where `endStops` has the bit. */
  pathCosts: Float64Array;
  /** The cost of the known order. A path that cannot lead to a cheaper one is not stored. */
  costLimit: number;
  /** By stop: its cheapest arc to the spanning tree. Allocated once, for all subsets. */
  linkCosts: Float64Array;
}

function toBit(stop: number): number {
  return 1 << (stop - 1);
}

function getLowestStop(subset: number): number {
  return 32 - Math.clz32(subset & -subset);
}

function getPathCost({ pathCosts, problem }: PathTable, subset: number, endStop: number): number {
  return pathCosts[subset * problem.stopCount + endStop] ?? Infinity;
}

/** Returns the lowest cost of visiting `subset` and then `nextStop`. */
function calculateArrivalCost(table: PathTable, subset: number, nextStop: number): number {
  if (subset === 0) return getCost(table.problem, 0, nextStop);

  let minCost = Infinity;
  for (let ends = table.endStops[subset] ?? 0; ends !== 0; ends &= ends - 1) {
    const endStop = getLowestStop(ends);
    const cost = getPathCost(table, subset, endStop) + getCost(table.problem, endStop, nextStop);
    if (cost < minCost) minCost = cost;
  }

  return minCost;
}

/**
 * Returns the cost of a minimum spanning tree of `subset` and the last stop, by Prim's algorithm.
 * A path through those stops is also a spanning tree, so none costs less.
 */
function calculateSpanningCost({ problem, linkCosts }: PathTable, subset: number): number {
  let treeCost = 0;
  let newestStop = problem.stopCount - 1;
  linkCosts.fill(Infinity);

  for (let outside = subset; outside !== 0; outside &= ~toBit(newestStop)) {
    let nearestStop = getLowestStop(outside);
    let minCost = Infinity;

    for (let candidates = outside; candidates !== 0; candidates &= candidates - 1) {
      const stop = getLowestStop(candidates);
      const cost = Math.min(
        linkCosts[stop] ?? Infinity,
        getCost(problem, newestStop, stop),
        getCost(problem, stop, newestStop),
      );
      linkCosts[stop] = cost;

      if (cost < minCost) {
        nearestStop = stop;
        minCost = cost;
      }
    }

    treeCost += minCost;
    newestStop = nearestStop;
  }

  return treeCost;
}

function extendPaths(table: PathTable, subset: number): void {
  const minRemainingCost = calculateSpanningCost(table, table.fullSubset & ~subset);

  for (let unvisited = table.fullSubset & ~subset; unvisited !== 0; unvisited &= unvisited - 1) {
    const stop = getLowestStop(unvisited);
    if (((table.predecessorSubsets[stop] ?? 0) & ~subset) !== 0) continue;

    const cost = calculateArrivalCost(table, subset, stop);
    if (cost + minRemainingCost >= table.costLimit) continue;

    const extendedSubset = subset | toBit(stop);
    table.endStops[extendedSubset] = (table.endStops[extendedSubset] ?? 0) | toBit(stop);
    table.pathCosts[extendedSubset * table.problem.stopCount + stop] = cost;
  }
}

/** Returns the cheapest stored path that visits `subset` and then `nextStop`. */
function tracePath(table: PathTable, subset: number, nextStop: number): number[] {
  const ends = table.endStops[subset] ?? 0;
  const endStop = minBy(
    range(1, table.problem.stopCount - 1).filter((stop) => ends & toBit(stop)),
    (stop) => getPathCost(table, subset, stop) + getCost(table.problem, stop, nextStop),
  );

  return endStop === undefined
    ? [0, nextStop]
    : [...tracePath(table, subset & ~toBit(endStop), endStop), nextStop];
}

/** Returns an optimal order: `knownOrder` unless one is cheaper. Yields `knownOrder` meanwhile. */
export function* searchExactOrder(
  problem: OrderProblem,
  knownOrder: number[],
): Generator<number[], number[]> {
  const intermediateStops = range(1, problem.stopCount - 1);
  const subsetCount = 1 << intermediateStops.length;
  const table: PathTable = {
    problem,
    fullSubset: subsetCount - 1,
    predecessorSubsets: range(problem.stopCount).map((stop) =>
      sumBy(intermediateStops, (other) => (mustPrecede(problem, other, stop) ? toBit(other) : 0)),
    ),
    endStops: new Int32Array(subsetCount),
    pathCosts: new Float64Array(subsetCount * problem.stopCount),
    costLimit: calculateOrderCost(problem, knownOrder),
    linkCosts: new Float64Array(problem.stopCount),
  };

  for (let subset = 0; subset < table.fullSubset; subset += 1) {
    if (subset === 0 || table.endStops[subset] !== 0) extendPaths(table, subset);
    if (subset % SUBSETS_PER_YIELD === 0) yield knownOrder;
  }

  const order = tracePath(table, table.fullSubset, problem.stopCount - 1);
  const isComplete = order.length === problem.stopCount;

  return isComplete && calculateOrderCost(problem, order) < table.costLimit ? order : knownOrder;
}
