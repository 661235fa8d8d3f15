import { annealOrder } from './annealing';
import { searchExactOrder } from './exactSearch';
import {
  buildFeasibleOrder,
  buildOrderProblem,
  calculateOrderCost,
  type Precedence,
  reduceCosts,
} from './problem';

/** With the first and last stop fixed, fewer stops have only one order. */
export const MIN_OPTIMIZABLE_STOP_COUNT = 4;

const MAX_EXACT_STOP_COUNT = 20;
const ANNEALING_ROUND_COUNT = 10;
const SLICE_DURATION_MS = 12;

export interface SliceOptions {
  /** Resolves in a later iteration of the event loop. */
  yieldToEventLoop: () => Promise<void>;
  /** After this time, the best order so far is the result. */
  timeoutMs: number;
}

/** Yields the best order so far after each small step, and returns the final order. */
function* searchOrder(
  costMatrix: number[][],
  precedences: Precedence[],
): Generator<number[], number[]> {
  const problem = buildOrderProblem(costMatrix, precedences);
  const inputOrder = buildFeasibleOrder(problem);
  if (problem.stopCount < MIN_OPTIMIZABLE_STOP_COUNT) return inputOrder;

  const reducedProblem = reduceCosts(problem);
  const isExact = problem.stopCount <= MAX_EXACT_STOP_COUNT;

  // The exact search needs one round only, for the cost limit by which it prunes.
  let order = yield* annealOrder(reducedProblem, inputOrder, isExact ? 1 : ANNEALING_ROUND_COUNT);
  if (isExact) order = yield* searchExactOrder(reducedProblem, order);

  // Reduced costs are rounded differently, so the original costs decide a tie.
  const isCheaper = calculateOrderCost(problem, order) < calculateOrderCost(problem, inputOrder);
  return isCheaper ? order : inputOrder;
}

/**
 * Returns the indexes of `costMatrix` in the cheapest order found that keeps the first and last
 * index fixed and satisfies each `[beforeIndex, afterIndex]` of `precedences`. The result is
 * deterministic, optimal up to 20 stops, and never costs more than a feasible input order.
 *
 * @throws RangeError if the input is malformed or no order satisfies `precedences`.
 */
export function optimizeStopOrder(costMatrix: number[][], precedences: Precedence[]): number[] {
  const search = searchOrder(costMatrix, precedences);

  let step = search.next();
  while (!step.done) step = search.next();

  return step.value;
}

/** Runs the search of `optimizeStopOrder` without blocking the event loop. */
export async function optimizeStopOrderInSlices(
  costMatrix: number[][],
  precedences: Precedence[],
  { yieldToEventLoop, timeoutMs }: SliceOptions,
): Promise<number[]> {
  const deadlineMs = Date.now() + timeoutMs;
  const search = searchOrder(costMatrix, precedences);

  let step = search.next();
  while (!step.done && Date.now() < deadlineMs) {
    await yieldToEventLoop();

    const sliceEndMs = Date.now() + SLICE_DURATION_MS;
    while (!step.done && Date.now() < sliceEndMs) step = search.next();
  }

  return step.value;
}
