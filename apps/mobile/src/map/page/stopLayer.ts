import L from 'leaflet';
import sortBy from 'lodash/sortBy';

import type { MapStop } from '../protocol';
import { createMarkerIcon } from './markerIcon';
import { toLatLng } from './projection';

/** A disc's diameter with its border. */
const MIN_DISC_DISTANCE_PX = 26;
const DOT_Z_OFFSET = -500;
const STATE_RANKS = { next: 0, later: 1, visited: 2 };

/** Orders the stops by their claim to a numbered disc: the next stop, the route's ends, the rest. */
function sortByPriority(stops: MapStop[]): MapStop[] {
  return sortBy(stops, [
    ({ state }) => state !== 'next',
    ({ number }) => number !== 1 && number !== stops.length,
    ({ state }) => STATE_RANKS[state],
  ]);
}

function createMarker(stop: MapStop, isDot: boolean): L.Marker {
  return L.marker(toLatLng(stop), {
    icon: isDot
      ? createMarkerIcon(`stop dot ${stop.state}`, '')
      : createMarkerIcon(`stop ${stop.state}`, String(stop.number), stop.title),
    zIndexOffset: isDot ? DOT_Z_OFFSET : 0,
    interactive: false,
    keyboard: false,
  });
}

/** A stop whose disc would overlap another at the current zoom is drawn as a dot. */
export function createStopLayer(map: L.Map) {
  const layer = L.layerGroup().addTo(map);
  let sortedStops: MapStop[] = [];

  function drawStops(): void {
    const discCenters: L.Point[] = [];
    layer.clearLayers();

    for (const stop of sortedStops) {
      const center = map.project(toLatLng(stop));
      const isDot = discCenters.some((other) => other.distanceTo(center) < MIN_DISC_DISTANCE_PX);

      if (!isDot) discCenters.push(center);
      createMarker(stop, isDot).addTo(layer);
    }
  }

  function setStops(stops: MapStop[]): void {
    sortedStops = sortByPriority(stops);
    map.whenReady(drawStops);
  }

  map.on('zoomend', drawStops);

  return { setStops };
}
