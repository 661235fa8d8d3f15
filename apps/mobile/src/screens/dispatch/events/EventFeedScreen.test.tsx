import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
} from '@tiedown/dev/builders';
import { createCarrier, pressButton, pressControl, renderApp } from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import times from 'lodash/times';

let carrier, driver, dispatcher;

beforeEach(async () => {
  carrier = await createCarrier();
  ({ driver, dispatcher } = carrier);
});

const createMoveInProgress = () => createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });

async function openEventFeed() {
  const phone = await renderApp(dispatcher);
  await phone.navigate('Tabs', { screen: 'Events' });

  return phone;
}

test('adds an exception as it happens', async () => {
  const { id: moveId } = await carrier.createMove();
  await openEventFeed();
  await screen.findByText('No events yet');

  await driver.applyItems([buildExceptionItem({ moveId, description: 'Flat tyre' })]);

  expect(await screen.findByRole('button', { name: /Flat tyre/ })).toBeOnTheScreen();
});

test("opens an event's move", async () => {
  const { id: moveId } = await carrier.createMove();
  await driver.applyItems([buildExceptionItem({ moveId, description: 'Flat tyre' })]);
  const phone = await openEventFeed();

  await pressButton(/Flat tyre/);

  await waitFor(() =>
    expect(phone.getRoute()).toMatchObject({ name: 'MoveReview', params: { moveId } }),
  );
});

test('loads the next page at the end of the list', async () => {
  const { id: moveId } = await carrier.createMove();
  await driver.applyItems(times(51, () => buildExceptionItem({ moveId })));
  const phone = await openEventFeed();
  const nativeEvent = {
    contentOffset: { x: 0, y: 5_000 },
    contentSize: { width: 390, height: 5_000 },
    layoutMeasurement: { width: 390, height: 800 },
  };

  await waitFor(() => {
    fireEvent.scroll(screen.getByTestId('event-list'), { nativeEvent });
    expect(phone.services.requests.filter((request) => request === 'GET /events')).toHaveLength(2);
  });
});

test('keeps an undone check-in that had no position', async () => {
  const { id: moveId } = await carrier.createMove();
  const checkIn = buildCheckInItem({ moveId, lat: null, lon: null });
  await driver.applyItems([checkIn, buildItem('stop_event', 'delete', checkIn.payload)]);

  await openEventFeed();

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(screen.getByText('location unavailable')).toBeOnTheScreen();
});

test("filters the phone's own events by move and type while offline", async () => {
  await createMoveInProgress();
  const move = await createMoveInProgress();
  const phone = await openEventFeed();
  await phone.setNetworkState('offline');

  await pressControl('radio', 'Departures');
  await pressButton('Filter by move');
  await pressButton(new RegExp(`${move.reference} · ${move.customerName}`));

  await waitFor(() => expect(screen.getAllByText(/^Departed|^Checked in/)).toHaveLength(1));
  expect(await screen.findByText(/Showing the moves on this phone/)).toBeOnTheScreen();
});

test('saves the check-in position of a stop with approximate coordinates', async () => {
  const stops = [{ ...DALLAS_PICKUP, coordinatePrecision: 'postal_code' }, ATLANTA_DROPOFF];
  const { id: moveId } = await carrier.createMove({ stops });
  await driver.applyItems([buildCheckInItem({ moveId, lat: 32.8, lon: -96.83 })]);
  await openEventFeed();

  await pressButton('Save check-in position');
  await pressButton('Save');
  await screen.findByText('Position saved for this address');

  const { data } = await dispatcher.api.get('/geo/search', {
    params: { q: DALLAS_PICKUP.address },
  });
  expect(data[0]).toMatchObject({ lat: 32.8, lon: -96.83, coordinatePrecision: 'exact' });
});

test('does not offer a check-in position that was saved earlier', async () => {
  const position = { lat: 32.8, lon: -96.83 };
  const stops = [{ ...DALLAS_PICKUP, coordinatePrecision: 'postal_code' }, ATLANTA_DROPOFF];
  const { id: moveId } = await carrier.createMove({ stops });
  await driver.applyItems([buildCheckInItem({ moveId, ...position })]);
  await dispatcher.api.put('/geo/address-position', {
    address: DALLAS_PICKUP.address,
    ...position,
  });

  await openEventFeed();

  expect(await screen.findByText('Position saved for this address')).toBeOnTheScreen();
});
