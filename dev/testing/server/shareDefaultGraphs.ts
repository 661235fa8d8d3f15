import fs from 'node:fs/promises';
import path from 'node:path';

import {
  getDefaultGraphsDirectory,
  prepareDefaultGraph,
} from '@tiedown/server/src/geo/routing/defaultGraph';

const CACHE_DIRECTORY = path.resolve(import.meta.dirname, '../../../node_modules/.cache/tiedown');

/** Fills an empty cache before a run, so that no test waits for the build or repeats it. */
export async function cacheDefaultGraph(): Promise<void> {
  await prepareDefaultGraph(CACHE_DIRECTORY);
}

/**
 * Links a data directory to one cache of the default road graph, which takes seconds to build.
 * A graph's directory is named after its content, so the cache cannot go stale.
 */
export async function shareDefaultGraphs(dataDirectory: string): Promise<void> {
  const graphsDirectory = getDefaultGraphsDirectory(CACHE_DIRECTORY);

  await fs.mkdir(graphsDirectory, { recursive: true });
  await fs.symlink(graphsDirectory, getDefaultGraphsDirectory(dataDirectory));
}
