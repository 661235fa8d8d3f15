import type { Coordinates } from '@tiedown/domain';
import L from 'leaflet';

import type { MapRoute } from '../protocol';
import { toLatLng } from './projection';

/** Draws the route and the trail. Their strokes are in page.css. */
export function createLineLayer(map: L.Map) {
  const layer = L.layerGroup().addTo(map);

  function addLine(points: Coordinates[], className: string): void {
    if (points.length > 1) {
      L.polyline(points.map(toLatLng), { className, interactive: false }).addTo(layer);
    }
  }

  function setLines(route: MapRoute | null, trail: Coordinates[]): void {
    layer.clearLayers();

    if (route) {
      const pattern = route.isDashed ? 'dashed' : 'solid';
      addLine(route.points, 'route-casing');
      addLine(route.points, `route ${pattern}`);
      addLine(route.travelledPoints, `route travelled ${pattern}`);
    }
    addLine(trail, 'trail');
  }

  return { setLines };
}
