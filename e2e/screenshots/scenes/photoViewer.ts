import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import type { Page } from 'playwright-core';

import { takePhotosUpToLimit } from '../support/captureSteps';
import { defineDropoffScene } from '../support/dropoffScene';

const OPEN_IMAGE_SELECTOR = '[data-testid="child-1"] img';

/** An image loads outside the app's HTTP client, so the fake network does not affect it. */
const FILE_URL_PATTERN = '**/files/**';

/** Waits for the image, because the gallery resets its zoom at its first layout. */
async function zoomPhoto(page: Page) {
  const image = `document.querySelector('${OPEN_IMAGE_SELECTOR}')`;

  await page.waitForFunction(`${image}?.naturalWidth > 0`);
  await page.locator(OPEN_IMAGE_SELECTOR).dblclick({ force: true });
  await page.waitForFunction(`${image}.getBoundingClientRect().width > 2 * innerWidth`);
}

/** Starts on a screen that has loaded none of the photos. */
function defineViewerScene(
  name: string,
  runSteps: (phone: BrowserPhone, openViewer: () => Promise<unknown>) => Promise<void>,
) {
  return defineDropoffScene(name, 'Condition', (phone, { key, photoIds }) =>
    runSteps(phone, () =>
      phone.navigate('PhotoViewer', { moveId: key.moveId, photoIds, index: 1 }),
    ),
  );
}

export default [
  defineViewerScene('photo-viewer', async ({ page }, openViewer) => {
    await openViewer();
    await pressExactButton(page, 'Next photo');
    await page.getByRole('heading', { name: 'Rear' }).waitFor();
  }),
  {
    dependsOnWidth: true,
    ...defineViewerScene('photo-viewer-zoomed', async ({ page }, openViewer) => {
      await openViewer();
      await zoomPhoto(page);
    }),
  },
  defineViewerScene('photo-viewer-loading', async ({ page }, openViewer) => {
    await page.route(FILE_URL_PATTERN, () => undefined);
    await openViewer();
  }),
  defineViewerScene('photo-viewer-error', async ({ page }, openViewer) => {
    await page.route(FILE_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
    await openViewer();
    await page.getByTestId('child-1').getByText('Not loaded').waitFor();
  }),
  defineViewerScene('photo-viewer-offline', async ({ page, setNetworkState }, openViewer) => {
    await page.route(FILE_URL_PATTERN, (route) => route.abort());
    await setNetworkState('offline');
    await openViewer();
    await page.getByTestId('child-1').getByText('Offline').waitFor();
  }),
  defineDropoffScene('photo-viewer-long', 'Condition', async (phone) => {
    await takePhotosUpToLimit(phone);
    await phone.page
      .getByRole('button', { name: /^Photo taken at/ })
      .last()
      .click();
  }),
];
