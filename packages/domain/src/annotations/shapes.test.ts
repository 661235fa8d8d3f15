import { expect, test } from 'vitest';

import { MAX_ANNOTATION_POINT_COUNT } from '../model/limits';
import { buildDrawnShape } from './shapes';

const COLOUR = '#FFFFFF';

test.each(['arrow', 'circle', 'freehand'])('draws no %s for an accidental touch', (type) => {
  expect(
    buildDrawnShape(type, COLOUR, [
      [0.5, 0.5],
      [0.501, 0.5],
    ]),
  ).toBeUndefined();
});

test('downsamples a long freehand stroke to the point limit without shortening it', () => {
  const points = Array.from({ length: 2_500 }, (_, index) => [index / 2_500, 0.5]);

  const shape = buildDrawnShape('freehand', COLOUR, points);

  expect(shape.points.length).toBeLessThanOrEqual(MAX_ANNOTATION_POINT_COUNT);
  expect(shape.points.at(-1)[0]).toBeCloseTo(1);
});
