import { DALLAS_PICKUP } from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { getTapPrecision } from './pickedAddress';

test.each([
  [null, 'town'],
  [{ south: 38, west: -78, north: 39, east: -76 }, 'town'],
  [{ south: 32, west: -97, north: 33, east: -96 }, 'exact'],
])('with streets in %j, a tap in Dallas has precision %s', (streetBounds, expected) => {
  expect(getTapPrecision(DALLAS_PICKUP, streetBounds)).toBe(expected);
});
