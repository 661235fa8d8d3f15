import { expect, test } from 'vitest';

import { parseMeterReading } from './numberReadings';

test.each([
  ['84212', 84212],
  ['84,212', 84212],
  ['84.212', 84212],
  ['1,204.5', 1204.5],
  ['1204,5', 1204.5],
  [' 0 ', 0],
])('reads the meter text "%s" as %d', (text, expected) => {
  expect(parseMeterReading(text)).toBe(expected);
});

test.each(['', '.', '84k', '8,42,12', '-5'])('finds no meter reading in "%s"', (text) => {
  expect(parseMeterReading(text)).toBeUndefined();
});
