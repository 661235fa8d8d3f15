import fs from 'node:fs/promises';
import path from 'node:path';

import { getDefaultGraphsDirectory } from '@tiedown/server/src/geo/routing/defaultGraph';

/**
 * Links a data directory to one cache of the default road graph, which takes seconds to build.
 * A graph's directory is named after its content, so the cache cannot go stale.
 */
export async function shareDefaultGraphs(dataDirectory: string): Promise<void> {
  const cacheDirectory = path.resolve(
    import.meta.dirname,
    '../../../node_modules/.cache/tiedown/default-graphs',
  );

  await fs.mkdir(cacheDirectory, { recursive: true });
  await fs.symlink(cacheDirectory, getDefaultGraphsDirectory(dataDirectory));
}
