import {
  ACCORD,
  buildEditItem,
  buildSignatureItem,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { type Move, ROLES } from '@tiedown/domain';

import { defineScene, type Scene } from '../scene';

/** Starts with a check-in, a scan and a condition report that were saved offline. */
function defineUnsyncedScene(name: string, runSteps: Required<Scene<Move>>['runSteps']) {
  return defineScene({
    name,
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    async runSteps(context, move) {
      const { page, navigate, setNetworkState, showBarcode } = context;

      await setNetworkState('offline');
      await navigate('Stop', { moveId: move.id, stopId: PICKUP_STOP_ID });
      await page.getByRole('button', { name: 'Check in' }).click();
      await page.getByRole('button', { name: 'Scan next vehicle' }).click();
      await page.getByText('Point at the door label').waitFor();
      await showBarcode(ACCORD.identifier);
      await page.getByRole('button', { name: 'Save condition' }).click();
      await page.getByText('Swipe to depart').waitFor();

      await runSteps(context, move);
    },
  });
}

/** A signature from another phone locks the stop, so the server rejects the report. */
function defineRejectionScene(name: string, isDiscarding: boolean) {
  return defineUnsyncedScene(name, async ({ page, navigate, getUser, setNetworkState }, move) => {
    await getUser().applyItems([buildSignatureItem({ moveId: move.id, stopId: PICKUP_STOP_ID })]);
    await setNetworkState('online');
    await navigate('SyncStatus');
    await page.getByRole('button', { name: 'Discard' }).click({ trial: !isDiscarding });
    if (isDiscarding) await page.getByText('Share the details').waitFor();
  });
}

async function leaveDraft(
  { page, navigate, goBack }: BrowserPhone,
  route: 'Condition' | 'Exception',
  move: Move,
) {
  await navigate(route, { moveId: move.id, stopId: PICKUP_STOP_ID, vehicleId: VEHICLE_ID });
  for (const name of ['Add photo', 'Take photo', 'Done']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  await page.getByRole('button', { name: /^Photo taken at/ }).waitFor();
  await goBack();
}

export default [
  defineScene({
    name: 'sync-status-drafts',
    role: 'driver',
    createData: async ({ createMove, dispatcher }) => ({
      dispatcher,
      signedMove: await createMove(),
      withdrawnMove: await createMove(),
    }),
    async runSteps(phone, { dispatcher, signedMove, withdrawnMove }) {
      await leaveDraft(phone, 'Condition', signedMove);
      await leaveDraft(phone, 'Exception', withdrawnMove);
      await phone
        .getUser()
        .applyItems([buildSignatureItem({ moveId: signedMove.id, stopId: PICKUP_STOP_ID })]);
      await dispatcher.applyItems([buildEditItem(withdrawnMove, { driverId: null })]);
      await phone.navigate('SyncStatus');
      await phone.page.getByText('can no longer be saved').waitFor();
    },
  }),
  defineUnsyncedScene('today-draft', async (phone, move) => {
    await leaveDraft(phone, 'Exception', move);
    await phone.navigate('Tabs');
  }),
  ...ROLES.map((role) =>
    defineScene({
      name: `more-${role}`,
      role,
      settings: { supportPhone: '+12145550142' },
      createData: () => null,
      runSteps: ({ navigate }) => navigate('Tabs', { screen: 'More' }),
    }),
  ),
  defineUnsyncedScene('more-sign-out', async ({ page, navigate }) => {
    await navigate('Tabs', { screen: 'More' });
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByText('are not synced').waitFor();
  }),
  defineScene({
    name: 'sync-status-empty',
    role: 'driver',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('SyncStatus'),
  }),
  defineUnsyncedScene('sync-status-pending', ({ navigate }) => navigate('SyncStatus')),
  defineRejectionScene('sync-status-failed', false),
  defineRejectionScene('sync-status-discard', true),
];
