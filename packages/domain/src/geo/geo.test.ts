import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseCoordinates } from './parseCoordinates';
import { findTimeZone } from './timeZone';

describe('parseCoordinates', () => {
  test.each([
    '32.775, -96.8',
    ' (32.775 -96.8) ',
    '32.775°, −96.8°',
    '32,775; -96,8',
    '32,775, -96,8',
    'Lat: 32.775, Long: -96.8',
    '32.775 N, 96.8 W',
    '32.775° n 96.8° w',
    'N32.775 W96.8',
    '96.8W 32.775N',
    `32°46'30"N 96°48'00"W`,
    '32° 46′ 30″ N, 96° 48′ W',
    `32°46.5', -96°48'`,
    'N 32 46.500 W 096 48.000',
    'geo:32.775,-96.8;u=35',
    'geo:0,0?q=32.775,-96.8(Yard)',
    'https://www.google.com/maps/@32.775,-96.8,15z',
    'https://www.google.com/maps/place/Yard/@30.1,-90.2,17z/data=!8m2!3d32.775!4d-96.8',
    'https://www.google.com/maps/search/?api=1&query=32.775%2C-96.8',
    'Gate 4 https://maps.apple.com/?ll=32.775,-96.8&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=32.775&mlon=-96.8#map=12/30.1/-90.2',
    'https://www.openstreetmap.org/#map=17/32.775/-96.8',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(32.775, 6),
      lon: expect.closeTo(-96.8, 6),
    });
  });

  test.each([
    '',
    '75201',
    '12 34',
    '12 N 34 St',
    '32.775',
    '-96.8, 32.775',
    '32.775, -196.8',
    '32.775 N, 36.8 S',
    `32°75'N 96°48'W`,
    `32.5°10'N 96°48'W`,
    'geo:0,0?q=Dallas',
    'https://maps.app.goo.gl/Ab12',
    'https://maps.google.com/?q=12,34th+Street',
  ])('returns null for "%s"', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test('reads back any position formatted as decimal degrees', () => {
    const buildAngleArbitrary = (max) =>
      fc.double({ min: -max, max, noNaN: true }).map((degrees) => degrees.toFixed(5));

    const property = fc.property(buildAngleArbitrary(90), buildAngleArbitrary(180), (lat, lon) => {
      expect(parseCoordinates(`${lat}, ${lon}`)).toEqual({ lat: Number(lat), lon: Number(lon) });
    });

    fc.assert(property, { seed: 1 });
  });

  test('returns null or a position in range for any text', () => {
    const unit = fc.constantFrom('1', '95', '200', '.5', ' ', ',', '-', '°', "'", 'N', 'W');

    const property = fc.property(fc.string({ unit }), (text) => {
      const { lat, lon } = parseCoordinates(text) ?? { lat: 0, lon: 0 };
      expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('findTimeZone', () => {
  test.each([
    [32.78, -96.8, 'America/Chicago'],
    [33.45, -112.07, 'America/Phoenix'],
    [43.65, -79.38, 'America/Toronto'],
  ])('maps %d, %d to %s', (lat, lon, expected) => {
    expect(findTimeZone({ lat, lon })).toBe(expected);
  });
});
