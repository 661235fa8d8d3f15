import type { BrowserPhone } from '@tiedown/dev/testing/browser';

import {
  openDeniedCamera,
  saveInvalidForm,
  saveWithFullStorage,
  saveWithStalledStorage,
  takePhotosUpToLimit,
} from '../support/captureSteps';
import { LONG_TEXT } from '../support/driverMoves';
import { defineDropoffScene } from '../support/dropoffScene';

async function fillForm({ page }: BrowserPhone) {
  await page.getByLabel('Description').fill('Charged the battery and topped up the tyres.');
  await page.getByRole('switch', { name: 'Confirmed completed' }).click();
}

export default [
  defineDropoffScene('service-record', 'ServiceRecord', fillForm),
  defineDropoffScene('service-record-empty', 'ServiceRecord'),
  defineDropoffScene('service-record-denied', 'ServiceRecord', openDeniedCamera),
  defineDropoffScene('service-record-validation', 'ServiceRecord', saveInvalidForm),
  defineDropoffScene('service-record-saving', 'ServiceRecord', async (phone) => {
    await fillForm(phone);
    await saveWithStalledStorage(phone);
  }),
  defineDropoffScene('service-record-error', 'ServiceRecord', async (phone) => {
    await fillForm(phone);
    await saveWithFullStorage(phone);
  }),
  defineDropoffScene('service-record-long', 'ServiceRecord', async (phone) => {
    await phone.page.getByLabel('Description').fill(LONG_TEXT);
    await takePhotosUpToLimit(phone);
  }),
];
