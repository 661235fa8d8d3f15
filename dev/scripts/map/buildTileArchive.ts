import { deflateRawSync } from 'node:zlib';

import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import { fromGeojsonVt } from 'vt-pbf';

import type { TileArchive } from '@/map/page/tileSources';

/** The page magnifies the tiles of this zoom, whose grid is about 60 m, for all closer views. */
const MAX_TILE_ZOOM = 6;
const EXTENT = 8_192;

/** In units of the tile's grid. */
const TILE_BUFFER = 64;
const OVERVIEW_TOLERANCE = 10;
const DETAIL_TOLERANCE = 2;

type Layers = Record<string, Feature[]>;

function indexFeatures(features: Feature[], tileZoom: number): GeoJSONVT {
  // A tile is 512 pixels wide, so it is displayed at the next zoom.
  const visibleFeatures = features.filter(
    ({ properties }) => Number(properties?.minZoom ?? 0) <= tileZoom + 1,
  );
  const isMaxZoom = tileZoom === MAX_TILE_ZOOM;

  return new GeoJSONVT(
    { type: 'FeatureCollection', features: isMaxZoom ? features : visibleFeatures },
    {
      extent: EXTENT,
      buffer: TILE_BUFFER,
      indexMaxZoom: 0,
      tolerance: isMaxZoom ? DETAIL_TOLERANCE : OVERVIEW_TOLERANCE,
    },
  );
}

function* encodeTiles(layers: Layers, z: number): Generator<[string, string]> {
  const indexes = mapValues(layers, (features) => indexFeatures(features, z));

  for (const x of range(2 ** z)) {
    for (const y of range(2 ** z)) {
      const tileLayers = pickBy(
        mapValues(indexes, (index) => index.getTile(z, x, y)),
        (tile) => tile?.features.length,
      );
      if (Object.keys(tileLayers).length === 0) continue;

      const bytes = fromGeojsonVt(tileLayers, { version: 2, extent: EXTENT });
      yield [`${z}/${x}/${y}`, deflateRawSync(bytes, { level: 9 }).toString('base64')];
    }
  }
}

export function buildTileArchive(layers: Layers): TileArchive {
  const entries = range(MAX_TILE_ZOOM + 1).flatMap((z) => [...encodeTiles(layers, z)]);

  return { maxZoom: MAX_TILE_ZOOM, tiles: Object.fromEntries(entries) };
}
