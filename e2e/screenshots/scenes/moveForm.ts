import { ACCORD, buildEditItem, buildId, ODYSSEY } from '@tiedown/dev/builders';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import {
  saveInvalidForm,
  saveWithFullStorage,
  saveWithStalledStorage,
} from '../support/captureSteps';
import { defineEditScene, pickTown, type RunSteps, scrollToText } from '../support/dispatchScene';
import {
  DEALER_SWAP_PLAN,
  JACKSON_DROPOFF,
  LONG_PLAN,
  THREE_STOP_PLAN,
} from '../support/driverMoves';

function defineCreateScene(name: string, runSteps?: RunSteps) {
  return defineScene({
    name,
    role: 'dispatcher',
    dependsOnWidth: runSteps !== undefined,
    async runSteps(phone) {
      await pressButton(phone.page, 'Create move');
      await runSteps?.(phone);
    },
  });
}

export default [
  defineEditScene('move-form', 'TD-1010'),
  defineCreateScene('move-form-empty'),
  defineScene({
    name: 'move-form-loading',
    role: 'dispatcher',
    networkState: 'stalled',
    runSteps: ({ navigate }) => navigate('MoveForm', { moveId: buildId(999) }),
  }),
  defineEditScene('move-form-offline', 'TD-1010', async ({ page, setNetworkState }) => {
    await setNetworkState('offline');
    await page.getByText('Offline', { exact: true }).last().waitFor();
  }),
  defineEditScene('move-form-saving', ({ createMove }) => createMove(), saveWithStalledStorage),
  defineEditScene('move-form-error', ({ createMove }) => createMove(), saveWithFullStorage),
  defineEditScene('move-form-long', ({ createMove }) => createMove(LONG_PLAN)),

  defineCreateScene('move-form-validation', saveInvalidForm),
  defineCreateScene('move-form-validation-vin', async ({ page }) => {
    await pressButton(page, 'Add vehicle');
    await page.getByLabel('VIN', { exact: true }).fill('1HGCM82633A00435O');
    await scrollToText(page, 'Vehicles');
  }),
  defineEditScene(
    'move-form-validation-address',
    ({ createMove }) => createMove(LONG_PLAN),
    async (phone) => {
      await pressButton(phone.page, 'Add drop-off');
      await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      await phone.page.getByRole('radio', { name: '11–20' }).first().click();
      await saveInvalidForm(phone);
    },
  ),
  defineEditScene('move-form-validation-stop-order', 'TD-1012', async (phone) => {
    await pressButton(phone.page, 'Move stop 2 up');
    await saveInvalidForm(phone);
  }),
  defineEditScene('move-form-validation-contact', 'TD-1012', async (phone) => {
    await pressButton(phone.page, 'Contact, instructions');
    await phone.page.getByLabel('Contact email').fill('gate@');
    await pressButton(phone.page, 'Contact, instructions');
    await saveInvalidForm(phone);
    // A browser scrolls to the focused field alone, and leaves its message under the footer.
    await scrollToText(phone.page, 'Contact name');
  }),

  defineCreateScene('move-form-customers', ({ page }) =>
    page.getByLabel('Customer name').fill('Auto'),
  ),
  defineEditScene('move-form-stop', 'TD-1010', async ({ page }) => {
    await pressButton(page, 'Contact, instructions');
    await scrollToText(page, 'Stops');
  }),
  defineEditScene('move-form-restore-details', 'TD-1012', async ({ page }) => {
    await pickTown(page, 'Pick-up address', 'Plano, TX');
    await scrollToText(page, 'Stops');
  }),
  defineEditScene('move-form-load', 'TD-1010', ({ page }) => scrollToText(page, '6 vehicles')),
  defineEditScene('move-form-route', 'TD-1010', ({ page }) => scrollToText(page, 'Route')),
  defineEditScene(
    'move-form-dealer-swap',
    ({ createMove }) => createMove(DEALER_SWAP_PLAN),
    ({ page }) => scrollToText(page, '2 vehicles'),
  ),
  defineEditScene(
    'move-form-locked',
    (carrier) =>
      createDrivenMove(carrier, {
        plan: THREE_STOP_PLAN,
        stopId: JACKSON_DROPOFF.id,
        nextEntity: 'scan',
      }),
    ({ page }) => scrollToText(page, 'Stops'),
  ),
  defineScene({
    name: 'move-form-changes',
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(),
    async runSteps({ page, navigate, getUser, syncNow }, move) {
      await navigate('MoveForm', { moveId: move.id });
      await page.getByLabel('Notes for the driver').fill('Call before arriving');
      await getUser().applyItems([
        buildEditItem(move, {
          notes: 'Use gate 2',
          driverId: null,
          vehicles: [{ ...ACCORD, colour: 'Red' }, ODYSSEY],
        }),
      ]);
      await syncNow();
      await pressButton(page, 'Save move');
      await page.getByText('Check the form', { exact: true }).waitFor();
    },
  }),
];
