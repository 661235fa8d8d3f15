import { fileURLToPath } from 'node:url';

import { MAX_STREET_TILE_ZOOM } from '@tiedown/domain';
import { build } from 'esbuild';

/** Bundles one entry point of the map page, with its fonts inlined. */
export async function bundlePage(fileName: 'main.ts' | 'page.css'): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [
      fileURLToPath(new URL(`../../../apps/mobile/src/map/page/${fileName}`, import.meta.url).href),
    ],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    // Leaflet's images belong to controls and markers that the page does not use.
    loader: { '.woff2': 'dataurl', '.png': 'empty' },
    define: { MAX_STREET_TILE_ZOOM: String(MAX_STREET_TILE_ZOOM) },
  });

  return outputFiles.map((file) => file.text).join('');
}
