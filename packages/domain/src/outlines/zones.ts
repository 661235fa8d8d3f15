import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';

import type { DamageMark } from '../model/conditionReport';
import type { VehicleClass } from '../model/vehicle';
import { AIRCRAFT_OUTLINE } from './aircraft';
import { BOAT_OUTLINE } from './boat';
import { CAR_OUTLINE } from './car';
import { OTHER_OUTLINE } from './other';
import { type Outline, OUTLINE_HEIGHT, OUTLINE_WIDTH, type Rectangle } from './outline';
import { TRUCK_OUTLINE } from './truck';
import type { ZoneId } from './zoneNames';

const OUTLINES: Record<VehicleClass, Outline> = {
  car: CAR_OUTLINE,
  truck: TRUCK_OUTLINE,
  boat: BOAT_OUTLINE,
  aircraft: AIRCRAFT_OUTLINE,
  other: OTHER_OUTLINE,
};

/** Blank in every outline. It takes the marks of zones that no view shows, such as the interior. */
const BLANK_CORNER: Rectangle = [0, 0, 32, 32];
const FRACTION_PRECISION = 4;
const MARK_RADIUS = 14;

interface Position {
  x: number;
  y: number;
}

export function getOutline(vehicleClass: VehicleClass): Outline {
  return OUTLINES[vehicleClass];
}

/**
 * Returns the zone nearest to a tap, and the position for its mark: the tap itself, or the nearest
 * point of the zone if the tap missed it. Both positions are fractions of the outline's size.
 */
export function locateZone(vehicleClass: VehicleClass, tap: Position): Position & { zone: ZoneId } {
  const tapX = tap.x * OUTLINE_WIDTH;
  const tapY = tap.y * OUTLINE_HEIGHT;

  const candidates = getOutline(vehicleClass).zones.flatMap(({ id, areas }) =>
    areas.map(([left, top, right, bottom]) => {
      const x = clamp(tapX, left, right);
      const y = clamp(tapY, top, bottom);
      const distance = Math.hypot(x - tapX, y - tapY);

      return { id, x, y, distance, size: (right - left) * (bottom - top) };
    }),
  );

  // Where areas overlap the smaller one is in front, as a mirror is in front of a window.
  const [nearest] = sortBy(candidates, ['distance', 'size']);
  if (!nearest) throw new RangeError(`the outline of vehicleClass ${vehicleClass} has no areas`);

  return {
    zone: nearest.id,
    x: round(nearest.x / OUTLINE_WIDTH, FRACTION_PRECISION),
    y: round(nearest.y / OUTLINE_HEIGHT, FRACTION_PRECISION),
  };
}

/** Returns where to draw a mark, in the units of the outline's view box. */
export function getMarkPosition(
  vehicleClass: VehicleClass,
  mark: Pick<DamageMark, 'zone' | 'x' | 'y'>,
): Position {
  if (mark.x !== null && mark.y !== null) {
    return { x: mark.x * OUTLINE_WIDTH, y: mark.y * OUTLINE_HEIGHT };
  }

  const zone = getOutline(vehicleClass).zones.find(({ id }) => id === mark.zone);
  const [left, top, right, bottom] = zone?.areas[0] ?? BLANK_CORNER;

  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the index of the topmost mark under a tap, or -1. `tap` is in fractions of the outline. */
export function findMarkIndexAt(
  vehicleClass: VehicleClass,
  marks: DamageMark[],
  tap: Position,
): number {
  return marks.findLastIndex((mark) => {
    const { x, y } = getMarkPosition(vehicleClass, mark);

    return Math.hypot(x - tap.x * OUTLINE_WIDTH, y - tap.y * OUTLINE_HEIGHT) <= MARK_RADIUS;
  });
}
