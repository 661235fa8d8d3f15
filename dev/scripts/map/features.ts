import type { Feature, Geometry, Position } from 'geojson';

interface LabelProperties {
  name: string;
  /** The lowest map zoom at which the label is drawn. */
  minZoom?: number;
  population?: number;
}

export function toFeature(geometry: Geometry): Feature {
  return { type: 'Feature', geometry, properties: {} };
}

export function toLabel(coordinates: Position, properties: LabelProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}
