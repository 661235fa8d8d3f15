import { ACCORD, ODYSSEY } from '@tiedown/dev/builders';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { type RunSteps, scrollToText } from '../support/dispatchScene';

function defineVinListScene(name: string, runSteps: RunSteps) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(),
    async runSteps(phone, move) {
      await phone.navigate('MoveForm', { duplicateOfMoveId: move.id });
      await phone.page.getByRole('button', { name: 'Scan or paste VINs' }).click();
      await runSteps(phone);
    },
  });
}

const PASTED_SCENE = defineVinListScene('move-form-vin-list', ({ page }) =>
  page
    .getByLabel('VINs', { exact: true })
    .fill([ACCORD.identifier, ODYSSEY.identifier, '1HGCM82633A00435O'].join('\n')),
);

const PENDING_SCENE = {
  ...extendScene(PASTED_SCENE, 'pending', async ({ page }) => {
    await pressButton(page, 'Add 2 vehicles');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await scrollToText(page, '2008 Honda');
  }),
  dependsOnWidth: true,
};

export default [
  PASTED_SCENE,
  PENDING_SCENE,
  extendScene(PENDING_SCENE, 'save', async ({ page }) => {
    await pressButton(page, 'Save move');
    await page.getByText('Save anyway').waitFor();
  }),
  defineVinListScene('move-form-vin-list-camera', async ({ page, showBarcode }) => {
    await page.getByRole('radio', { name: 'Camera' }).click();
    await page.getByRole('button', { name: 'Turn torch on' }).waitFor();
    await showBarcode(ACCORD.identifier);
    await showBarcode(ACCORD.identifier);
    await page.getByText('Add 1 vehicle').waitFor();
  }),
  defineVinListScene('move-form-denied-camera', async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await page.getByRole('radio', { name: 'Camera' }).click();
  }),
];
