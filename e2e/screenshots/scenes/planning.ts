import { buildLoad } from '@tiedown/dev/builders';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import chunk from 'lodash/chunk.js';
import type { Page } from 'playwright-core';

import { defineScene, extendScene } from '../scene';
import { pickTown, scrollToText } from '../support/dispatchScene';

const VIN_BATCHES = chunk(
  buildLoad(9).map(({ identifier }) => identifier),
  3,
);

/** Each batch of VINs goes by default to the stops that have no vehicle yet. */
async function planNineCars(page: Page) {
  await pressButton(page, 'Create move');
  await page.getByLabel('Customer name').fill('Lakeside Auto Group');
  await pickTown(page, 'Pick-up address', 'Dallas, TX');
  await pickTown(page, 'Drop-off address', 'Jackson, MS');
  await pickTown(page, 'Add pick-up', 'Tyler, TX');
  await pickTown(page, 'Add drop-off', 'Birmingham, AL');
  await pickTown(page, 'Add drop-off', 'Atlanta, GA');

  for (const vins of VIN_BATCHES) {
    await pressButton(page, 'Scan or paste VINs');
    await page.getByLabel('VINs', { exact: true }).fill(vins.join('\n'));
    await pressButton(page, 'Add 3 vehicles');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}

const NINE_CARS_SCENE = defineScene({
  name: 'move-form-nine-cars',
  role: 'dispatcher',
  createData: () => null,
  dependsOnWidth: true,
  async runSteps({ page }) {
    await planNineCars(page);
    await scrollToText(page, '9 vehicles');
  },
});

export default [
  NINE_CARS_SCENE,
  extendScene(NINE_CARS_SCENE, 'saved-offline', async ({ page, setNetworkState }) => {
    await setNetworkState('offline');
    await pressButton(page, 'Save move');
    await page.getByText('1 change waiting').last().waitFor();
  }),
];
