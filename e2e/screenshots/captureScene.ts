import fs from 'node:fs/promises';
import path from 'node:path';

import { createCarrier, openPhone, type ScreenWidth } from '@tiedown/dev/testing/browser';
import uniq from 'lodash/uniq.js';
import type { Browser, Page } from 'playwright-core';

import { signInDemoUser } from './demoCarrier';
import type { ScreenshotOptions } from './parseOptions';
import type { Scene } from './scene';

/** A spinner never settles, so the attempts are limited. */
const MAX_CAPTURE_COUNT = 6;

async function prepareScene({ role, settings, createData }: Scene) {
  if (!createData) return { user: role && (await signInDemoUser(role)) };

  const carrier = await createCarrier(settings);

  return { user: role && carrier[role], data: await createData(carrier) };
}

/** Captures until two images in a row are equal, so that no transition is half done. */
async function captureSettledImage(page: Page): Promise<Buffer> {
  await page
    .getByTestId('map-skeleton')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForFunction(
    '[...document.images].every((image) => image.complete || image.loading === "lazy")',
  );

  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const nextImage = await page.screenshot({ animations: 'disabled' });
    if (nextImage.equals(image)) break;

    image = nextImage;
  }

  return image;
}

/** Runs `scene` at `width`, and writes one image per theme. An error in the app fails the scene. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  width: ScreenWidth,
  options: ScreenshotOptions,
): Promise<void> {
  const { outputDirectory, themes, hasLargeText, pixelRatio } = options;
  const baseName = `${scene.name}.${width}${hasLargeText ? '-large-text' : ''}`;
  const getImagePath = (suffix: string) => path.join(outputDirectory, `${baseName}.${suffix}.png`);

  const { user, data } = await prepareScene(scene);
  const { networkState } = scene;
  const phone = await openPhone(browser, user, { width, hasLargeText, networkState, pixelRatio });
  const { page, errors } = phone;

  function getUser() {
    if (!user) throw new Error('getUser requires a scene whose role is not null');

    return user;
  }

  try {
    await fs.rm(getImagePath('failed'), { force: true });
    await scene.runSteps?.({ ...phone, width, getUser }, data);

    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await fs.writeFile(getImagePath(theme), await captureSettledImage(page));
    }
  } catch (error) {
    errors.unshift(String(error));
    await page.screenshot({ path: getImagePath('failed') });
  } finally {
    await page.close();
  }

  if (errors.length > 0) throw new Error(uniq(errors).join('\n'));
}
