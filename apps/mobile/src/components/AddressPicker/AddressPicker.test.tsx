import { fireEventAsync, screen } from '@testing-library/react-native';
import { ATLANTA_DROPOFF, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { createCarrier, fillField, pressButton } from '@tiedown/dev/testing/app';
import { renderComponent } from '@tiedown/dev/testing/app/renderComponent';

import { AddressPicker } from '.';

const OFFLINE = { networkState: 'offline' };

let carrier;

beforeAll(async () => {
  carrier = await createCarrier();
});

function renderForDispatcher(element, options = {}) {
  return renderComponent(element, carrier.dispatcher, options);
}

function postMapEvent(event) {
  return fireEventAsync(screen.getByTestId('web-view'), 'message', JSON.stringify(event));
}

async function searchAddress(text, options = {}) {
  const onChange = jest.fn();
  await renderForDispatcher(
    <AddressPicker label="Address" value={null} onChange={onChange} />,
    options,
  );
  await pressButton('Address');
  await fillField('Address, town or coordinates', text);

  return () => onChange.mock.lastCall?.[0];
}

test('keeps the typed address when only its town matches', async () => {
  const getPickedAddress = await searchAddress('77 Quarry Rd, Tulsa, OK');

  await pressButton(/Approximate pin in Tulsa, OK/);

  expect(getPickedAddress()).toEqual({
    address: '77 Quarry Rd, Tulsa, OK',
    lat: expect.closeTo(36.15, 0),
    lon: expect.closeTo(-96, 0),
    coordinatePrecision: 'town',
    timeZone: 'America/Chicago',
  });
});

test('yields the contact of an earlier stop', async () => {
  await carrier.createMove({
    stops: [{ ...DALLAS_PICKUP, contactName: 'Rosa Diaz' }, ATLANTA_DROPOFF],
  });
  const getPickedAddress = await searchAddress('North Dallas Auc');

  await pressButton(/Used before/);

  expect(getPickedAddress()).toMatchObject({
    address: DALLAS_PICKUP.address,
    contactName: 'Rosa Diaz',
  });
});

test.each([
  ['offline', 'No connection. Showing the stops on this phone.'],
  ['failing', 'The server has a problem. Showing the stops on this phone.'],
])('says why it lists only local stops when the network is %s', async (state, expectedText) => {
  await carrier.createMove();
  const phone = await renderForDispatcher(
    <AddressPicker label="Address" value={null} onChange={jest.fn()} />,
  );
  await phone.syncNow();
  await phone.setNetworkState(state);

  await pressButton('Address');
  await fillField('Address, town or coordinates', 'Dallas');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('takes coordinates for the typed address when search is unreachable', async () => {
  const getPickedAddress = await searchAddress('Hangar 4, Deer Valley', OFFLINE);
  await screen.findByText('Search isn’t available');

  await pressButton('Enter coordinates or use the map');
  await fillField('Coordinates', '33.6883, -112.0826');
  await pressButton('Use this position');

  expect(getPickedAddress()).toEqual({
    address: 'Hangar 4, Deer Valley',
    lat: 33.6883,
    lon: -112.0826,
    coordinatePrecision: 'exact',
    timeZone: 'America/Phoenix',
  });
});

test('keeps typed coordinates after going back to the search', async () => {
  await searchAddress('Hangar 4, Deer Valley', OFFLINE);
  await pressButton('Enter coordinates or use the map');
  await fillField('Coordinates', '33.6883, -11');

  await pressButton('Back');
  await pressButton('Enter coordinates or use the map');

  expect(await screen.findByDisplayValue('33.6883, -11')).toBeOnTheScreen();
});

test('moves the pin, and its time zone, to a tap on the map', async () => {
  const getPickedAddress = await searchAddress('32.7767, -96.797', OFFLINE);
  await pressButton(/Use these coordinates/);

  await postMapEvent({ type: 'map_press', coordinates: { lat: 33.749, lon: -84.388 } });
  await pressButton('Use this position');

  expect(getPickedAddress()).toMatchObject({
    address: '33.74900, -84.38800',
    lat: 33.749,
    timeZone: 'America/New_York',
  });
});

test('refuses coordinates that are out of range', async () => {
  const getPickedAddress = await searchAddress('32.7767, -96.797', OFFLINE);
  await pressButton(/Use these coordinates/);

  await fillField('Coordinates', '132.7, -96.7');
  await pressButton('Use this position');

  expect(await screen.findByText(/^Enter the latitude/)).toBeOnTheScreen();
  expect(getPickedAddress()).toBeUndefined();
});
