import { ACCORD, ODYSSEY, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import type { Page } from 'playwright-core';

import { defineScene, extendScene } from '../scene';
import type { RunSteps } from '../support/dispatchScene';
import { LONG_PLAN } from '../support/driverMoves';
import { defineFirstPullScenes } from '../support/firstPullScenes';

function defineDemoScene(name: string, runSteps?: RunSteps) {
  return defineScene({ name, role: 'dispatcher', runSteps });
}

async function searchBoard(page: Page, query: string, expectedText: string) {
  await page.getByLabel('VIN, reference or customer').fill(query);
  await page.getByText(expectedText).first().waitFor();
}

function defineHistoryScene(name: string, networkState: NetworkState, expectedText: string) {
  return defineScene({
    name,
    role: 'dispatcher',
    async createData({ createMove, createOldMove }) {
      await createOldMove({ externalReference: 'L-100' });
      await createOldMove({ vehicles: [ACCORD, ODYSSEY] });
      await createMove({ driverId: null });
    },
    async runSteps({ page, setNetworkState }) {
      await setNetworkState(networkState);
      await searchBoard(page, '004352', expectedText);
    },
  });
}

const EMAIL_FAILED_SCENE = defineScene({
  name: 'board-email-failed',
  role: 'dispatcher',
  createData: (carrier) => createDrivenMove(carrier, { stopId: null }),
  // The scenes share one mail server, so its failure is written into the response.
  async runSteps({ page, restartApp }, move) {
    const json = [{ moveId: move.id, stopId: PICKUP_STOP_ID }];
    await page.route('**/failed-emails', async (route) =>
      route.fulfill({ response: await route.fetch(), json }),
    );
    await restartApp();
    await page.getByText('Email failed').waitFor();
  },
});

export default [
  defineDemoScene('board'),
  ...defineFirstPullScenes('board', 'dispatcher'),
  defineScene({ name: 'board-empty', role: 'admin', createData: () => null }),
  defineDemoScene('board-empty-search', ({ page }) =>
    searchBoard(page, 'Anchorage', 'No moves match'),
  ),
  defineDemoScene('board-offline', async ({ page, setNetworkState }) => {
    await setNetworkState('offline');
    await page.getByText('Offline').waitFor();
  }),
  defineScene({ name: 'board-offline-first-start', role: 'dispatcher', networkState: 'offline' }),
  defineScene({
    name: 'board-long',
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(LONG_PLAN),
  }),
  {
    ...defineDemoScene('board-detail', ({ page }) => pressButton(page, 'TD-1004')),
    dependsOnWidth: true,
  },
  defineDemoScene('board-attention', ({ page }) => pressButton(page, 'open exception')),
  defineDemoScene('board-options', async ({ page }) => {
    await pressButton(page, 'Sort and filter');
    await page.getByText('Sort by').waitFor();
  }),
  EMAIL_FAILED_SCENE,
  {
    ...extendScene(EMAIL_FAILED_SCENE, 'detail', ({ page }) => pressButton(page, 'TD-1001')),
    dependsOnWidth: true,
  },
  defineHistoryScene('board-history', 'online', 'TD-1001'),
  defineHistoryScene('board-loading-history', 'stalled', 'Older moves'),
  defineHistoryScene('board-error-history', 'failing', 'couldn’t be searched'),
  defineHistoryScene('board-offline-history', 'offline', 'only the moves on this phone'),
];
