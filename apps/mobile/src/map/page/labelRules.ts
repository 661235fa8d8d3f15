import type { Palette } from '@tiedown/domain';
import {
  CenteredTextSymbolizer,
  type Filter,
  type LabelRule,
  type LabelSymbolizer,
  Padding,
  ShieldSymbolizer,
} from 'protomaps-leaflet';

import type { ObstacleTest } from './labelObstacles';
import { MAX_SCHEMATIC_ZOOM } from './paintRules';

/** An earlier rule displaces the labels of a later one. */
const TOWN_STYLES = [
  { minPopulation: 400_000, maxPopulation: Infinity, weight: 600, size: 12 },
  { minPopulation: 90_000, maxPopulation: 400_000, weight: 500, size: 11.5 },
  { minPopulation: 0, maxPopulation: 90_000, weight: 500, size: 11 },
];

interface LabelOptions {
  palette: Palette;
  /** Tile pixels per screen pixel. Labels keep their size on screen at a fractional zoom. */
  scale: number;
  isObstructed: ObstacleTest;
}

const isVisibleAtZoom: Filter = (zoom, { props }) => Number(props.minZoom) <= zoom;

/** Drops obstructed labels, and keeps other labels `spacing` pixels away from the rest. */
function addSpacing(symbolizer: LabelSymbolizer, spacing: number, options: LabelOptions) {
  return new Padding(spacing * options.scale, {
    place: (layout, geometry, feature) =>
      symbolizer
        .place(layout, geometry, feature)
        ?.filter((label) => !label.bboxes.some((box) => options.isObstructed(box, layout.zoom))),
  });
}

export function buildLabelRules(options: LabelOptions): LabelRule[] {
  const { palette, scale } = options;
  const formatFont = (weight: number, size: number) => `${weight} ${size * scale}px Inter`;

  const townRules = TOWN_STYLES.map(({ minPopulation, maxPopulation, weight, size }): LabelRule => {
    const text = new CenteredTextSymbolizer({
      font: formatFont(weight, size),
      fill: palette.textSecondary,
      stroke: palette.mapLand,
      width: 1.5 * scale,
      maxLineChars: 30,
    });

    return {
      dataLayer: 'towns',
      filter: (zoom, feature) =>
        isVisibleAtZoom(zoom, feature) &&
        Number(feature.props.population) >= minPopulation &&
        Number(feature.props.population) < maxPopulation,
      sort: (first, second) => Number(second.population) - Number(first.population),
      symbolizer: addSpacing(text, 10, options),
    };
  });

  const shield = new ShieldSymbolizer({
    font: formatFont(600, 9),
    fill: palette.textSecondary,
    background: palette.background,
    padding: 3 * scale,
  });
  const regionText = new CenteredTextSymbolizer({
    font: formatFont(600, 9),
    fill: palette.borderStrong,
  });

  return [
    ...townRules,
    {
      dataLayer: 'shields',
      maxzoom: MAX_SCHEMATIC_ZOOM,
      filter: isVisibleAtZoom,
      symbolizer: addSpacing(shield, 8, options),
    },
    {
      dataLayer: 'regions',
      minzoom: 4,
      maxzoom: 5,
      symbolizer: addSpacing(regionText, 2, options),
    },
  ];
}
