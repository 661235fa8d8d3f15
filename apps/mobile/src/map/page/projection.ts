import type { Coordinates, GeoBounds } from '@tiedown/domain';
import L from 'leaflet';

/** The world is cut opposite North America, so that a line across the Pacific is unbroken. */
const EAST_EDGE_LON = 80;

export const WORLD_BOUNDS = L.latLngBounds([-70, EAST_EDGE_LON - 360], [85, EAST_EDGE_LON]);

export function toLatLng({ lat, lon }: Coordinates): L.LatLng {
  return L.latLng(lat, lon > EAST_EDGE_LON ? lon - 360 : lon);
}

export function toLatLngBounds({ south, west, north, east }: GeoBounds): L.LatLngBounds {
  return L.latLngBounds(toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east }));
}

export function toCoordinates(latLng: L.LatLng): Coordinates {
  return { lat: L.Util.formatNum(latLng.lat), lon: L.Util.formatNum(latLng.wrap().lng) };
}
