import { screen, waitFor, within } from '@testing-library/react-native';
import { ACCORD, buildCheckInItem, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { createCarrier, fillField, pressButton, renderApp } from '@tiedown/dev/testing/app';
import { startMoveForm } from '@tiedown/dev/testing/app/moveForm';

test('1. Empty start: the Board offers to create the first move', async () => {
  const { dispatcher } = await createCarrier();

  await renderApp(dispatcher);

  expect(await screen.findByText('Create your first move')).toBeOnTheScreen();
});

test("2. Move creation: an assigned move reaches the driver's phone", async () => {
  const { dispatcher, driver } = await createCarrier();
  const { shownNotifications } = (await renderApp(driver)).services.notifications;
  // `screen` follows the latest render, and the driver's app keeps running beside it.
  const driverScreen = within(screen.root);
  await renderApp(dispatcher);
  await startMoveForm();
  await fillField('VIN', ACCORD.identifier);
  await pressButton('Save move');

  await pressButton(/Dallas → Atlanta/);
  await pressButton('Assign driver');
  await pressButton(/Luis Ortega/);

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  await waitFor(() =>
    expect(shownNotifications).toMatchObject([{ data: { kind: 'move_assigned' } }]),
  );
  expect(await driverScreen.findAllByText('Dallas, TX → Atlanta, GA')).toHaveLength(1);
});

test('3. VIN format: a VIN that contains O is refused', async () => {
  const { dispatcher } = await createCarrier();
  const phone = await renderApp(dispatcher);
  await startMoveForm();

  await fillField('VIN', '1HGCM82633A00435O');
  expect(await screen.findByText('A VIN never contains I, O or Q.')).toBeOnTheScreen();

  await pressButton('Save move');
  await phone.syncNow();
  expect((await dispatcher.pullChanges()).moves).toEqual([]);
});

test('9. Background permission denied: the Live map shows limited tracking', async () => {
  const { dispatcher, driver, createMove } = await createCarrier();
  const move = await createMove();
  const driverPhone = await renderApp(driver);
  await driverPhone.setPermission('backgroundLocation', 'denied');

  await driver.applyItems([buildCheckInItem({ moveId: move.id })]);
  await waitFor(() =>
    expect(driverPhone.services.location.getRunningUpdates()?.mode).toBe('foreground'),
  );
  await driverPhone.setPosition(DALLAS_PICKUP);
  const { navigate, services } = await renderApp(dispatcher);
  await navigate('Tabs', { screen: 'LiveMap' });

  expect(await screen.findByText('limited tracking')).toBeOnTheScreen();
  await waitFor(() => {
    const markers = services.webViewMessages.flatMap(
      (text) => JSON.parse(text).changedDrivers ?? [],
    );
    expect(markers.at(-1)).toMatchObject({ id: driver.id, caption: 'limited tracking\njust now' });
  });
});

test('11. Aircraft route: a straight line replaces the road route', async () => {
  const { dispatcher } = await createCarrier();
  const phone = await renderApp(dispatcher);
  await startMoveForm();
  await pressButton(/^Class/);
  await pressButton('Aircraft');
  await fillField('Tail number', 'N172SP');

  await pressButton('Save move');
  await phone.syncNow();
  await pressButton(/Dallas → Atlanta/);

  expect(await screen.findByText('Straight line')).toBeOnTheScreen();
  expect((await dispatcher.pullChanges()).moves).toMatchObject([{ routeSource: 'great_circle' }]);
  expect(phone.services.requests).toContain('POST /sync/push');
  expect(phone.services.requests).not.toContain('POST /geo/route');
});
