import { ACCORD, buildExceptionItem, DROPOFF_STOP_ID, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { dragDepartThumb, swipeToDepart } from '@tiedown/dev/testing/browser/swipeToDepart';
import type { Page } from 'playwright-core';

import { DEALER_SWAP_PLAN } from '../support/driverMoves';
import { CHECKED_IN, defineStopScene, READY_TO_DEPART } from '../support/stopScene';

const READY_AT_DROPOFF = { ...READY_TO_DEPART, stopId: DROPOFF_STOP_ID };

/** Starts at a pick-up whose only vehicle is unavailable. */
function defineDryRunScene(name: string, runSteps?: (page: Page) => Promise<void>) {
  return defineStopScene(
    name,
    { ...CHECKED_IN, plan: {} },
    async ({ page, getUser, syncNow }, move) => {
      await getUser().applyItems([
        buildExceptionItem({
          moveId: move.id,
          stopId: PICKUP_STOP_ID,
          vehicleId: ACCORD.id,
          reasonCode: 'vehicle_unavailable',
        }),
      ]);
      await syncNow();
      await runSteps?.(page);
    },
  );
}

export default [
  {
    dependsOnWidth: true,
    ...defineStopScene(
      'stop-saving-departure',
      READY_TO_DEPART,
      async ({ page, setStorageState }) => {
        await setStorageState('stalled');
        await dragDepartThumb(page);
      },
    ),
  },
  defineStopScene('stop-departed', READY_TO_DEPART, ({ page }) => swipeToDepart(page)),
  defineStopScene(
    'stop-departed-same-address',
    { ...READY_AT_DROPOFF, plan: DEALER_SWAP_PLAN },
    ({ page }) => swipeToDepart(page),
  ),
  defineStopScene('stop-completed', READY_AT_DROPOFF, ({ page }) => swipeToDepart(page)),
  defineStopScene('stop-offline-completed', READY_AT_DROPOFF, async ({ page, setNetworkState }) => {
    await setNetworkState('offline');
    await swipeToDepart(page);
  }),
  defineDryRunScene('stop-empty'),
  defineDryRunScene('stop-dry-run', swipeToDepart),
];
