import fs from 'node:fs/promises';
import path from 'node:path';

import type { BrowserDevice, BrowserPhone } from '@tiedown/dev/testing/browser';

import { captureSettledImage } from './captureSettledImage';
import type { ScreenshotOptions } from './parseOptions';
import type { SceneRun } from './scene';

/** Writes each width in each theme. Large text and a language add an image to the first of those. */
export async function writeImages(
  { page, setTheme, setWidth }: BrowserDevice,
  { setFontScale, setLanguage }: BrowserPhone,
  { scene, widths }: SceneRun,
  { outputDirectory, themes, hasLargeText, language }: ScreenshotOptions,
): Promise<void> {
  // A change of theme renders every component again, so each width starts in the last one's theme.
  const displays = widths.flatMap((width, index) =>
    (index % 2 === 0 ? themes : themes.toReversed()).map((theme) => ({ width, theme })),
  );

  for (const [index, { width, theme }] of displays.entries()) {
    async function writeImage(variant = ''): Promise<void> {
      const filePath = path.join(outputDirectory, `${scene.name}.${width}${variant}.${theme}.png`);
      await fs.writeFile(filePath, await captureSettledImage(page, { fullPage: scene.isWebPage }));
    }

    await setWidth(width);
    await setTheme(theme);
    if (scene.isWebPage) {
      await writeImage();
      continue;
    }

    // Fits the texts that shrink to this width.
    await setFontScale(1);
    await writeImage();

    if (index === 0 && language) {
      await setLanguage(language);
      await writeImage(`-${language}`);
      await setLanguage('en');
    }
    if (index === 0 && hasLargeText) {
      await setFontScale(2);
      await writeImage('-large-text');
      await setFontScale(1);
    }
  }
}
