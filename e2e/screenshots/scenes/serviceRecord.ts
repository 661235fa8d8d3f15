import type { BrowserPhone } from '@tiedown/dev/testing/browser';

import { definePhotoFormScenes } from '../support/captureFormScenes';
import { saveInvalidForm, takePhotosUpToLimit } from '../support/captureSteps';
import { LONG_TEXT } from '../support/driverMoves';
import { defineDropoffScene } from '../support/dropoffScene';

async function fillForm({ page }: BrowserPhone) {
  await page.getByLabel('Description').fill('Charged the battery and topped up the tyres.');
  await page.getByRole('switch', { name: 'Confirmed completed' }).click();
}

export default [
  defineDropoffScene('service-record', 'ServiceRecord', fillForm),
  defineDropoffScene('service-record-validation', 'ServiceRecord', saveInvalidForm),
  ...definePhotoFormScenes('ServiceRecord', fillForm),
  defineDropoffScene('service-record-long', 'ServiceRecord', async (phone) => {
    await phone.page.getByLabel('Description').fill(LONG_TEXT);
    await takePhotosUpToLimit(phone);
  }),
];
