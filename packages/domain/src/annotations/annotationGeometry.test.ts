import { expect, test } from 'vitest';

import { getAnnotationGeometry } from './annotationGeometry';

const SIZE = { width: 1000, height: 500 };
const colour = '#FF3B30';

test('draws an arrow with its head at the end point', () => {
  const { data } = getAnnotationGeometry(
    { type: 'arrow', colour, start: [0.1, 0.5], end: [0.6, 0.5] },
    SIZE,
  );

  expect(data).toBe('M100,250 L600,250 M552.37,277.5 L600,250 L552.37,222.5');
});

test('draws a circle inside the box that was dragged, in any direction', () => {
  const { data } = getAnnotationGeometry(
    { type: 'circle', colour, start: [0.6, 0.8], end: [0.2, 0.4] },
    SIZE,
  );

  expect(data).toBe('M200,300 A200 100 0 1 0 600,300 A200 100 0 1 0 200,300 Z');
});

test('draws a freehand stroke from its first point to its last', () => {
  const points = [
    [0.1, 0.2],
    [0.3, 0.6],
  ];

  const { data } = getAnnotationGeometry({ type: 'freehand', colour, points }, SIZE);

  expect(data).toBe('M100,100 Q100,100 200,200 Q300,300 300,300');
});

test('moves a text at the corner onto the image', () => {
  const geometry = getAnnotationGeometry(
    { type: 'text', colour, start: [1, 0], text: 'Dent' },
    SIZE,
  );

  expect(geometry).toMatchObject({ x: 870, y: 50, fontSize: 50 });
});

test('shrinks a text that is wider than the image', () => {
  const text = 'x'.repeat(100);

  const { fontSize } = getAnnotationGeometry(
    { type: 'text', colour, start: [0.5, 0.5], text },
    SIZE,
  );

  expect(fontSize).toBeLessThan(16);
});
