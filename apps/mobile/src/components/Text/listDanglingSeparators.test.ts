import { expect, test } from 'vitest';

import { listDanglingSeparators } from './listDanglingSeparators';

test('omits a separator between two details on one line', () => {
  expect(listDanglingSeparators(['TD-1042 · 3 vehicles · 782 mi'])).toEqual([]);
});

test('lists a separator that ends a line', () => {
  expect(listDanglingSeparators(['TD-1042 · 3 vehicles\u00A0· ', '782 mi'])).toEqual([1]);
});

test('lists a separator that starts a line', () => {
  expect(listDanglingSeparators(['Reconditioning', '\u00A0· Dallas'])).toEqual([0]);
});

test('counts separators across lines', () => {
  const lines = ['Dent · Left rear ', 'door · ', 'Minor · Old · ', 'Below the handle'];

  expect(listDanglingSeparators(lines)).toEqual([1, 3]);
});
