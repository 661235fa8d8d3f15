// Regenerates the two committed data files of this directory. Requires osmium-tool.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { GAZETTEER_FILE_NAME, NETWORK_FILE_NAME } from '../src/geo/geodataFiles';
import { buildGazetteer } from './buildGazetteer';
import { formatNetwork } from './formatNetwork';
import { loadHighways } from './loadHighways';
import { validateHighways } from './validateHighways';

const gazetteerPath = path.join(import.meta.dirname, GAZETTEER_FILE_NAME);
await writeFile(gazetteerPath, brotliCompressSync(JSON.stringify(buildGazetteer())));
console.log(`Wrote ${gazetteerPath}`);

const highways = await loadHighways();
const problems = validateHighways(highways);
if (problems.length > 0) throw new Error(`Invalid highway network:\n${problems.join('\n')}`);

const networkPath = path.join(import.meta.dirname, NETWORK_FILE_NAME);
execFileSync(
  'osmium',
  [
    'cat',
    '--input-format=opl',
    '--output-format=pbf,add_metadata=false',
    '--overwrite',
    `--output=${networkPath}`,
  ],
  { input: formatNetwork(highways) },
);
console.log(`Wrote ${networkPath} with ${highways.length} highways`);
