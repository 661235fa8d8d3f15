import { ACCORD, buildMovePlan, DROPOFF_STOP_ID } from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { locateFirstError } from './locateFirstError';

const ERROR = { type: 'custom' };
const PLAN = buildMovePlan();

test("names a stop's topmost invalid field", () => {
  const errors = { stops: [undefined, { windowEnd: ERROR, contactEmail: ERROR }] };

  expect(locateFirstError(errors, PLAN)).toEqual({
    targetId: DROPOFF_STOP_ID,
    fieldName: 'stops.1.contactEmail',
  });
});

test('names only the card of a stop with no address', () => {
  const errors = { stops: [undefined, { address: ERROR, contactEmail: ERROR }] };

  expect(locateFirstError(errors, PLAN)).toEqual({ targetId: DROPOFF_STOP_ID });
});

test("puts a vehicle's field before the notes", () => {
  const errors = { notes: ERROR, vehicles: [{ dropoffStopId: ERROR }] };

  expect(locateFirstError(errors, PLAN)).toEqual({
    targetId: ACCORD.id,
    fieldName: 'vehicles.0.dropoffStopId',
  });
});

test('names the section of an empty vehicle list', () => {
  expect(locateFirstError({ vehicles: ERROR }, { ...PLAN, vehicles: [] })).toEqual({
    targetId: 'vehicles',
  });
});
