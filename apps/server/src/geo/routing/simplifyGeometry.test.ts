import { expect, test } from 'vitest';

import { simplifyGeometry } from './simplifyGeometry';

test('reduces a winding road of 20,000 points to under 2.5 kB', () => {
  const shape = Array.from({ length: 20_000 }, (_, index) => ({
    lat: 35 + (Math.sin(index / 20) * index) / 20_000,
    lon: -120 + index / 1_000,
  }));

  const { coordinates } = simplifyGeometry([shape]);

  expect(coordinates.length).toBeGreaterThan(2);
  expect(JSON.stringify(coordinates).length).toBeLessThan(2_500);
});
