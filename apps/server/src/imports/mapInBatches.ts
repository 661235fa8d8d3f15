import { setImmediate } from 'node:timers/promises';

import chunk from 'lodash/chunk.js';

const BATCH_SIZE = 100;

/** Like `Array.map`, but lets the event loop serve other requests between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];

  for (const batch of chunk(items, BATCH_SIZE)) {
    results.push(...batch.map(mapItem));
    await setImmediate();
  }

  return results;
}
