import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import type { Page } from 'playwright-core';

import { defineScene, extendScene, type Scene } from '../scene';

const REQUEST_STATES = [
  { state: 'saving', networkState: 'stalled', selector: '[aria-busy=true]' },
  { state: 'offline', networkState: 'offline', selector: 'text=Can’t reach the server' },
  { state: 'error', networkState: 'failing', selector: 'text=Something went wrong' },
] as const;

const QUERY_STATES = [
  { state: 'loading', networkState: 'stalled', selector: '[aria-label=Loading]' },
  { state: 'offline', networkState: 'offline', selector: 'text=You’re offline' },
  { state: 'error', networkState: 'failing', selector: 'text=Not available right now' },
] as const;

function waitForElement(page: Page, selector: string): Promise<void> {
  return page.locator(selector).filter({ visible: true }).first().waitFor();
}

/** The saving, offline and error states of the form that `scene` opens, which sends a request. */
export function defineRequestScenes(
  scene: Scene,
  submitForm: (phone: BrowserPhone) => Promise<void>,
): Scene[] {
  return REQUEST_STATES.map(({ state, networkState, selector }) =>
    extendScene(scene, state, async (phone) => {
      await phone.setNetworkState(networkState);
      await submitForm(phone);
      await waitForElement(phone.page, selector);
    }),
  );
}

/** The loading, offline and error states of the screen that `scene` opens, which fetches its content. */
export function defineQueryScenes(scene: Scene): Scene[] {
  return QUERY_STATES.map(({ state, networkState, selector }) =>
    defineScene({
      ...scene,
      name: `${scene.name}-${state}`,
      async runSteps(context, data) {
        await context.setNetworkState(networkState);
        await scene.runSteps?.(context, data);
        await waitForElement(context.page, selector);
      },
    }),
  );
}

/** The offline state of the screen that `scene` opens, which shows the phone's own data. */
export function defineOfflineScene(scene: Scene): Scene {
  return extendScene(scene, 'offline', async ({ page, setNetworkState, syncNow }) => {
    await setNetworkState('offline');
    await syncNow();
    await waitForElement(page, 'text=Offline');
  });
}
