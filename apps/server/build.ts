import { build } from 'esbuild';

import { dependencies } from './package.json';

// The domain package is TypeScript source, so it is bundled. The others load from node_modules.
const external = Object.keys(dependencies).filter((name) => name !== '@tiedown/domain');

await build({
  entryPoints: { main: 'src/main.ts', spreadsheetWorker: 'src/imports/reading/workerMain.ts' },
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
  logLevel: 'info',
});
