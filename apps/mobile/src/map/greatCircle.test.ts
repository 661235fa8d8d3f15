import { expect, test } from 'vitest';

import { interpolateGreatCircles } from './greatCircle';

test('bends a great circle towards the pole', () => {
  const points = interpolateGreatCircles([-135, -45].map((lon) => ({ lat: 45, lon })));

  expect(points).toContainEqual({ lat: expect.closeTo(54.7356), lon: expect.closeTo(-90) });
});
