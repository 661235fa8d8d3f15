import type { Coordinates } from '@tiedown/domain';
import type { Feature } from 'geojson';

import { toFeature, toLabel } from './features';

/** Repeats along a highway's segments, so that shields grow denser as the map zooms in. */
const NUMBER_MIN_ZOOMS = [8, 7, 8, 6];
const NAME_MIN_ZOOMS = [8, 9];

interface Highway {
  name: string;
  waypoints: Coordinates[];
}

export function listHighwayLines(highways: Highway[]): Feature[] {
  return highways.map(({ waypoints }) =>
    toFeature({ type: 'LineString', coordinates: waypoints.map(({ lat, lon }) => [lon, lat]) }),
  );
}

/** Puts the highway's number or name halfway between towns, clear of their labels. */
export function listHighwayShields(highways: Highway[]): Feature[] {
  return highways.flatMap(({ name, waypoints }) =>
    waypoints.flatMap((start, index) => {
      const end = waypoints[index + 1];
      if (!end) return [];

      const minZooms = /\d/.test(name) ? NUMBER_MIN_ZOOMS : NAME_MIN_ZOOMS;
      const minZoom = minZooms[index % minZooms.length];
      return toLabel([(start.lon + end.lon) / 2, (start.lat + end.lat) / 2], { name, minZoom });
    }),
  );
}
