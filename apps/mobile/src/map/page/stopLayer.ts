import L from 'leaflet';

import type { MapStop } from '../protocol';
import { createMarkerIcon } from './markerIcon';
import { toLatLng } from './projection';

const NEXT_STOP_Z_OFFSET = 500;

function measureBounds(element: Element): L.Bounds {
  const { left, top, right, bottom } = element.getBoundingClientRect();

  return L.bounds([left, top], [right, bottom]);
}

function hideOverlappingTitles(): void {
  const occupiedBounds = [...document.querySelectorAll('.stop .disc')].map(measureBounds);

  for (const title of document.querySelectorAll<HTMLElement>('.stop .title')) {
    const bounds = measureBounds(title);
    const isOverlapping = occupiedBounds.some((occupied) => occupied.overlaps(bounds));

    title.style.visibility = isOverlapping ? 'hidden' : 'visible';
    if (!isOverlapping) occupiedBounds.push(bounds);
  }
}

export function createStopLayer(map: L.Map) {
  const layer = L.layerGroup().addTo(map);
  map.on('moveend', hideOverlappingTitles);

  function setStops(stops: MapStop[]): void {
    layer.clearLayers();

    for (const stop of stops) {
      L.marker(toLatLng(stop), {
        icon: createMarkerIcon(`stop ${stop.state}`, String(stop.number), stop.title),
        zIndexOffset: stop.state === 'next' ? NEXT_STOP_Z_OFFSET : 0,
        interactive: false,
        keyboard: false,
      }).addTo(layer);
    }

    hideOverlappingTitles();
  }

  return { setStops };
}
