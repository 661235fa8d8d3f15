import type { Move } from '@tiedown/domain';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { createTextMatcher } from '@/formatting/createTextMatcher';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

export type Customer = Pick<Move, 'customerName' | 'customerPhone' | 'customerEmail'>;

/** Lists the customers that match `query`, as of their latest moves. A complete name lists none. */
export function suggestCustomers(moves: Move[], query: string): Customer[] {
  const name = query.trim();
  if (name.length < MIN_QUERY_LENGTH || moves.some((move) => move.customerName === name)) return [];

  const matchesQuery = createTextMatcher(name);

  return uniqBy(orderBy(moves, 'createdAt', 'desc'), 'customerName')
    .filter(({ customerName }) => matchesQuery(customerName))
    .slice(0, MAX_SUGGESTION_COUNT);
}
