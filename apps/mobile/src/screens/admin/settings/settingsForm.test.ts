import { expect, test } from 'vitest';

import { appendCategory } from './settingsForm';

test.each(['  ', ' fuel '])('the category %j is not added to Fuel', (name) => {
  expect(appendCategory(['Fuel'], name)).toEqual(['Fuel']);
});
