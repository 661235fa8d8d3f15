import { DEFAULT_ORGANISATION_SETTINGS } from '@tiedown/domain';
import { expect, test } from 'vitest';

import { listSetupSteps } from './setupSteps';

test.each([
  [{}, 1, []],
  [{ supportPhone: '214 555 0100' }, 2, ['invite', 'supportPhone']],
  [{ address: 'Dallas, TX', truckHeightM: 4 }, 1, ['company', 'truck']],
])('the settings %j with a team of %i complete the steps %j', (settings, teamSize, expected) => {
  const steps = listSetupSteps({ ...DEFAULT_ORGANISATION_SETTINGS, ...settings }, teamSize);

  expect(steps.filter((step) => step.isDone).map((step) => step.name)).toEqual(expected);
});
