import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { ACCORD, buildEditItem, DROPOFF_STOP_ID, ODYSSEY } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { openToday } from '@tiedown/dev/testing/app/openToday';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';

const MOVE_ROW = /Dallas, TX → Atlanta, GA/;

test('shows "No moves assigned" to a driver with none', async () => {
  await renderApp((await createCarrier()).driver);

  expect(await screen.findByText('No moves assigned')).toBeOnTheScreen();
});

test('does not claim an empty list before the first pull', async () => {
  await renderApp((await createCarrier()).driver, { networkState: 'offline' });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test("shows the next stop's ETA on a move in progress", async () => {
  await openToday({ stopId: DROPOFF_STOP_ID });

  expect(await screen.findByText(/^ETA .*[AP]M/)).toBeOnTheScreen();
  expectAccessibleControls();
});

test("hides the separator at which a move's details wrap", async () => {
  await openToday();
  const details = await screen.findByText(/2 stops · 1 vehicle$/);
  const lines = [{ text: 'TD-1001 · 2 stops · ' }, { text: '1 vehicle' }];

  await fireEventAsync(details, 'textLayout', { nativeEvent: { lines } });

  const [innerSeparator, danglingSeparator] = within(details).getAllByText('·');
  await waitFor(() => expect(danglingSeparator).not.toBeVisible());
  expect(innerSeparator).toBeVisible();
});

test('labels an assignment "New" until the driver opens it', async () => {
  const phone = await openToday();
  await screen.findByText('New');

  await pressButton(MOVE_ROW);
  await phone.goBack();

  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
});

test('tells the driver what dispatch changed while the phone was offline', async () => {
  const { carrier, move, setNetworkState } = await openToday();
  await setNetworkState('offline');

  await carrier.dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
  await setNetworkState('online');

  expect(await screen.findByText(`Vehicle added: ${ODYSSEY.identifier}`)).toBeOnTheScreen();
});

test("lists only an administrator's own moves under My moves", async () => {
  const { admin, createMove } = await createCarrier();
  await createMove();
  await createMove({ driverId: admin.id });
  await renderApp(admin);

  await pressControl('tab', 'More');
  await pressButton('My moves');

  expect(await screen.findAllByText(MOVE_ROW)).toHaveLength(1);
});

test('the Board opens the move that an administrator drives', async () => {
  const { admin, createMove } = await createCarrier();
  await createMove({ driverId: admin.id });
  await renderApp(admin);

  await pressButton('You’re driving Dallas → Atlanta');

  expect(await screen.findByText('Start move')).toBeOnTheScreen();
});

test('groups the moves as In progress, Assigned and Done', async () => {
  const carrier = await createCarrier();
  await createDrivenMove(carrier, { stopId: null });
  await createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });
  await carrier.createMove();

  await renderApp(carrier.driver);

  const headings = await screen.findAllByText(/^(In progress|Assigned|Done)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['In progress', 'Assigned', 'Done']);
});

test("shows a boat's planned date in place of an ETA", async () => {
  const vehicles = [{ ...ACCORD, class: 'boat', idKind: 'hull' }];

  await openToday({ plan: { vehicles, plannedDate: '2031-03-14' } });

  expect(await screen.findByText(/Mar 14/)).toBeOnTheScreen();
});
