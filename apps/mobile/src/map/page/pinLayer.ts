import type { Coordinates } from '@tiedown/domain';
import L from 'leaflet';

import { postEvent } from './bridge';
import { createMarkerIcon } from './markerIcon';
import { toCoordinates, toLatLng } from './projection';

/** The app owns the pin's position: the end of a drag is reported like a tap on the map. */
export function createPinLayer(map: L.Map) {
  const icon = createMarkerIcon('pin', '');
  const marker = L.marker([0, 0], { icon, draggable: true, autoPan: true, keyboard: false });

  marker.on('dragend', () => {
    postEvent({ type: 'map_press', coordinates: toCoordinates(marker.getLatLng()) });
  });

  function setPin(pin: Coordinates | null): void {
    if (pin) marker.setLatLng(toLatLng(pin)).addTo(map);
    else marker.remove();
  }

  return { setPin };
}
