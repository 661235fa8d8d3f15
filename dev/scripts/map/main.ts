// Builds the app's map.html: the page with its script, styles, fonts and tiles in one file.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadHighways } from '@tiedown/server/geodata/loadHighways';

import { buildTileArchive } from './buildTileArchive';
import { listHighwayLines, listHighwayShields } from './highwayLayers';
import { renderPage } from './renderPage';
import { listCountryBorders, listLand, listRegionBorders, listRegionLabels } from './shapeLayers';
import { listTowns } from './townLayer';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../../apps/mobile/assets/map.html');

async function buildMap(): Promise<void> {
  const highways = await loadHighways();
  const archive = buildTileArchive({
    land: listLand(),
    countryBorders: listCountryBorders(),
    regionBorders: listRegionBorders(),
    regions: listRegionLabels(),
    highways: listHighwayLines(highways),
    shields: listHighwayShields(highways),
    towns: await listTowns(),
  });

  const html = await renderPage(archive);
  await writeFile(OUTPUT_PATH, html);
  console.log(`Wrote ${OUTPUT_PATH}: ${(Buffer.byteLength(html) / 1e6).toFixed(1)} MB`);
}

await buildMap();
