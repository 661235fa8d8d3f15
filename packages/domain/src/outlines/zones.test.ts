import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { VEHICLE_CLASSES } from '../model/vehicle';
import { OUTLINE_HEIGHT, OUTLINE_WIDTH } from './outline';
import { getZoneName } from './zoneNames';
import { getMarkPosition, getOutline, locateZone } from './zones';

function toFractions({ x, y }) {
  return { x: x / OUTLINE_WIDTH, y: y / OUTLINE_HEIGHT };
}

test.each([
  ['car', 80, 150, 'Hood'],
  ['car', 150, 260, 'Left front door'],
  ['car', 215, 40, 'Right rear door'],
  ['car', 88, 275, 'Left front wheel'],
  ['car', 134, 238, 'Left mirror'],
  ['truck', 270, 150, 'Bed'],
  ['boat', 70, 260, 'Port bow (left)'],
  ['boat', 260, 35, 'Starboard stern (right)'],
  ['aircraft', 135, 60, 'Right wing'],
  ['other', 180, 240, 'Left side'],
])('a tap on the %s at %d, %d is on "%s"', (vehicleClass, x, y, expectedName) => {
  const { zone } = locateZone(vehicleClass, toFractions({ x, y }));

  expect(getZoneName(zone)).toBe(expectedName);
});

describe.each(VEHICLE_CLASSES)('the %s outline', (vehicleClass) => {
  test('puts the mark of any tap inside the zone that it names', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });

    const property = fc.property(fc.record({ x: fraction, y: fraction }), (tap) => {
      const mark = locateZone(vehicleClass, tap);
      const position = getMarkPosition(vehicleClass, mark);
      const [x, y] = [Math.round(position.x), Math.round(position.y)];
      const { areas } = getOutline(vehicleClass).zones.find(({ id }) => id === mark.zone);

      expect(
        areas.some(
          ([left, top, right, bottom]) => x >= left && x <= right && y >= top && y <= bottom,
        ),
      ).toBe(true);
    });

    fc.assert(property, { seed: 20270108 });
  });

  test('draws a mark without coordinates where a tap finds its zone', () => {
    const drawnZoneIds = getOutline(vehicleClass)
      .zones.filter(({ areas }) => areas.length > 0)
      .map(({ id }) => id);

    const tappedZoneIds = drawnZoneIds.map((zone) => {
      const position = getMarkPosition(vehicleClass, { zone, x: null, y: null });

      return locateZone(vehicleClass, toFractions(position)).zone;
    });

    expect(tappedZoneIds).toEqual(drawnZoneIds);
  });
});

test('keeps the exact position of a tap inside a zone', () => {
  expect(locateZone('car', { x: 0.2, y: 0.45 })).toEqual({ zone: 'hood', x: 0.2, y: 0.45 });
});

test('names an unknown zone by its own text', () => {
  expect(getZoneName('constructor')).toBe('constructor');
});
