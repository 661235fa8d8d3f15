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
import { GUIDED_PHOTO_ANGLES } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';
import {
  openDeniedCamera,
  saveInvalidForm,
  saveWithFullStorage,
  saveWithStalledStorage,
  takePhotosUpToLimit,
} from '../support/captureSteps';
import { defineDropoffScene } from '../support/dropoffScene';

async function takeGuidedPhotos(page: Page) {
  await pressExactButton(page, 'Add photo: Front');
  await pressExactButton(page, 'Take photo');
  await pressExactButton(page, 'Take photo');
  await page.getByText('2 of 20 photos').waitFor();
}

export default [
  ...(['car', 'truck', 'boat', 'aircraft', 'other'] as const).map((vehicleClass) =>
    defineScene({
      name: `condition-empty-${vehicleClass}`,
      role: 'driver',
      createData: ({ createMove }) =>
        createMove({ vehicles: [{ ...ACCORD, class: vehicleClass, make: null, model: null }] }),
      runSteps: ({ navigate }, move) =>
        navigate('Condition', { moveId: move.id, stopId: PICKUP_STOP_ID, vehicleId: VEHICLE_ID }),
    }),
  ),
  defineDropoffScene('condition', 'Condition', async ({ page }) => {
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
  defineDropoffScene('condition-denied', 'Condition', openDeniedCamera),
  defineDropoffScene('condition-saving', 'Condition', saveWithStalledStorage),
  defineDropoffScene('condition-error', 'Condition', saveWithFullStorage),
  defineDropoffScene('condition-error-draft', 'Condition', async ({ page, setStorageState }) => {
    await setStorageState('full');
    await chooseOption(page, 'Full');
    await page.getByText('can’t store your latest changes').waitFor();
  }),
  defineDropoffScene('condition-validation', 'Condition', async (phone) => {
    await phone.page.getByLabel('Odometer').fill('84,2,11');
    await saveInvalidForm(phone);
    await phone.page.getByText('Enter a number').scrollIntoViewIfNeeded();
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
  defineDropoffScene('condition-long', 'Condition', takePhotosUpToLimit),
  defineDropoffScene('condition-locked', 'Condition', ({ navigate }, { key }) =>
    navigate('Condition', { ...key, stopId: PICKUP_STOP_ID }),
  ),
  defineDropoffScene(
    'condition-loading',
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
];
