// The messages between MapView and the map page. Both sides import only types from this file.
import type { Coordinates, GeoBounds, Palette, StreetTileAddress } from '@tiedown/domain';

export interface MapStop extends Coordinates {
  number: number;
  title: string;
  state: 'visited' | 'next' | 'later';
}

export interface MapRoute {
  points: Coordinates[];
  /** The start of `points`, drawn darker. */
  travelledPoints: Coordinates[];
  isDashed: boolean;
}

export interface MapDriver extends Coordinates {
  id: string;
  name: string;
  initials: string;
  tone: 'active' | 'warning' | 'stale';
  /** A status under the marker. The selected marker shows `name` there instead. */
  caption?: string;
}

/** The edges of the map that other views cover, in points. */
export type MapPadding = Record<'top' | 'right' | 'bottom' | 'left', number>;

export type MapCommand =
  | { type: 'set_palette'; palette: Palette }
  | { type: 'set_padding'; padding: MapPadding }
  | { type: 'set_stops'; stops: MapStop[] }
  | { type: 'set_lines'; route: MapRoute | null; trail: Coordinates[] }
  | { type: 'set_pin'; pin: Coordinates | null }
  | { type: 'update_drivers'; changedDrivers: MapDriver[]; removedIds: string[] }
  | { type: 'select_driver'; driverId: string | null }
  | { type: 'fit'; points: Coordinates[] }
  | { type: 'set_street_bounds'; bounds: GeoBounds | null }
  | { type: 'street_tile'; requestId: number; base64: string | null };

export type MapEvent =
  /** The page has loaded, or reloaded, and holds no state. */
  | { type: 'ready' }
  /** The first tiles are on screen. */
  | { type: 'rendered' }
  | { type: 'map_press'; coordinates: Coordinates }
  | { type: 'driver_press'; driverId: string }
  | { type: 'street_tile_request'; requestId: number; address: StreetTileAddress };
