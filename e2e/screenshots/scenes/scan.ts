import { ODYSSEY } from '@tiedown/dev/builders';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import type { Page } from 'playwright-core';

import { waitForStorageFullToast } from '../support/captureSteps';
import { BOAT, JACKSON_DROPOFF, JETTA, LONG_PLAN } from '../support/driverMoves';
import { CHECKED_IN, defineStopScene } from '../support/stopScene';

async function openCamera(page: Page) {
  await pressButton(page, 'Scan next vehicle');
  await page.getByText('Point at the door label').waitFor();
}

function showBarcodeTwice(payload: string) {
  return async ({ page, showBarcode }: BrowserPhone) => {
    await openCamera(page);
    await Promise.all([showBarcode(payload), showBarcode(payload)]);
    await page.getByText('Scan again').waitFor();
  };
}

export default [
  defineStopScene('scan', CHECKED_IN, ({ page }) => openCamera(page)),
  defineStopScene('scan-long', { ...CHECKED_IN, plan: LONG_PLAN }, ({ page }) => openCamera(page)),
  defineStopScene('scan-mismatch', CHECKED_IN, showBarcodeTwice(ODYSSEY.identifier)),
  defineStopScene(
    'scan-wrong-stop',
    { ...CHECKED_IN, stopId: JACKSON_DROPOFF.id },
    showBarcodeTwice(JETTA.identifier),
  ),
  defineStopScene('scan-scanner', CHECKED_IN, async ({ page }) => {
    await openCamera(page);
    await pressButton(page, 'Use scanner');
  }),
  defineStopScene('scan-permission', CHECKED_IN, async ({ page, setPermission }) => {
    await setPermission('camera', 'undetermined');
    await pressButton(page, 'Scan next vehicle');
    await page.getByText('Scan with the camera').waitFor();
  }),
  defineStopScene('scan-denied', CHECKED_IN, async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await pressButton(page, 'Scan next vehicle');
    await page.getByLabel('VIN or identifier').fill('381173');
  }),
  defineStopScene(
    'scan-validation',
    { ...CHECKED_IN, plan: { vehicles: [BOAT] } },
    async ({ page }) => {
      await pressButton(page, 'Scan next vehicle');
      await page.getByLabel('Hull number').fill('A121');
      await pressButton(page, 'Look up');
    },
  ),
  defineStopScene('scan-saving', CHECKED_IN, async ({ page, setStorageState, showBarcode }) => {
    await openCamera(page);
    await setStorageState('stalled');
    await showBarcode(JETTA.identifier);
    await page.getByText('Saving the scan').waitFor();
  }),
  defineStopScene('scan-error', CHECKED_IN, async ({ page, setStorageState, showBarcode }) => {
    await openCamera(page);
    await setStorageState('full');
    await showBarcode(JETTA.identifier);
    await waitForStorageFullToast(page);
  }),
];
