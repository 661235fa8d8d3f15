import { expect, test } from 'vitest';

import { toFeetAndInches } from './truckUnits';

test.each([
  [13.5, { feet: 13, inches: 6 }],
  [13.99, { feet: 14, inches: 0 }],
])('%d feet are %j', (decimalFeet, expected) => {
  expect(toFeetAndInches(decimalFeet)).toEqual(expected);
});
