import type { Page } from 'playwright-core';

/** A spinner never settles, so the attempts are limited. */
const MAX_CAPTURE_COUNT = 6;

/** Captures until two images in a row are equal, so that no transition is half done. */
export async function captureSettledImage(page: Page): Promise<Buffer> {
  await page
    .getByTestId('map-skeleton')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForFunction(
    '[...document.images].every((image) => image.complete || image.loading === "lazy")',
  );
  await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }))');

  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const nextImage = await page.screenshot({ animations: 'disabled' });
    if (nextImage.equals(image)) break;

    image = nextImage;
  }

  return image;
}
