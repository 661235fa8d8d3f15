import memoize from 'lodash/memoize.js';

import { openExpoDatabase } from '@/device/database/openExpoDatabase';
import type { OpenDatabase } from '@/device/database/types';

/** Keeps each database in memory, which is faster than a browser's files. Closing one keeps its rows. */
export function createMemoryDatabases(): OpenDatabase {
  return memoize<OpenDatabase>(async () => ({
    ...(await openExpoDatabase(':memory:')),
    close: () => Promise.resolve(),
  }));
}
