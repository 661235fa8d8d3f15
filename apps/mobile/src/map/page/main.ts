// The entry point of the page in the WebView. After a change in this directory, rebuild
// assets/map.html with `npm run build:map`.
import L from 'leaflet';

import type { MapCommand } from '../protocol';
import { createBasemap } from './basemap';
import { postEvent, subscribeToCommands } from './bridge';
import { createDriverLayer } from './driverLayer';
import { createLineLayer } from './lineLayer';
import { createPinLayer } from './pinLayer';
import { toCoordinates, WORLD_BOUNDS } from './projection';
import { createStopLayer } from './stopLayer';
import { resolveStreetTile } from './tileSources';
import { layOutTitles } from './titleLayout';
import { createViewport } from './viewport';

const map = L.map('map', {
  minZoom: 2,
  maxZoom: 17,
  zoomSnap: 0.25,
  zoomControl: false,
  maxBounds: WORLD_BOUNDS,
  trackResize: false,
});

// A page that loads while its view is hidden measures 0 by 0, and its window gets no resize event
// when the view is shown. So the container is observed, in place of the window.
new ResizeObserver(() => map.invalidateSize({ debounceMoveend: true })).observe(map.getContainer());

map.attributionControl.setPrefix('© OpenStreetMap contributors · GeoNames');
map.on('click', ({ latlng }) =>
  postEvent({ type: 'map_press', coordinates: toCoordinates(latlng) }),
);

const viewport = createViewport(map);
const basemap = createBasemap(map);
const lineLayer = createLineLayer(map);
const stopLayer = createStopLayer(map);
const driverLayer = createDriverLayer(map);
const pinLayer = createPinLayer(map);

function setCssVariables(variables: Record<string, string>): void {
  for (const [name, value] of Object.entries(variables)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}

function handleCommand(command: MapCommand): void {
  switch (command.type) {
    case 'set_palette':
      setCssVariables(command.palette);
      basemap.setPalette(command.palette);
      break;
    case 'set_padding':
      setCssVariables({
        paddingRight: `${command.padding.right}px`,
        paddingBottom: `${command.padding.bottom}px`,
      });
      viewport.applyChanges({ padding: command.padding });
      break;
    case 'set_stops':
      stopLayer.setStops(command.stops);
      basemap.updateObstacles({ stops: command.stops });
      break;
    case 'set_lines':
      lineLayer.setLines(command.route, command.trail);
      basemap.updateObstacles({ routePoints: command.route?.points ?? [] });
      break;
    case 'set_pin':
      pinLayer.setPin(command.pin);
      break;
    case 'update_drivers':
      driverLayer.updateDrivers(command.changedDrivers, command.removedIds);
      break;
    case 'select_driver':
      driverLayer.selectDriver(command.driverId);
      break;
    case 'fit':
      viewport.applyChanges({ points: command.points });
      break;
    case 'set_street_bounds':
      viewport.applyChanges({ streetBounds: command.bounds });
      basemap.setStreetBounds(command.bounds);
      break;
    case 'street_tile':
      resolveStreetTile(command.requestId, command.base64);
      break;
  }
}

subscribeToCommands((command) => {
  handleCommand(command);
  layOutTitles(map);
});

// Registered after the layers' own listeners, which redraw the markers.
map.on('moveend resize', () => layOutTitles(map));

// A canvas does not redraw its text when a font arrives, so the fonts load before any command.
void Promise.allSettled([...document.fonts].map((font) => font.load())).then(() => {
  postEvent({ type: 'ready' });
});
