import { readFileSync } from 'node:fs';

import { getTestDataPath } from '@tiedown/dev/testing/getTestDataPath';
import countBy from 'lodash/countBy.js';
import { expect, test } from 'vitest';

import { validateIdentifier } from '../identifiers/validateIdentifier';
import { suggestVehicleDetails } from './suggestVehicleDetails';

function readRows(fileName) {
  return JSON.parse(readFileSync(getTestDataPath(`vin/${fileName}`), 'utf8'));
}

test.each(readRows('validation.json'))('validates $input as $expected', ({ input, expected }) => {
  expect(validateIdentifier(input, 'vin').status).toBe(expected);
});

test.for([
  { field: 'year', minShare: 0.98 },
  { field: 'make', minShare: 0.8 },
])(
  'suggests the right $field for a share of $minShare',
  async ({ field, minShare }, { annotate }) => {
    const rows = readRows('decoding.json').filter((row) => row[field]);

    const counts = countBy(rows, (row) => {
      const suggestion = suggestVehicleDetails(row.vin, new Date().getFullYear())[field];
      if (suggestion === null) return 'none';

      return String(suggestion).toLowerCase() === String(row[field]).toLowerCase()
        ? 'right'
        : 'wrong';
    });

    await annotate(JSON.stringify(counts));
    expect(counts.right / rows.length).toBeGreaterThanOrEqual(minShare);
  },
);
