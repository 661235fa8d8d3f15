import { screen } from '@testing-library/react-native';
import { ACCORD, ATLANTA_DROPOFF, buildId, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { createCarrier, pressButton } from '@tiedown/dev/testing/app';
import { renderComponent } from '@tiedown/dev/testing/app/renderComponent';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { OptimizeControl } from '.';

const OFFLINE = { networkState: 'offline' };
const AIRCRAFT = { ...ACCORD, identifier: 'N172SP', idKind: 'tail', class: 'aircraft' };
const BIRMINGHAM = { ...ATLANTA_DROPOFF, id: buildId(1), name: 'B', lat: 33.52, lon: -86.81 };
const SHREVEPORT = { ...ATLANTA_DROPOFF, id: buildId(2), name: 'S', lat: 32.52, lon: -93.75 };
const STOPS = [
  { ...DALLAS_PICKUP, name: 'D' },
  BIRMINGHAM,
  SHREVEPORT,
  { ...ATLANTA_DROPOFF, name: 'A' },
];

let carrier;

beforeAll(async () => {
  carrier = await createCarrier();
});

function renderForDispatcher(element, options = {}) {
  return renderComponent(element, carrier.dispatcher, options);
}

function StopEditor({ vehicles = [ACCORD] }) {
  const [stops, setStops] = useState(STOPS);

  return (
    <>
      <Text>{stops.map((stop) => stop.name).join(' ')}</Text>
      <Button label="Reverse" onPress={() => setStops([...stops].reverse())} />
      <OptimizeControl stops={stops} vehicles={vehicles} onReorder={setStops} />
    </>
  );
}

test("reorders the stops on the server's durations and shows the saving", async () => {
  await renderForDispatcher(<StopEditor />);

  await pressButton('Optimize');

  expect(await screen.findByText(/^Saved \d+ h.* of driving$/)).toBeOnTheScreen();
  expect(screen.getByText('D S B A')).toBeOnTheScreen();
});

test('uses straight lines offline', async () => {
  await renderForDispatcher(<StopEditor />, OFFLINE);

  await pressButton('Optimize');

  expect(await screen.findByText(/^Saved 81\d mi in a straight line$/)).toBeOnTheScreen();
});

test('requests no durations for an aircraft', async () => {
  const phone = await renderForDispatcher(<StopEditor vehicles={[AIRCRAFT]} />);

  await pressButton('Optimize');

  await screen.findByText(/^Saved/);
  expect(phone.services.requests).not.toContain('POST /geo/matrix');
});

test('Undo restores the order', async () => {
  await renderForDispatcher(<StopEditor />, OFFLINE);
  await pressButton('Optimize');

  await pressButton('Undo');

  expect(screen.getByText('D B S A')).toBeOnTheScreen();
});

test('discards its result if the stops were edited meanwhile', async () => {
  const phone = await renderForDispatcher(<StopEditor />, { networkState: 'stalled' });
  await pressButton('Optimize');
  await screen.findByRole('button', { name: 'Optimize', busy: true });

  await pressButton('Reverse');
  await phone.setNetworkState('offline');

  await screen.findByRole('button', { name: 'Optimize', busy: false });
  expect(screen.getByText('A S B D')).toBeOnTheScreen();
});

test('explains why a plan that starts with a drop-off cannot be optimized', async () => {
  await renderForDispatcher(<StopEditor />, OFFLINE);
  await pressButton('Reverse');

  await pressButton('Optimize');

  expect(await screen.findByText(/Start with a pick-up/)).toBeOnTheScreen();
});
