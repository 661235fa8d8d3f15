import fs from 'node:fs/promises';

import { launchChromium, openDevice } from '@tiedown/dev/testing/browser';
import startPreview from '@tiedown/dev/testing/browser/startPreview';
import times from 'lodash/times.js';
import type { Browser } from 'playwright-core';

import { captureScene } from './captureScene';
import { loadScenes } from './loadScenes';
import { parseOptions, type ScreenshotOptions } from './parseOptions';
import type { SceneRun } from './scene';

function reportFailure(label: string, error: unknown): void {
  console.error(`${label} failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

/** Takes runs from the shared `queue` until it is empty. They share one device, which starts faster. */
async function runWorker(browser: Browser, queue: SceneRun[], options: ScreenshotOptions) {
  const device = await openDevice(browser, { pixelRatio: options.pixelRatio });

  for (let run = queue.shift(); run && browser.isConnected(); run = queue.shift()) {
    const label = `${run.scene.name} (${run.widths.join(', ')})`;

    try {
      await captureScene(device, run, options);
      console.log(label);
    } catch (error) {
      reportFailure(label, error);
    }
  }
}

async function captureScenes(): Promise<void> {
  const options = parseOptions();
  const scenes = (await loadScenes()).filter(({ name }) => options.scenePattern.test(name));
  if (scenes.length === 0) throw new Error(`no scene name matches ${String(options.scenePattern)}`);

  await fs.mkdir(options.outputDirectory, { recursive: true });
  const [stopPreview, browser] = await Promise.all([startPreview(), launchChromium()]);

  const { widths, concurrency } = options;
  const queue = scenes.flatMap((scene) =>
    scene.dependsOnWidth ? widths.map((width) => ({ scene, widths: [width] })) : { scene, widths },
  );
  await Promise.all(times(concurrency, () => runWorker(browser, queue, options)));

  await browser.close();
  await stopPreview();
}

await captureScenes().catch((error: unknown) => {
  reportFailure('screenshots', error);
  process.exit();
});
