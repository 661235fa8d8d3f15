import { screen, waitFor } from '@testing-library/react-native';
import { buildCheckInItem } from '@tiedown/dev/builders';
import { createCarrier, pressButton, renderApp } from '@tiedown/dev/testing/app';

test.each([
  ['driver', ['Today', 'Active move', 'Messages', 'More']],
  ['dispatcher', ['Board', 'Map', 'Events', 'Messages', 'More']],
  ['admin', ['Board', 'Map', 'Events', 'Messages', 'More']],
])('shows the tabs of the role %s', async (role, expectedTabs) => {
  const carrier = await createCarrier();

  await renderApp(carrier[role]);

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

test('shows an assignment as a local notification', async () => {
  const { driver, createMove } = await createCarrier();
  const { services } = await renderApp(driver);

  const move = await createMove();

  await waitFor(() =>
    expect(services.notifications.shownNotifications).toMatchObject([
      { title: 'New move assigned', body: `${move.reference} · Lakeside Auto Group` },
    ]),
  );
});

test('sends a change that was made offline before a restart', async () => {
  const { driver, dispatcher, createMove } = await createCarrier();
  const move = await createMove();
  const phone = await renderApp(driver);
  await phone.setNetworkState('offline');
  const { entity, op, payload } = buildCheckInItem({ moveId: move.id });
  await (await phone.getSession().restore()).outbox.submit(entity, op, payload);

  await phone.restartApp();
  await phone.setNetworkState('online');

  await waitFor(async () => expect((await dispatcher.getMove(move.id)).status).toBe('in_progress'));
});

test('offers Retry when the stored session cannot be opened', async () => {
  let isDiskFull = true;
  await renderApp(null, {
    prepareServices(services) {
      const { openDatabase } = services;
      services.reportError = jest.fn();
      services.openDatabase = (name) =>
        isDiskFull ? Promise.reject(new Error('disk is full')) : openDatabase(name);
    },
  });
  await screen.findByText(/couldn’t open its data/);

  isDiskFull = false;
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
