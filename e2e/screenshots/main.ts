import fs from 'node:fs/promises';

import { launchChromium } from '@tiedown/dev/testing/browser';
import startPreview from '@tiedown/dev/testing/browser/startPreview';
import pLimit from 'p-limit';

import { captureScene } from './captureScene';
import { loadScenes } from './loadScenes';
import { parseOptions } from './parseOptions';

function reportFailure(label: string, error: unknown): void {
  console.error(`${label} failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function captureScenes(): Promise<void> {
  const options = parseOptions();
  const scenes = (await loadScenes()).filter(({ name }) => options.scenePattern.test(name));
  if (scenes.length === 0) throw new Error(`no scene name matches ${String(options.scenePattern)}`);

  await fs.mkdir(options.outputDirectory, { recursive: true });
  const [stopPreview, browser] = await Promise.all([startPreview(), launchChromium()]);

  const captures = scenes.flatMap((scene) => options.widths.map((width) => ({ scene, width })));
  await pLimit(options.concurrency).map(captures, async ({ scene, width }) => {
    const label = `${scene.name} (${width})`;

    try {
      await captureScene(browser, scene, width, options);
      console.log(label);
    } catch (error) {
      reportFailure(label, error);
    }
  });

  await browser.close();
  await stopPreview();
}

await captureScenes().catch((error: unknown) => {
  reportFailure('screenshots', error);
  process.exit();
});
