import fs from 'node:fs/promises';
import path from 'node:path';

import { bindPhone, type BrowserDevice, createCarrier } from '@tiedown/dev/testing/browser';
import uniq from 'lodash/uniq.js';

import { signInDemoUser } from './demoCarrier';
import type { ScreenshotOptions } from './parseOptions';
import type { Scene, SceneRun } from './scene';
import { writeImages } from './writeImages';

async function prepareScene({ role, settings, createData }: Scene) {
  if (!createData) return { user: role && (await signInDemoUser(role)) };

  const carrier = await createCarrier(settings);

  return { user: role && carrier[role], data: await createData(carrier) };
}

/** Runs the scene and writes its images. An error in the app fails the scene. */
export async function captureScene(
  device: BrowserDevice,
  { scene, widths }: SceneRun,
  options: ScreenshotOptions,
): Promise<void> {
  const { page, errors } = device;
  const phone = bindPhone(device);
  const [firstWidth = '390'] = widths;
  const [firstTheme = 'light'] = options.themes;
  const failurePath = path.join(options.outputDirectory, `${scene.name}.${firstWidth}.failed.png`);

  const { user, data } = await prepareScene(scene);
  await phone.eraseApp();
  await device.setWidth(firstWidth);
  await device.setTheme(firstTheme);
  await phone.startSession(user, scene.networkState);
  await phone.mountApp();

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
    // The next scene loads the page again, in case the failure has damaged its state.
    await page.goto('about:blank');
  }

  if (errors.length > 0) throw new Error(uniq(errors).join('\n'));
}
