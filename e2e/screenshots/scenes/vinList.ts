import { ACCORD, ODYSSEY } from '@tiedown/dev/builders';

import { defineScene } from '../scene';
import type { RunSteps } from '../support/dispatchScene';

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

export default [
  defineVinListScene('move-form-vin-list', ({ page }) =>
    page
      .getByLabel('VINs', { exact: true })
      .fill([ACCORD.identifier, ODYSSEY.identifier, '1HGCM82633A00435O'].join('\n')),
  ),
  defineVinListScene('move-form-vin-list-camera', async ({ page, showBarcode }) => {
    await page.getByRole('radio', { name: 'Camera' }).click();
    await page.getByRole('button', { name: 'Turn torch on' }).waitFor();
    await showBarcode(ODYSSEY.identifier);
    await showBarcode(ODYSSEY.identifier);
    await page.getByText('Add 1 vehicle').waitFor();
  }),
  defineVinListScene('move-form-denied-camera', async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await page.getByRole('radio', { name: 'Camera' }).click();
  }),
];
