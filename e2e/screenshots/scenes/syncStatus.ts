import {
  buildEditItem,
  buildSignatureItem,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { fillField, pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import type { Move } from '@tiedown/domain';

import { defineScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { LONG_MESSAGE } from '../support/longTexts';
import { defineUnsyncedScene } from '../support/unsyncedWork';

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
    name: 'sync-status',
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
  ...defineFirstPullScenes('sync-status', 'driver', ({ navigate }) => navigate('SyncStatus')),
  defineScene({
    name: 'sync-status-empty',
    role: 'driver',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('SyncStatus'),
  }),
  defineUnsyncedScene('sync-status-offline', ({ navigate }) => navigate('SyncStatus')),
  defineUnsyncedScene('sync-status-saving', async ({ page, navigate, setNetworkState }) => {
    await navigate('SyncStatus');
    await setNetworkState('stalled');
    await page.getByRole('progressbar').waitFor();
  }),
  defineUnsyncedScene('sync-status-long', async ({ page, navigate }) => {
    await navigate('Tabs', { screen: 'Messages' });
    await fillField(page, 'Message', LONG_MESSAGE);
    await pressExactButton(page, 'Send');
    await page.getByText('Waiting to send').waitFor();
    await navigate('SyncStatus');
  }),
  defineRejectionScene('sync-status-error-rejection', false),
  defineRejectionScene('sync-status-discard', true),
];
