import type { Page, PageScreenshotOptions } from 'playwright-core';

/** An endless animation never settles, so the attempts are limited. */
const MAX_ATTEMPT_COUNT = 10;

/** After a resize, a sheet takes some frames to measure itself before it moves. */
const UNCHANGED_FRAME_COUNT = 4;

// Resolves to whether the document stays the same for those frames and until the page is idle.
const IS_DOCUMENT_UNCHANGED_SCRIPT = `(async () => {
  let isUnchanged = true;
  const observer = new MutationObserver(() => (isUnchanged = false));
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  for (let index = 0; index < ${UNCHANGED_FRAME_COUNT}; index += 1) await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  observer.disconnect();
  return isUnchanged;
})()`;

async function waitForContent(page: Page): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if (await page.evaluate(IS_DOCUMENT_UNCHANGED_SCRIPT)) break;
  }

  await page
    .getByTestId('map-skeleton')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForFunction(
    '[...document.images].every((image) => image.complete || image.loading === "lazy")',
  );
}

/** Captures the page once no transition is half done. */
export async function captureSettledImage(
  page: Page,
  options: PageScreenshotOptions,
): Promise<Buffer> {
  const captureImage = () => page.screenshot({ ...options, animations: 'disabled' });

  await waitForContent(page);
  let image = await captureImage();
  if (page.frames().length === 1) return image;

  // A map draws on canvases in its own frame, and has finished when two images in a row are equal.
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const nextImage = await captureImage();
    if (nextImage.equals(image)) break;

    image = nextImage;
  }

  return image;
}
