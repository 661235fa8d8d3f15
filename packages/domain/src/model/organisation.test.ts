import { expect, test } from 'vitest';

import { DEFAULT_ORGANISATION_SETTINGS, organisationSettingsSchema } from './organisation';

test.each([
  [29, false],
  [30, true],
  [300, true],
  [301, false],
])('a tracking interval of %i seconds is valid: %s', (intervalSec, isValid) => {
  expect(organisationSettingsSchema.shape.trackingIntervalSec.validate(intervalSec)).toBe(isValid);
});

test('the tracking interval defaults to 60 seconds', () => {
  expect(DEFAULT_ORGANISATION_SETTINGS.trackingIntervalSec).toBe(60);
});
