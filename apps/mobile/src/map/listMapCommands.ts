import type { Coordinates, GeoBounds, Palette } from '@tiedown/domain';
import isEqual from 'lodash/isEqual';

import type { MapCommand, MapDriver, MapPadding, MapRoute, MapStop } from './protocol';

/** All that the map page shows. */
export interface MapScene {
  palette: Palette;
  /** The edges of the map that other views cover. Fitting and the credits keep clear of them. */
  padding: MapPadding;
  streetBounds: GeoBounds | null;
  /** The map fits these points whenever they change. With none, it shows the United States. */
  fittedPoints: Coordinates[];
  stops: MapStop[];
  route: MapRoute | null;
  /** The positions that a driver has reported, oldest first. */
  trail: Coordinates[];
  pin: Coordinates | null;
  drivers: MapDriver[];
  selectedDriverId: string | null;
}

/** A large fleet is too much to send with every ping, so only the differences are sent. */
function buildDriverUpdate(previousDrivers: MapDriver[], drivers: MapDriver[]): MapCommand {
  const previousById = new Map(previousDrivers.map((driver) => [driver.id, driver]));
  const ids = new Set(drivers.map((driver) => driver.id));

  return {
    type: 'update_drivers',
    changedDrivers: drivers.filter((driver) => !isEqual(driver, previousById.get(driver.id))),
    removedIds: [...previousById.keys()].filter((id) => !ids.has(id)),
  };
}

/** Lists the commands that take the page from `previous`, or from a fresh load, to `scene`. */
export function listMapCommands(previous: MapScene | null, scene: MapScene): MapCommand[] {
  const { palette, padding, stops, route, trail, pin } = scene;
  const hasChanged = (...keys: (keyof MapScene)[]) =>
    keys.some((key) => !isEqual(previous?.[key], scene[key]));

  const commands: (MapCommand | false)[] = [
    hasChanged('padding') && { type: 'set_padding', padding },
    hasChanged('streetBounds') && { type: 'set_street_bounds', bounds: scene.streetBounds },
    hasChanged('fittedPoints') && { type: 'fit', points: scene.fittedPoints },
    hasChanged('stops') && { type: 'set_stops', stops },
    hasChanged('route', 'trail') && { type: 'set_lines', route, trail },
    hasChanged('pin') && { type: 'set_pin', pin },
    hasChanged('selectedDriverId') && { type: 'select_driver', driverId: scene.selectedDriverId },
    hasChanged('drivers') && buildDriverUpdate(previous?.drivers ?? [], scene.drivers),
    // The page draws no tile before it has a palette, so this comes after the view is set.
    hasChanged('palette') && { type: 'set_palette', palette },
  ];

  return commands.filter((command) => command !== false);
}
