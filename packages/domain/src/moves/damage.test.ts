import { expect, test } from 'vitest';

import { damageMarkSchema } from '../model/conditionReport';
import { listNewMarks } from './damage';

const SCRATCH = damageMarkSchema.parse({ zone: 'hood', type: 'scratch', severity: 'minor' });
const DENT = damageMarkSchema.parse({ zone: 'roof', type: 'dent' });

test('lists a mark that the pick-up report lacks', () => {
  expect(listNewMarks([SCRATCH], [SCRATCH, DENT])).toEqual([DENT]);
});

test('lists a second mark of the same type in the same zone', () => {
  expect(listNewMarks([SCRATCH], [SCRATCH, { ...SCRATCH }])).toHaveLength(1);
});

test('lists a mark whose severity changed', () => {
  expect(listNewMarks([SCRATCH], [{ ...SCRATCH, severity: 'severe' }])).toHaveLength(1);
});

test('omits a mark whose note alone changed', () => {
  expect(listNewMarks([SCRATCH], [{ ...SCRATCH, note: 'Near the badge' }])).toEqual([]);
});
