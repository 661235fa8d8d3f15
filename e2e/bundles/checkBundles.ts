// Exports the iOS and Android release bundles, checks their sources and prints their sizes.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '@tiedown/dev/start/expoCli';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

const PLATFORMS = ['ios', 'android'] as const;
const ENTRY_POINT_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|apps\/server|node_modules\/(react-dom|react-native-web))\//;

type ExportedFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], ExportedFiles> };

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tiedown-bundles-'));

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);

  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readJson(fileName: string): unknown {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function checkSources(bundle: string): void {
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };

  // Without this, a change in the format of source paths would pass the check below unnoticed.
  if (!sources.includes(ENTRY_POINT_SOURCE)) {
    throw new Error(`The source map of ${bundle} does not list ${ENTRY_POINT_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundle} must not contain ${forbiddenSources.join(', ')}`);
  }
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = sumBy(fileNames, (name) => fs.statSync(path.join(outputDirectory, name)).size);

  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

try {
  exportBundles();
  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;

  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    checkSources(bundle);

    const assetSize = formatTotalSize(uniq(assets.map((asset) => asset.path)));
    console.log(`${platform}: ${formatTotalSize([bundle])} of bytecode, ${assetSize} of assets`);
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
