import { screen } from '@testing-library/react-native';
import { buildReportItem, buildSignatureItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { expectAccessibleControls, pressButton } from '@tiedown/dev/testing/app';
import { openStop } from '@tiedown/dev/testing/app/openStop';

/** Saves a condition report with no signal. */
async function saveOfflineReport() {
  const app = await openStop({ nextEntity: 'condition_report' });
  const { payload } = buildReportItem({ moveId: app.move.id, notes: 'Hail on the roof' });

  await app.setNetworkState('offline');
  await app
    .getSession()
    .store.getState()
    .runtime.outbox.submit('condition_report', 'create', payload);

  return app;
}

/** The server rejects the report, because a signature from another phone has locked the stop. */
async function openRejectedReport() {
  const app = await saveOfflineReport();
  await app.carrier.driver.applyItems([
    buildSignatureItem({ moveId: app.move.id, stopId: PICKUP_STOP_ID }),
  ]);

  await app.setNetworkState('online');
  await app.navigate('SyncStatus');

  return app;
}

test('sign-out says how many changes are unsynced', async () => {
  const app = await saveOfflineReport();

  await app.navigate('Tabs', { screen: 'More' });
  await pressButton('Sign out');

  expect(await screen.findByText('1 change is not synced')).toBeOnTheScreen();
  expectAccessibleControls();
});

test("Sync status gives the cause of a rejection in the user's words", async () => {
  await openRejectedReport();

  expect(await screen.findByText(/The report was locked by a signature/)).toBeOnTheScreen();
  expectAccessibleControls();
});

test('evidence can be shared before it is discarded', async () => {
  const { services } = await openRejectedReport();

  await pressButton('Discard');
  await pressButton('Share the details');

  expect(services.sharing.sharedItems).toEqual([
    { text: expect.stringContaining('Hail on the roof') },
  ]);
});

test('a rejected change is discarded after the confirmation', async () => {
  await openRejectedReport();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});
