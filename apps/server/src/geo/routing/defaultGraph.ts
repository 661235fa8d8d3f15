import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { NETWORK_FILE_NAME, resolveGeodataFile } from '../geodataFiles';
import { buildGraph } from './buildGraph';

/** Skips the stages that rewrite each of some 7,000 tiles and gain nothing on so few roads. */
const SPARSE_NETWORK_SETTINGS = {
  concurrency: 1,
  shortcuts: false,
  include_bicycle: true,
  include_pedestrian: true,
  data_processing: { use_admin_db: false, use_urban_tag: true, build_bounding_circles: false },
};

export function getDefaultGraphsDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'default-graphs');
}

/** Returns the directory of the default network's graph, after building it if it is missing. */
export async function prepareDefaultGraph(
  dataDirectory: string,
  networkPath = resolveGeodataFile(NETWORK_FILE_NAME),
): Promise<string> {
  const { VALHALLA_VERSION } = await import('@valhallajs/valhallajs');
  const networkHash = hash('sha256', await readFile(networkPath));
  const parentDirectory = getDefaultGraphsDirectory(dataDirectory);
  const graphDirectory = path.join(parentDirectory, `${VALHALLA_VERSION}-${networkHash}`);
  if (existsSync(graphDirectory)) return graphDirectory;

  await mkdir(parentDirectory, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(parentDirectory, 'incomplete-'));

  try {
    await buildGraph(networkPath, buildDirectory, { mjolnir: SPARSE_NETWORK_SETTINGS });
    await rename(buildDirectory, graphDirectory);
  } catch (error) {
    await rm(buildDirectory, { recursive: true, force: true });

    // The rename is atomic, and fails if another process has finished the same graph first.
    if (!existsSync(graphDirectory)) throw error;
  }

  return graphDirectory;
}
