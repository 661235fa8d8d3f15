import type { Coordinates } from '@tiedown/domain';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';

import { loadGazetteer } from '../../geo/gazetteer/gazetteer';
import { PHASE_LABELS } from '../labels';
import { html, type Html } from './html';
import type { TrackingView } from './trackingView';

const MAP_WIDTH = 360;
const MAP_HEIGHT = 180;
const MAP_PADDING = 48;
const MAX_PIXELS_PER_DEGREE = 400;
const MIN_TOWN_POPULATION = 20_000;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 34;

interface MapLabel {
  name: string;
  x: number;
  y: number;
}

const loadLargeTowns = once(async () => {
  const towns = [...(await loadGazetteer()).townsByKey.values()].flat();

  return orderBy(
    towns.filter((town) => town.population >= MIN_TOWN_POPULATION),
    'population',
    'desc',
  );
});

/** Returns an equirectangular projection that fits both points on the map. */
function createProjection(first: Coordinates, second: Coordinates) {
  const centre = { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
  const longitudeFactor = Math.cos((centre.lat * Math.PI) / 180);
  const scale = Math.min(
    (MAP_WIDTH - 2 * MAP_PADDING) / Math.abs((first.lon - second.lon) * longitudeFactor),
    (MAP_HEIGHT - 2 * MAP_PADDING) / Math.abs(first.lat - second.lat),
    MAX_PIXELS_PER_DEGREE,
  );

  return (name: string, { lat, lon }: Coordinates): MapLabel => ({
    name,
    x: Math.round(MAP_WIDTH / 2 + (lon - centre.lon) * longitudeFactor * scale),
    y: Math.round(MAP_HEIGHT / 2 - (lat - centre.lat) * scale),
  });
}

function hasSpaceForLabel({ x, y }: MapLabel, labels: MapLabel[]): boolean {
  const isOnMap =
    Math.abs(x - MAP_WIDTH / 2) < (MAP_WIDTH - LABEL_WIDTH) / 2 &&
    Math.abs(y - MAP_HEIGHT / 2) < (MAP_HEIGHT - LABEL_HEIGHT) / 2;

  return (
    isOnMap &&
    labels.every(
      (label) => Math.abs(label.x - x) > LABEL_WIDTH || Math.abs(label.y - y) > LABEL_HEIGHT,
    )
  );
}

function renderMarker({ name, x, y }: MapLabel, className: string, radius: number): Html {
  return html`<g class="${className}" transform="translate(${x} ${y})">
    <circle r="${radius}" />
    <text y="${-radius - 4}">${name}</text>
  </g>`;
}

/** Shows a straight line among large towns. The route itself would give away the other stops. */
export async function renderMap(position: Coordinates, { record, stopPosition }: TrackingView) {
  const projectLabel = createProjection(position, stopPosition);
  const truck = projectLabel('Driver', position);
  const stop = projectLabel(PHASE_LABELS[record.site.kind], stopPosition);

  const towns: MapLabel[] = [];
  for (const town of await loadLargeTowns()) {
    const label = projectLabel(town.name, town);
    if (hasSpaceForLabel(label, [truck, stop, ...towns])) towns.push(label);
  }

  return html`<svg
    class="map"
    viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}"
    role="img"
    aria-label="Map of the driver and your stop"
  >
    <line x1="${truck.x}" y1="${truck.y}" x2="${stop.x}" y2="${stop.y}" />
    ${towns.map((town) => renderMarker(town, 'town', 2))} ${renderMarker(stop, 'marker', 6)}
    ${renderMarker(truck, 'marker truck', 8)}
  </svg>`;
}
