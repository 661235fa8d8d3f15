import fs from 'node:fs/promises';
import path from 'node:path';

import {
  type BrowserDevice,
  type BrowserPhone,
  createCarrier,
  type ScreenWidth,
  startApp,
} from '@tiedown/dev/testing/browser';
import uniq from 'lodash/uniq.js';

import { captureSettledImage } from './captureSettledImage';
import { signInDemoUser } from './demoCarrier';
import type { ScreenshotOptions } from './parseOptions';
import type { Scene } from './scene';

/** One start of the app. The scene's steps run at the first of `widths`. */
export interface SceneRun {
  scene: Scene;
  widths: ScreenWidth[];
}

async function prepareScene({ role, settings, createData }: Scene) {
  if (!createData) return { user: role && (await signInDemoUser(role)) };

  const carrier = await createCarrier(settings);

  return { user: role && carrier[role], data: await createData(carrier) };
}

/** Writes each width in each theme. Large text and a language add an image to the first of those. */
async function writeImages(
  { page, setTheme, setWidth }: BrowserDevice,
  { setFontScale, applyLanguage }: BrowserPhone,
  { scene, widths }: SceneRun,
  { outputDirectory, themes, hasLargeText, language }: ScreenshotOptions,
): Promise<void> {
  const displays = widths.flatMap((width) => themes.map((theme) => ({ width, theme })));

  for (const [index, { width, theme }] of displays.entries()) {
    async function writeImage(variant = ''): Promise<void> {
      const fileName = `${scene.name}.${width}${variant}.${theme}.png`;
      await fs.writeFile(path.join(outputDirectory, fileName), await captureSettledImage(page));
    }

    await setWidth(width);
    await setTheme(theme);
    await setFontScale(1);
    await writeImage();

    if (index === 0 && language) {
      await applyLanguage(language);
      await writeImage(`-${language}`);
      await applyLanguage('en');
    }
    if (index === 0 && hasLargeText) {
      await setFontScale(2);
      await writeImage('-large-text');
    }
  }
}

/** Runs the scene and writes its images. An error in the app fails the scene. */
export async function captureScene(
  device: BrowserDevice,
  { scene, widths }: SceneRun,
  options: ScreenshotOptions,
): Promise<void> {
  const { page, errors } = device;
  const [firstWidth = '390'] = widths;
  const [firstTheme = 'light'] = options.themes;
  const failurePath = path.join(options.outputDirectory, `${scene.name}.${firstWidth}.failed.png`);

  const [{ user, data }] = await Promise.all([prepareScene(scene), device.eraseApp()]);
  await device.setWidth(firstWidth);
  await device.setTheme(firstTheme);
  const phone = await startApp(device, user, scene.networkState);

  function getUser() {
    if (!user) throw new Error('getUser requires a scene whose role is not null');

    return user;
  }

  try {
    await fs.rm(failurePath, { force: true });
    await scene.runSteps?.({ ...phone, width: firstWidth, getUser }, data);
    await writeImages(device, phone, { scene, widths }, options);
  } catch (error) {
    errors.unshift(String(error));
    await page.screenshot({ path: failurePath });
  }

  if (errors.length > 0) throw new Error(uniq(errors).join('\n'));
}
