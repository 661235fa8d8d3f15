import L from 'leaflet';

const TOUCH_TARGET_SIZE = 48;

/** Builds a disc with a title under it. Both texts may be a user's, so neither is parsed as HTML. */
export function createMarkerIcon(className: string, discText: string, title = ''): L.DivIcon {
  const content = L.DomUtil.create('div', 'marker-content');
  L.DomUtil.create('span', 'disc', content).textContent = discText;
  L.DomUtil.create('span', 'title', content).textContent = title;

  return L.divIcon({ className, html: content, iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE] });
}
