import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { buildExpenseItem, buildMessageItem } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setWindowWidth,
} from '@tiedown/dev/testing/app';

const sendMessage = (sender, recipient, channel, body = 'Use gate 4') =>
  sender.applyItems([
    buildMessageItem({ id: randomUUID(), toUserId: recipient.id, channel, body }),
  ]);

const expectServerMessages = (user, expectedMessages) =>
  waitFor(async () => expect((await user.pullChanges()).messages).toMatchObject(expectedMessages));

const waitForNotification = ({ services }) =>
  waitFor(() => expect(services.notifications.shownNotifications).toHaveLength(1));

describe('a driver', () => {
  test('sees push, SMS and email messages from all dispatchers in one thread', async () => {
    const { admin, dispatcher, driver } = await createCarrier();
    await sendMessage(dispatcher, driver, 'push');
    await sendMessage(dispatcher, driver, 'sms');
    await sendMessage(admin, driver, 'email');
    await renderApp(driver);

    await pressControl('tab', 'Messages, 3 unread');

    expect(await screen.findByText(/^Dee Carter .* Push$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Dee Carter .* SMS$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Alex Morgan .* Email$/)).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('sees a message with notifications denied', async () => {
    const { dispatcher, driver } = await createCarrier();
    const phone = await renderApp(driver);
    await phone.setPermission('notifications', 'denied');

    await sendMessage(dispatcher, driver, 'push');
    await pressControl('tab', 'Messages, 1 unread');

    expect(await screen.findByText('Use gate 4')).toBeOnTheScreen();
    expect(phone.services.notifications.shownNotifications).toEqual([]);
  });

  test('reads a message only once the app is in the foreground', async () => {
    const { dispatcher, driver } = await createCarrier();
    const phone = await renderApp(driver);
    await pressControl('tab', 'Messages');
    await phone.setAppState('background');
    await sendMessage(dispatcher, driver, 'push');
    await phone.syncNow();
    await expectServerMessages(dispatcher, [{ deliveryStatus: 'sent', readAt: null }]);

    await phone.setAppState('active');

    await expectServerMessages(dispatcher, [{ readAt: expect.any(String) }]);
  });

  test('replies offline, and the reply arrives after reconnecting', async () => {
    const { dispatcher, driver } = await createCarrier();
    const phone = await renderApp(driver);
    await phone.setNetworkState('offline');
    await pressControl('tab', 'Messages');
    await pressButton('On my way');
    await screen.findByText(/Waiting to send/);

    await phone.setNetworkState('online');

    await expectServerMessages(dispatcher, [{ body: 'On my way', toUserId: dispatcher.id }]);
  });

  test('finds an unsent text again after a restart', async () => {
    const { driver } = await createCarrier();
    const phone = await renderApp(driver);
    await pressControl('tab', 'Messages');
    await fillField('Message', 'The gate is lo');

    await phone.restartApp();
    await pressControl('tab', 'Messages');

    expect(await screen.findByDisplayValue('The gate is lo')).toBeOnTheScreen();
  });

  test('opens a new assignment from the bell', async () => {
    const { driver, createMove } = await createCarrier();
    const phone = await renderApp(driver);
    const move = await createMove();

    await pressButton('Notifications, 1 unread');
    await pressButton(/Unread/);

    expect(phone.getRoute()).toMatchObject({ name: 'MoveDetail', params: { moveId: move.id } });
  });
});

describe('a dispatcher', () => {
  test('composes an email and then sees it as sent', async () => {
    const { dispatcher, driver, inbox } = await createCarrier();
    const phone = await renderApp(dispatcher);
    await phone.navigate('Compose', { userId: driver.id });

    await fillField('Message', 'Release form attached to TD-1001');
    await pressControl('radio', 'Email');
    await pressButton('Send message');

    expect(await screen.findByText(/Email · Sent$/)).toBeOnTheScreen();
    expect(await inbox.listMessages(driver.email)).toHaveLength(1);
  });

  test('is told why SMS is unavailable for a driver without a phone number', async () => {
    const { dispatcher, otherDriver } = await createCarrier();
    const phone = await renderApp(dispatcher);

    await phone.navigate('Compose', { userId: otherDriver.id });

    expect(await screen.findByRole('radio', { name: 'SMS' })).toBeDisabled();
    expect(screen.getByText(/SMS needs a phone number/)).toBeOnTheScreen();
  });

  test('sees why an SMS failed, and retries it', async () => {
    const { admin, dispatcher, otherDriver } = await createCarrier();
    await sendMessage(dispatcher, otherDriver, 'sms');
    const phone = await renderApp(dispatcher);
    await phone.navigate('Thread', { userId: otherDriver.id });
    await screen.findByText(/SMS needs a phone number/);
    await admin.api.patch(`/users/${otherDriver.id}`, { phone: '+12145550177' });

    await pressButton('Retry');

    expect(await screen.findByText(/SMS · Sent$/)).toBeOnTheScreen();
  });

  test("opens the driver's thread by tapping the notification of a reply", async () => {
    const { dispatcher, driver } = await createCarrier();
    const phone = await renderApp(dispatcher);
    await sendMessage(driver, dispatcher, 'in_app', 'Loaded');
    await waitForNotification(phone);

    await phone.tapLastNotification();

    expect(await screen.findByRole('heading', { name: driver.displayName })).toBeOnTheScreen();
    expect(await screen.findByText('Loaded')).toBeOnTheScreen();
  });

  test('reads a thread beside the list on a tablet', async () => {
    const { dispatcher, driver } = await createCarrier();
    await sendMessage(driver, dispatcher, 'in_app', 'Loaded');
    setWindowWidth(1024);
    await renderApp(dispatcher);
    await pressControl('tab', 'Messages, 1 unread');

    await pressButton(/^Luis Ortega, 1 unread, Loaded/);

    expect(await screen.findByRole('heading', { name: 'Luis Ortega' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Luis Ortega, Loaded/ })).toBeSelected();
  });

  test('opens a move that needs attention from the bell', async () => {
    const { dispatcher, driver, createMove } = await createCarrier();
    const move = await createMove();
    await driver.applyItems([buildExpenseItem({ moveId: move.id })]);
    const phone = await renderApp(dispatcher);

    await pressButton('Notifications, 1 unread');
    await pressButton(/1 expense to review/);

    expect(phone.getRoute()).toMatchObject({ name: 'MoveReview', params: { moveId: move.id } });
  });
});

test('an administrator who drives answers dispatch from a notification', async () => {
  const { admin, dispatcher } = await createCarrier();
  const phone = await renderApp(admin);
  await sendMessage(dispatcher, admin, 'push');
  await waitForNotification(phone);
  await phone.tapLastNotification();

  await fillField('Message', 'At the gate');
  await pressButton('Send');

  const expectedReply = { body: 'At the gate', channel: 'in_app', toUserId: dispatcher.id };
  await expectServerMessages(
    dispatcher,
    expect.arrayContaining([expect.objectContaining(expectedReply)]),
  );
});

test('Compose says that the phone is offline before its first pull', async () => {
  const { dispatcher } = await createCarrier();
  const phone = await renderApp(dispatcher, { networkState: 'offline' });

  await phone.navigate('Compose');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
