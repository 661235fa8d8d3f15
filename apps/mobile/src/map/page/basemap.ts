import type { Coordinates, GeoBounds, Palette } from '@tiedown/domain';
import type L from 'leaflet';
import { leafletLayer, type LeafletLayerOptions } from 'protomaps-leaflet';

import { postEvent } from './bridge';
import { createObstacleTest } from './labelObstacles';
import { buildLabelRules } from './labelRules';
import { buildBaseRules, buildStreetRules, MAX_SCHEMATIC_ZOOM } from './paintRules';
import { toLatLngBounds } from './projection';
import { EMBEDDED_SOURCE, STREET_TILES } from './tileSources';

/** Defined by the build script, so that the page does not bundle the domain package. */
declare const MAX_STREET_TILE_ZOOM: number;

/** A tile's canvas takes over twice the memory at a ratio of 3, and looks almost the same. */
const MAX_PIXEL_RATIO = 2;

type Obstacles = Record<'stops' | 'routePoints', Coordinates[]>;
type VectorLayer = L.GridLayer & ReturnType<typeof leafletLayer>;

function createVectorLayer(options: LeafletLayerOptions): VectorLayer {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The library's types omit that its layer extends GridLayer.
  return leafletLayer({
    attribution: '',
    devicePixelRatio: Math.min(Math.ceil(window.devicePixelRatio), MAX_PIXEL_RATIO),
    keepBuffer: 1,
    updateWhenIdle: false,
    updateWhenZooming: false,
    ...options,
  }) as VectorLayer;
}

/** Streets and labels are layers of their own, so that the land never waits for the network. */
export function createBasemap(map: L.Map) {
  const landLayer = createVectorLayer({ ...EMBEDDED_SOURCE, zIndex: 1 });
  const labelLayer = createVectorLayer({ ...EMBEDDED_SOURCE, zIndex: 3 });
  let streetLayer: VectorLayer | null = null;
  let palette: Palette | null = null;
  let obstacles: Obstacles = { stops: [], routePoints: [] };

  function drawLabels(): void {
    if (!palette) return;

    const scale = map.getZoomScale(Math.round(map.getZoom()), map.getZoom());
    const isObstructed = createObstacleTest(obstacles.stops, obstacles.routePoints);
    labelLayer.labelRules = buildLabelRules({ palette, scale, isObstructed });
    labelLayer.clearLayout();
    labelLayer.rerenderTiles();
    labelLayer.addTo(map);
  }

  function drawShapes(): void {
    if (!palette) return;

    landLayer.backgroundColor = palette.mapWater;
    landLayer.paintRules = buildBaseRules(palette);
    if (streetLayer) streetLayer.paintRules = buildStreetRules(palette);

    for (const layer of [landLayer, streetLayer]) {
      layer?.rerenderTiles();
      layer?.addTo(map);
    }
  }

  labelLayer.once('load', () => postEvent({ type: 'rendered' }));
  map.on('zoomend', drawLabels);

  return {
    setPalette(nextPalette: Palette): void {
      palette = nextPalette;
      drawShapes();
      drawLabels();
    },

    updateObstacles(changes: Partial<Obstacles>): void {
      obstacles = { ...obstacles, ...changes };
      drawLabels();
    },

    setStreetBounds(bounds: GeoBounds | null): void {
      streetLayer?.remove();
      streetLayer =
        bounds &&
        createVectorLayer({
          url: STREET_TILES,
          bounds: toLatLngBounds(bounds),
          minZoom: MAX_SCHEMATIC_ZOOM + 1,
          maxDataZoom: MAX_STREET_TILE_ZOOM,
          zIndex: 2,
        });
      drawShapes();
    },
  };
}
