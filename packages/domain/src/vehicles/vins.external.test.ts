import { readFileSync } from 'node:fs';
import path from 'node:path';

import countBy from 'lodash/countBy.js';
import { expect, test } from 'vitest';

import { validateIdentifier } from '../identifiers/validateIdentifier';
import { suggestVehicleDetails } from './suggestVehicleDetails';

function readRows(fileName) {
  const { TEST_DATA_DIRECTORY } = process.env;
  if (!TEST_DATA_DIRECTORY) {
    throw new Error(`TEST_DATA_DIRECTORY must name a directory that contains vin/${fileName}`);
  }

  return JSON.parse(readFileSync(path.join(TEST_DATA_DIRECTORY, 'vin', fileName), 'utf8'));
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
