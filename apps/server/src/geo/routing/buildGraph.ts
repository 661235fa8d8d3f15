import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

import valhallaConfig from './valhallaConfig.json';

/** Each build thread has its own tile cache, so this also bounds the memory of a build. */
const BUILD_THREAD_COUNT = 2;
const BUILD_LOGGING = { type: 'std_err', color: false };
const FINISHED_STAGE_PATTERN =
  /::((?:ParseWays|ParseNodes|BuildLocalTiles|Enhance|Validate) took .+)/;

/** The package's `valhalla` command is not used, because it exits with 0 when the binary crashes. */
function resolveTileBuilder(): string {
  const packageEntry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');

  return path.join(
    path.dirname(packageEntry),
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
}

interface BuildOptions {
  /** Overrides settings of Valhalla's tile builder. */
  mjolnir?: object;
  reportStage?: (stage: string) => void;
}

/** Builds the routing graph of a PBF file into an existing, empty directory. */
export async function buildGraph(
  pbfPath: string,
  graphDirectory: string,
  { mjolnir, reportStage }: BuildOptions,
): Promise<void> {
  const config = JSON.stringify({
    logging: BUILD_LOGGING,
    mjolnir: {
      ...valhallaConfig.mjolnir,
      tile_dir: graphDirectory,
      concurrency: BUILD_THREAD_COUNT,
      ...mjolnir,
    },
  });
  const builder = spawn(resolveTileBuilder(), ['--inline-config', config, path.resolve(pbfPath)], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });

  let lastLogLine = '';
  createInterface(builder.stderr).on('line', (line) => {
    lastLogLine = line.trim();
    const stage = FINISHED_STAGE_PATTERN.exec(line)?.[1];
    if (stage) reportStage?.(stage);
  });

  await once(builder, 'close');
  if (builder.exitCode !== 0) {
    const status = builder.signalCode ?? `exit code ${String(builder.exitCode)}`;
    throw new Error(
      `Cannot build a road graph from ${pbfPath}, which must be a complete, sorted .osm.pbf file ` +
        `with roads. valhalla_build_tiles ended with ${status}: ${lastLogLine}`,
    );
  }

  const fileNames = await readdir(graphDirectory, { recursive: true });
  if (!fileNames.some((fileName) => fileName.endsWith('.gph'))) {
    throw new Error(`${pbfPath} contains no roads`);
  }
}
