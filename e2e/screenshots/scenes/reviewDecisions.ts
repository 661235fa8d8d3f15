import {
  ACCORD,
  buildCheckInItem,
  buildDepartureItem,
  buildDismissalItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import type { Carrier } from '@tiedown/dev/testing/browser';
import { pressButton, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { waitForStorageFullToast } from '../support/captureSteps';
import { defineReviewScene, scrollToText } from '../support/dispatchScene';

async function createExpenses({ createMove, driver }: Carrier) {
  const move = await createMove();
  await driver.applyItems([
    buildCheckInItem({ moveId: move.id }),
    buildExpenseItem({ moveId: move.id, category: 'Tolls' }),
    buildExpenseItem({ moveId: move.id, amountMinor: 31_275 }),
  ]);

  return move;
}

async function createConflict({ createMove, dispatcher, driver, otherDriver }: Carrier) {
  const move = await createMove();
  await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
  await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));

  return move;
}

async function createDismissedConflict(carrier: Carrier) {
  const move = await createConflict(carrier);
  const { dispatcher } = carrier;
  await dispatcher.applyItems([buildDismissalItem(await dispatcher.getMove(move.id))]);

  return move;
}

async function createUnavailableLoad({ createMove, driver }: Carrier) {
  const move = await createMove();
  const stopKey = { moveId: move.id, stopId: PICKUP_STOP_ID };
  await driver.applyItems([
    buildCheckInItem(stopKey),
    buildExceptionItem({ ...stopKey, vehicleId: ACCORD.id, reasonCode: 'vehicle_unavailable' }),
  ]);

  return move;
}

async function createDryRun(carrier: Carrier) {
  const move = await createUnavailableLoad(carrier);
  await carrier.driver.applyItems([buildDepartureItem({ moveId: move.id })]);

  return move;
}

async function createFollowedUpMove(carrier: Carrier) {
  const move = await createDryRun(carrier);
  await carrier.createMove({ driverId: null });

  return move;
}

async function createLateAddition({ createMove, dispatcher, driver }: Carrier) {
  const move = await createMove();
  await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
  await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));

  return move;
}

async function createRefusedDelivery(carrier: Carrier) {
  const stopId = DROPOFF_STOP_ID;
  const move = await createDrivenMove(carrier, { stopId, nextEntity: 'signature' });
  await carrier.driver.applyItems([
    buildExceptionItem({
      moveId: move.id,
      stopId,
      vehicleId: ACCORD.id,
      reasonCode: 'delivery_refused',
    }),
  ]);

  return move;
}

async function createMoveOfDeactivatedDriver({ admin, createMove, driver }: Carrier) {
  const move = await createMove();
  await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
  await admin.api.patch(`/users/${driver.id}`, { active: false });

  return move;
}

function defineTaskScene(name: string, createMove: typeof createConflict, title: string) {
  return defineReviewScene(name, createMove, ({ page }) => scrollToText(page, title));
}

export default [
  defineTaskScene('move-review-expenses', createExpenses, 'Expenses'),
  defineTaskScene('move-review-conflict', createConflict, 'Dallas → Atlanta'),
  defineReviewScene('move-review-conflict-dismiss', createConflict, async ({ page }) => {
    await pressButton(page, 'Dismiss records');
    await page.getByText('Dismiss these records?').waitFor();
  }),
  defineTaskScene('move-review-conflict-dismissed', createDismissedConflict, 'Dallas → Atlanta'),
  defineReviewScene('move-review-conflict-evidence', createDismissedConflict, async ({ page }) => {
    await pressButton(page, 'Dismissed, and kept as evidence');
    await scrollToText(page, 'Records from Luis Ortega');
  }),
  defineTaskScene('move-review-nothing-to-load', createUnavailableLoad, 'Dallas'),
  defineReviewScene('move-review-close-dry-run', createUnavailableLoad, async ({ page }) => {
    await pressButton(page, 'Close as dry run');
    await page.getByText('Close as a dry run?').waitFor();
  }),
  defineTaskScene('move-review-dry-run', createDryRun, 'Dallas'),
  defineTaskScene('move-review-follow-up', createFollowedUpMove, 'Exceptions'),
  defineReviewScene('move-review-follow-up-declined', createDryRun, async ({ page }) => {
    await pressButton(page, 'No follow-up needed');
    await page.getByText('No follow-up is planned').waitFor();
    await scrollToText(page, 'Dallas');
  }),
  defineTaskScene('move-review-added-after-departure', createLateAddition, 'Dallas → Atlanta'),
  defineTaskScene('move-review-refused', createRefusedDelivery, 'Dallas → Atlanta'),
  defineReviewScene('move-review-redirect', createRefusedDelivery, async ({ page }) => {
    await pressButton(page, 'Set a new drop-off');
    await page.getByText('Where does it go?').waitFor();
  }),
  defineReviewScene('move-review-deactivated-driver', createMoveOfDeactivatedDriver),
  defineReviewScene('move-review-validation', 'TD-1004', async ({ page }) => {
    await pressExactButton(page, 'Reject');
    await pressButton(page, 'Reject expense');
  }),
  defineReviewScene(
    'move-review-saving',
    createRefusedDelivery,
    async ({ page, setStorageState }) => {
      await pressExactButton(page, 'Resolve');
      await page.getByLabel('Note (optional)').fill('It goes back to the auction.');
      await setStorageState('stalled');
      await pressButton(page, 'Mark resolved');
    },
  ),
  defineReviewScene('move-review-error', createExpenses, async ({ page, setStorageState }) => {
    await setStorageState('full');
    await pressButton(page, 'Approve all');
    await waitForStorageFullToast(page);
  }),
];
