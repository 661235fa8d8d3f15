import { ACCORD, ATLANTA_DROPOFF, buildId } from '@tiedown/dev/builders';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import { describe, expect, test, vi } from 'vitest';

import { searchExactOrder } from './exactSearch';
import { optimizeItinerary } from './optimizeItinerary';
import { optimizeStopOrder, optimizeStopOrderInSlices } from './optimizeStopOrder';
import { buildFeasibleOrder, buildOrderProblem, reduceCosts } from './problem';
import { createRandom } from './random';

const SLICE_OPTIONS = { yieldToEventLoop: () => Promise.resolve(), timeoutMs: Infinity };

/** Even seeds give Euclidean costs, and odd seeds unrelated costs in the two directions. */
function buildRandomInstance(seed, stopCount) {
  const getRandom = createRandom(seed * 7919);
  const points = range(stopCount).map(() => ({
    x: getRandom(),
    y: getRandom(),
    rank: getRandom(),
  }));
  const matrix = points.map((from) =>
    points.map((to) =>
      Math.round(1000 * (seed % 2 ? getRandom() : Math.hypot(from.x - to.x, from.y - to.y))),
    ),
  );

  const pickStop = () => 1 + Math.floor(getRandom() * (stopCount - 2));
  const precedences = range(stopCount)
    .map(() => [pickStop(), pickStop()])
    .filter(([before, after]) => points[before].rank < points[after].rank);

  return { matrix, precedences };
}

function buildLineMatrix(offsets) {
  return offsets.map((from) => offsets.map((to) => Math.abs(from - to)));
}

function sumCosts({ matrix }, order) {
  return sum(order.slice(1).map((stop, index) => matrix[order[index]][stop]));
}

function isFeasible({ matrix, precedences }, order) {
  return (
    order.length === matrix.length &&
    range(matrix.length).every((stop) => order.includes(stop)) &&
    order[0] === 0 &&
    order.at(-1) === matrix.length - 1 &&
    precedences.every(([before, after]) => order.indexOf(before) < order.indexOf(after))
  );
}

function listPermutations(stops) {
  if (stops.length === 0) return [[]];

  return stops.flatMap((first) =>
    listPermutations(stops.filter((stop) => stop !== first)).map((rest) => [first, ...rest]),
  );
}

function findMinCostExhaustively(instance) {
  const lastStop = instance.matrix.length - 1;
  const costs = listPermutations(range(1, lastStop))
    .map((stops) => [0, ...stops, lastStop])
    .filter((order) => isFeasible(instance, order))
    .map((order) => sumCosts(instance, order));

  return Math.min(...costs);
}

function runExactSearch({ matrix, precedences }) {
  const problem = reduceCosts(buildOrderProblem(matrix, precedences));
  const search = searchExactOrder(problem, buildFeasibleOrder(problem));

  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

function optimizeInstance({ matrix, precedences }) {
  return optimizeStopOrder(matrix, precedences);
}

describe('optimizeStopOrder', { timeout: 60_000 }, () => {
  test.each([
    ['the whole search', optimizeInstance],
    ['the exact search without annealing', runExactSearch],
  ])('%s equals exhaustive search on random instances', (_name, findOrder) => {
    for (const seed of range(1, 61)) {
      const instance = buildRandomInstance(seed, 5 + (seed % 5));

      const order = findOrder(instance);

      expect(isFeasible(instance, order), `seed ${seed}`).toBe(true);
      expect(sumCosts(instance, order), `seed ${seed}`).toBe(findMinCostExhaustively(instance));
    }
  });

  test('has a mean gap of at most 1.1% just above the size of the exact search', () => {
    const gaps = range(1, 7).map((seed) => {
      const instance = buildRandomInstance(seed, 21);
      const optimalCost = sumCosts(instance, runExactSearch(instance));
      return sumCosts(instance, optimizeInstance(instance)) / optimalCost - 1;
    });

    expect(sum(gaps) / gaps.length).toBeLessThanOrEqual(0.011);
  });

  test('satisfies every precedence at 60 stops', () => {
    const instance = buildRandomInstance(1, 60);

    expect(isFeasible(instance, optimizeInstance(instance))).toBe(true);
  });

  test.each([0, 1, 2, 3, 12, 25])(
    'keeps an input order of %d stops that is optimal',
    (stopCount) => {
      const matrix = range(stopCount).map(() => range(stopCount).map(() => 7));

      expect(optimizeStopOrder(matrix, [])).toEqual(range(stopCount));
    },
  );

  test.each([
    ['costMatrix[1] must have 2 costs, received 1', [[0, 1], [1]], []],
    ['costMatrix[0][0] must be finite and at least 0, received NaN', [[NaN]], []],
    ['costMatrix[0][0] must be finite and at least 0, received -1', [[-1]], []],
    ['stopCount must be at most 60, received 61', buildLineMatrix(range(61)), []],
    ['precedences[0] must hold indexes from 0 to 3', buildLineMatrix(range(4)), [[1, 4]]],
    ['precedences form a cycle through index 1', buildLineMatrix(range(4)), [[1, 1]]],
    ['precedences form a cycle through index 2', buildLineMatrix(range(4)), [[2, 0]]],
    ['precedences form a cycle through index 3', buildLineMatrix(range(4)), [[3, 1]]],
  ])('throws "%s"', (expectedMessage, matrix, precedences) => {
    expect(() => optimizeStopOrder(matrix, precedences)).toThrow(expectedMessage);
  });
});

describe('optimizeStopOrderInSlices', { timeout: 60_000 }, () => {
  const instance = buildRandomInstance(3, 30);
  const optimizeInSlices = (options) =>
    optimizeStopOrderInSlices(instance.matrix, instance.precedences, options);

  test('returns the same order as optimizeStopOrder', async () => {
    expect(await optimizeInSlices(SLICE_OPTIONS)).toEqual(optimizeInstance(instance));
  });

  test('yields to the event loop', async () => {
    const yieldToEventLoop = vi.fn(SLICE_OPTIONS.yieldToEventLoop);

    await optimizeInSlices({ ...SLICE_OPTIONS, yieldToEventLoop });

    expect(yieldToEventLoop).toHaveBeenCalled();
  });

  test('returns a feasible order at the timeout', async () => {
    const order = await optimizeInSlices({ ...SLICE_OPTIONS, timeoutMs: 0 });

    expect(isFeasible(instance, order)).toBe(true);
  });
});

describe('optimizeItinerary', () => {
  const latitudes = [0, 4, 3, 2, 1, 5];
  const stops = latitudes.map((lat) => ({ ...ATLANTA_DROPOFF, id: buildId(lat), lat }));

  function optimizeStops(overrides = {}) {
    const itinerary = { stops, vehicles: [], ...overrides };

    return optimizeItinerary(itinerary, buildLineMatrix(latitudes), SLICE_OPTIONS);
  }

  test('renumbers the stops in their new order', async () => {
    const result = await optimizeStops();

    expect(result.stops).toMatchObject(range(6).map((lat) => ({ lat, seq: lat + 1 })));
  });

  test('reports the saved cost', async () => {
    expect((await optimizeStops()).savedCost).toBe(6);
  });

  test('keeps a pick-up before its drop-off', async () => {
    const vehicles = [{ ...ACCORD, pickupStopId: buildId(4), dropoffStopId: buildId(1) }];

    const order = (await optimizeStops({ vehicles })).stops.map((stop) => stop.lat);

    expect(order.indexOf(4)).toBeLessThan(order.indexOf(1));
  });

  test('leaves a visited stop at its index', async () => {
    const result = await optimizeStops({ visitedStopIds: [buildId(3)] });

    expect(result.stops[2].lat).toBe(3);
  });
});
