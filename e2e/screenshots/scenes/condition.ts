import {
  ACCORD,
  buildCapturedPhoto,
  buildReportItem,
  ODYSSEY,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg } from '@tiedown/dev/seed/images';
import { chooseOption, pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import { GUIDED_PHOTO_ANGLES, MAX_PHOTO_COUNT } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { defineDropoffScene } from '../dropoffScene';
import { defineScene } from '../scene';

async function takeGuidedPhotos(page: Page) {
  await pressExactButton(page, 'Add photo: Front');
  await pressExactButton(page, 'Take photo');
  await pressExactButton(page, 'Take photo');
  await page.getByText('2 of 20 photos').waitFor();
}

export default [
  ...(['car', 'truck', 'boat', 'aircraft', 'other'] as const).map((vehicleClass) =>
    defineScene({
      name: `condition-${vehicleClass}`,
      role: 'driver',
      createData: ({ createMove }) =>
        createMove({ vehicles: [{ ...ACCORD, class: vehicleClass, make: null, model: null }] }),
      runSteps: ({ navigate }, move) =>
        navigate('Condition', { moveId: move.id, stopId: PICKUP_STOP_ID, vehicleId: VEHICLE_ID }),
    }),
  ),
  defineDropoffScene('condition-dropoff', 'Condition', async ({ page }) => {
    await pressExactButton(page, /^Zones/);
    await pressExactButton(page, 'Windshield');
    await pressExactButton(page, 'Crack');
    await page.getByText('Type of damage').waitFor({ state: 'hidden' });
  }),
  defineDropoffScene('condition-new-mark', 'Condition', async ({ page }) => {
    await page.getByRole('img', { name: /^Vehicle diagram/ }).click();
    await chooseOption(page, 'Minor');
  }),
  defineDropoffScene('condition-zone-list', 'Condition', async ({ page }) => {
    await pressExactButton(page, /^Zones/);
    await page.getByText('Front bumper').hover();
  }),
  defineDropoffScene('condition-edit-mark', 'Condition', ({ page }) =>
    pressExactButton(page, /^Dent/),
  ),
  defineDropoffScene('condition-camera', 'Condition', ({ page }) => takeGuidedPhotos(page)),
  defineDropoffScene('condition-camera-denied', 'Condition', async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await pressExactButton(page, 'Add photo: Front');
  }),
  defineDropoffScene(
    'condition-restored-draft',
    'Condition',
    async ({ page, navigate, goBack }, { key }) => {
      await page.getByLabel('Odometer').fill('8,421');
      await chooseOption(page, '¼');
      await takeGuidedPhotos(page);
      await pressExactButton(page, 'Done');
      await goBack();
      await navigate('Condition', key);
      await page.getByLabel('Notes').scrollIntoViewIfNeeded();
    },
  ),
  defineDropoffScene('condition-long', 'Condition', async ({ page }) => {
    await pressExactButton(page, 'Add photo: Front');
    for (let count = 0; count < MAX_PHOTO_COUNT; count += 1) {
      await pressExactButton(page, 'Take photo');
    }
    await page
      .getByRole('button', { name: /^Photo taken at/ })
      .last()
      .scrollIntoViewIfNeeded();
  }),
  defineDropoffScene('condition-locked', 'Condition', ({ navigate }, { key }) =>
    navigate('Condition', { ...key, stopId: PICKUP_STOP_ID }),
  ),
  defineDropoffScene(
    'condition-uploading',
    'Condition',
    async ({ page, navigate, syncNow }, { key, driver }) => {
      const photos = GUIDED_PHOTO_ANGLES.map((angle) => buildCapturedPhoto({ angle }));
      const otherKey = { ...key, vehicleId: ODYSSEY.id };
      await driver.applyItems([
        buildReportItem({ ...otherKey, photos, photoIds: photos.map(({ id }) => id) }),
      ]);
      await syncNow();
      await navigate('Condition', otherKey);
      await page.getByText('Uploading').first().waitFor();

      for (const { id } of photos.slice(0, 1)) {
        await driver.uploadFile({ ...key, id, content: await renderJpeg(drawPhoto('front')) });
      }
      await page
        .getByRole('button', { name: /: Front$/ })
        .locator('img')
        .waitFor();
    },
  ),
  {
    dependsOnWidth: true,
    ...defineDropoffScene(
      'photo-viewer-zoomed',
      'Condition',
      async ({ page, navigate }, { key, photoIds }) => {
        await navigate('PhotoViewer', { moveId: key.moveId, photoIds, index: 1 });
        await page.getByTestId('child-1').locator('img').dblclick({ force: true });
      },
    ),
  },
  defineDropoffScene('photo-viewer', 'Condition', async ({ page, navigate }, { key, photoIds }) => {
    await navigate('PhotoViewer', { moveId: key.moveId, photoIds, index: 0 });
    await pressExactButton(page, 'Next photo');
    await page.getByRole('heading', { name: 'Left' }).waitFor();
  }),
];
