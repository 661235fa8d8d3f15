import type { Palette } from '@tiedown/domain';
import { LineSymbolizer, type PaintRule, PolygonSymbolizer } from 'protomaps-leaflet';

/** Beyond this zoom, the schematic highways and coarse borders would pass for exact ones. */
export const MAX_SCHEMATIC_ZOOM = 10;

/** From the least to the most important. `roadClasses` are Valhalla's, where 0 is a motorway. */
const STREET_STYLES = [
  { roadClasses: [7], minzoom: 15, width: 0.6, token: 'mapStreet' },
  { roadClasses: [5, 6], minzoom: 13, width: 1.3, token: 'mapStreet' },
  { roadClasses: [3, 4], minzoom: 0, width: 2.4, token: 'mapStreet' },
  { roadClasses: [2], minzoom: 0, width: 3.2, token: 'mapHighway' },
  { roadClasses: [0, 1], minzoom: 0, width: 4.4, token: 'mapHighway' },
] as const;

/** The zoom at which a street has its listed width. */
const STREET_WIDTH_ZOOM = 14;

function createLine(color: string, getWidth: (zoom: number) => number): LineSymbolizer {
  return new LineSymbolizer({ color, width: getWidth, lineCap: 'round', lineJoin: 'round' });
}

export function buildBaseRules(palette: Palette): PaintRule[] {
  return [
    { dataLayer: 'land', symbolizer: new PolygonSymbolizer({ fill: palette.mapLand }) },
    {
      dataLayer: 'highways',
      minzoom: 5,
      maxzoom: MAX_SCHEMATIC_ZOOM,
      symbolizer: createLine(palette.mapHighway, (zoom) => 0.45 * (zoom - 3)),
    },
    {
      dataLayer: 'regionBorders',
      minzoom: 3,
      maxzoom: MAX_SCHEMATIC_ZOOM,
      symbolizer: createLine(palette.mapBorder, (zoom) => Math.min(1.2, 0.16 * zoom)),
    },
    {
      dataLayer: 'countryBorders',
      maxzoom: MAX_SCHEMATIC_ZOOM,
      symbolizer: createLine(palette.mapBorder, (zoom) => Math.min(2.4, 0.36 * zoom)),
    },
  ];
}

export function buildStreetRules(palette: Palette): PaintRule[] {
  return STREET_STYLES.map(({ roadClasses, minzoom, width, token }) => ({
    dataLayer: 'edges',
    minzoom,
    filter: (_zoom, { props }) => roadClasses.some((roadClass) => roadClass === props.road_class),
    symbolizer: createLine(palette[token], (zoom) => width * 1.5 ** (zoom - STREET_WIDTH_ZOOM)),
  }));
}
