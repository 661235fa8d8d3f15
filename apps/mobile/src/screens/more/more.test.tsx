import { screen } from '@testing-library/react-native';
import {
  buildEditItem,
  buildReportItem,
  buildSignatureItem,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { takePhotos } from '@tiedown/dev/testing/app/capture';
import { openStop } from '@tiedown/dev/testing/app/openStop';

import { applyLanguage } from '@/locales';

/** Saves a condition report with no signal. */
async function saveOfflineReport() {
  const phone = await openStop({ nextEntity: 'condition_report' });
  const { payload } = buildReportItem({ moveId: phone.move.id, notes: 'Hail on the roof' });

  await phone.setNetworkState('offline');
  await phone
    .getSession()
    .store.getState()
    .runtime.outbox.submit('condition_report', 'create', payload);

  return phone;
}

/** The server rejects the report, because a signature from another phone has locked the stop. */
async function openRejectedReport() {
  const phone = await saveOfflineReport();
  await phone.carrier.driver.applyItems([
    buildSignatureItem({ moveId: phone.move.id, stopId: PICKUP_STOP_ID }),
  ]);

  await phone.setNetworkState('online');
  await phone.navigate('SyncStatus');

  return phone;
}

test('sign-out says how many changes are unsynced', async () => {
  const phone = await saveOfflineReport();

  await phone.navigate('Tabs', { screen: 'More' });
  await pressButton('Sign out');

  expect(await screen.findByText('1 change is not synced')).toBeOnTheScreen();
  expectAccessibleControls();
});

test('More does not call a phone synced before its first pull', async () => {
  const { driver } = await createCarrier();
  const phone = await renderApp(driver, { networkState: 'failing' });

  await phone.navigate('Tabs', { screen: 'More' });

  expect(await screen.findByText('The server isn’t available')).toBeOnTheScreen();
});

test("Sync status gives the cause of a rejection in the user's words", async () => {
  await openRejectedReport();

  expect(
    await screen.findByText(/The customer signed before this report arrived/),
  ).toBeOnTheScreen();
  expectAccessibleControls();
});

test('evidence can be shared before it is discarded', async () => {
  const { services } = await openRejectedReport();

  await pressButton('Discard');
  await pressButton('Share the details');

  expect(services.sharing.sharedItems).toEqual([
    { text: expect.stringContaining('Condition at pick-up\nNo damage marked\nHail on the roof') },
  ]);
});

test('a report that the server locked out can be sent as an exception', async () => {
  const phone = await openRejectedReport();

  await pressButton('Report exception');
  await pressButton('Save exception');
  await screen.findByText('Everything is synced');

  expect((await phone.getSyncedMove()).exceptions).toMatchObject([
    { type: 'damage', description: expect.stringContaining('Hail on the roof') },
  ]);
});

test('a rejected change is discarded after the confirmation', async () => {
  await openRejectedReport();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

describe('a draft with a photo', () => {
  async function leaveDraft(routeName, params) {
    const phone = await openStop({ nextEntity: 'departure' });
    await phone.navigate(routeName, {
      moveId: phone.move.id,
      stopId: PICKUP_STOP_ID,
      vehicleId: VEHICLE_ID,
      ...params,
    });
    await takePhotos(1, 'Add photo');
    await phone.goBack();

    return phone;
  }

  test('is counted in the sync summary', async () => {
    const phone = await leaveDraft('Exception');

    await phone.navigate('SyncStatus');

    expect(await screen.findByText('1 draft isn’t saved yet')).toBeOnTheScreen();
    expect(screen.queryByText('Everything is synced')).not.toBeOnTheScreen();
  });

  test('is offered by an Exception form with another prefill', async () => {
    const phone = await leaveDraft('Exception', { type: 'damage' });

    await phone.navigate('Exception', { moveId: phone.move.id });
    await pressButton('Unsaved exception · 1 photo');

    expect(await screen.findByRole('button', { name: /^Photo taken at/ })).toBeOnTheScreen();
  });

  test('becomes an exception once its condition report is locked', async () => {
    const phone = await leaveDraft('Condition');
    await phone.carrier.driver.applyItems([
      buildSignatureItem({ moveId: phone.move.id, stopId: PICKUP_STOP_ID }),
    ]);

    await phone.navigate('Tabs');
    await pressButton('1 draft isn’t saved yet');
    await pressButton('Report exception');
    await pressButton('Save exception');
    await screen.findByText('Sync now');

    expect((await phone.getSyncedMove()).exceptions).toMatchObject([
      { type: 'damage', vehicleId: VEHICLE_ID, photoIds: [expect.any(String)] },
    ]);
  });

  test('can be shared once its move is reassigned', async () => {
    const { driver, otherDriver, dispatcher, createMove } = await createCarrier();
    const move = await createMove();
    const phone = await renderApp(driver);
    await phone.navigate('Exception', { moveId: move.id });
    await takePhotos(1, 'Add photo');
    await phone.navigate('SyncStatus');

    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
    await pressButton('Share image 1');

    expect(phone.services.sharing.sharedItems).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});

describe('Settings', () => {
  let driver, dispatcher;

  beforeEach(async () => {
    ({ driver, dispatcher } = await createCarrier());
  });

  test('warns a driver about the battery', async () => {
    await (await renderApp(driver)).navigate('Settings');

    expect(
      await screen.findByText(/drain the battery.*Contact your system administrator/),
    ).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('opens the system settings for a denied permission', async () => {
    const phone = await renderApp(dispatcher);
    await phone.setPermission('notifications', 'denied');
    await phone.navigate('Settings');

    await pressButton(/Open Settings/);

    expect(phone.services.links.openedLinks).toEqual([{ app: 'settings' }]);
  });

  test('keeps the chosen language across a restart', async () => {
    const phone = await renderApp(dispatcher);
    await phone.navigate('Settings');
    await pressControl('radio', 'Español');
    await screen.findByText('Idioma');

    // A new process starts in the phone's language.
    await applyLanguage(null);
    await phone.restartApp();
    await phone.navigate('Settings');

    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
  });
});

test('Scanner help shows the VIN in a test scan', async () => {
  const { driver } = await createCarrier();
  await (await renderApp(driver)).navigate('ScannerHelp');

  await fillField('Tap here, then scan', ']A0I5FNRL38488B411196\r');

  expect(await screen.findByText(/Your scanner works/)).toBeOnTheScreen();
  expect(screen.getByText('5FNRL38488B411196')).toBeOnTheScreen();
});
