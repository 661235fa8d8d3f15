import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildId,
  buildMove,
  buildMovePlan,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import { createCarrier, fillField, pressButton } from '@tiedown/dev/testing/app';
import { renderComponent } from '@tiedown/dev/testing/app/renderComponent';
import { useState } from 'react';

import { AddressPicker } from '@/components/AddressPicker';
import { getTapPrecision } from '@/components/AddressPicker/pickedAddress';
import { Button } from '@/components/Button';
import { OptimizeControl } from '@/components/OptimizeControl';
import { RouteMap } from '@/components/RouteMap';
import { Text } from '@/components/Text';
import { useRoutePreview } from '@/hooks/useRoutePreview';
import { useStopNavigation } from '@/hooks/useStopNavigation';

import { interpolateGreatCircles } from './greatCircle';
import { listMapCommands } from './listMapCommands';

const OFFLINE = { networkState: 'offline' };
const AIRCRAFT = { ...ACCORD, identifier: 'N172SP', idKind: 'tail', class: 'aircraft' };

let carrier;

beforeAll(async () => {
  carrier = await createCarrier();
});

function renderForDispatcher(element, options = {}) {
  return renderComponent(element, carrier.dispatcher, options);
}

function listCommands({ services }, type) {
  return services.webViewMessages
    .map((text) => JSON.parse(text))
    .filter((command) => command.type === type);
}

function postMapEvent(event) {
  return fireEventAsync(screen.getByTestId('web-view'), 'message', JSON.stringify(event));
}

describe('the map', () => {
  test('sends only the drivers that changed', () => {
    const [parked, moving, removed] = ['parked', 'moving', 'removed'].map((id) => ({ id, lat: 1 }));
    const moved = { ...moving, lat: 2 };

    const commands = listMapCommands(
      { drivers: [parked, moving, removed] },
      { drivers: [{ ...parked }, moved] },
    );

    expect(commands).toEqual([
      { type: 'update_drivers', changedDrivers: [moved], removedIds: ['removed'] },
    ]);
  });

  test('bends a great circle towards the pole', () => {
    const points = interpolateGreatCircles([-135, -45].map((lon) => ({ lat: 45, lon })));

    expect(points).toContainEqual({ lat: expect.closeTo(54.7356), lon: expect.closeTo(-90) });
  });

  test('sends the stops again when the page has reloaded', async () => {
    const phone = await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);

    await postMapEvent({ type: 'ready' });

    const stops = [
      { number: 1, title: 'Dallas' },
      { number: 2, title: 'Atlanta' },
    ];
    expect(listCommands(phone, 'set_stops')).toMatchObject([{ stops }, { stops }]);
  });

  test('answers a street tile request that fails, so that the page does not wait', async () => {
    const phone = await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);

    await postMapEvent({
      type: 'street_tile_request',
      requestId: 7,
      address: { z: 12, x: 1, y: 2 },
    });

    await waitFor(() => {
      expect(listCommands(phone, 'street_tile')).toMatchObject([{ requestId: 7, base64: null }]);
    });
  });

  test('loads again on Retry after a failure', async () => {
    await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);
    await fireEventAsync(screen.getByTestId('web-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByLabelText('Map of the route from Dallas to Atlanta')).toBeOnTheScreen();
  });
});

describe('the route preview', () => {
  function PlanMap({ plan }) {
    return <RouteMap move={useRoutePreview(plan).preview} />;
  }

  test('labels a route on the default network as approximate', async () => {
    await renderForDispatcher(<PlanMap plan={buildMovePlan()} />);

    expect(await screen.findByText('Approximate route')).toBeOnTheScreen();
  });

  test('is a dashed estimate offline', async () => {
    const phone = await renderForDispatcher(<PlanMap plan={buildMovePlan()} />, OFFLINE);

    expect(await screen.findByText('Estimated')).toBeOnTheScreen();
    expect(listCommands(phone, 'set_lines')).toMatchObject([{ route: { isDashed: true } }]);
  });

  test('requests no road route for an aircraft', async () => {
    const phone = await renderForDispatcher(
      <PlanMap plan={buildMovePlan({ vehicles: [AIRCRAFT] })} />,
    );

    expect(await screen.findByText('Straight line')).toBeOnTheScreen();
    expect(phone.services.requests).not.toContain('POST /geo/route');
  });
});

describe('Optimize', () => {
  const BIRMINGHAM = { ...ATLANTA_DROPOFF, id: buildId(1), name: 'B', lat: 33.52, lon: -86.81 };
  const SHREVEPORT = { ...ATLANTA_DROPOFF, id: buildId(2), name: 'S', lat: 32.52, lon: -93.75 };
  const STOPS = [
    { ...DALLAS_PICKUP, name: 'D' },
    BIRMINGHAM,
    SHREVEPORT,
    { ...ATLANTA_DROPOFF, name: 'A' },
  ];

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
});

describe('AddressPicker', () => {
  async function searchFor(text, options = {}) {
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
    const getPicked = await searchFor('77 Quarry Rd, Tulsa, OK');

    await pressButton(/Approximate pin in Tulsa, OK/);

    expect(getPicked()).toEqual({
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
    const getPicked = await searchFor('North Dallas Auc');

    await pressButton(/Used before/);

    expect(getPicked()).toMatchObject({ address: DALLAS_PICKUP.address, contactName: 'Rosa Diaz' });
  });

  test('takes coordinates for the typed address when search is unreachable', async () => {
    const getPicked = await searchFor('Hangar 4, Deer Valley', OFFLINE);
    await screen.findByText('Search isn’t available');

    await pressButton('Enter coordinates or use the map');
    await fillField('Coordinates', '33.6883, -112.0826');
    await pressButton('Use this position');

    expect(getPicked()).toEqual({
      address: 'Hangar 4, Deer Valley',
      lat: 33.6883,
      lon: -112.0826,
      coordinatePrecision: 'exact',
      timeZone: 'America/Phoenix',
    });
  });

  test('moves the pin, and its time zone, to a tap on the map', async () => {
    const getPicked = await searchFor('32.7767, -96.797', OFFLINE);
    await pressButton(/Use these coordinates/);

    await postMapEvent({ type: 'map_press', coordinates: { lat: 33.749, lon: -84.388 } });
    await pressButton('Use this position');

    expect(getPicked()).toMatchObject({
      address: '33.74900, -84.38800',
      lat: 33.749,
      timeZone: 'America/New_York',
    });
  });

  test('refuses coordinates that are out of range', async () => {
    const getPicked = await searchFor('32.7767, -96.797', OFFLINE);
    await pressButton(/Use these coordinates/);

    await fillField('Coordinates', '132.7, -96.7');
    await pressButton('Use this position');

    expect(await screen.findByText(/^Enter the latitude/)).toBeOnTheScreen();
    expect(getPicked()).toBeUndefined();
  });

  test.each([
    [null, 'town'],
    [{ south: 38, west: -78, north: 39, east: -76 }, 'town'],
    [{ south: 32, west: -97, north: 33, east: -96 }, 'exact'],
  ])('with streets in %j, a tap in Dallas has precision %s', (streetBounds, expected) => {
    expect(getTapPrecision(DALLAS_PICKUP, streetBounds)).toBe(expected);
  });
});

test.each([
  ['exact', { lat: DALLAS_PICKUP.lat, lon: DALLAS_PICKUP.lon }],
  ['postal_code', { address: DALLAS_PICKUP.address }],
])('Navigate hands a stop of precision %s over as %j', async (coordinatePrecision, destination) => {
  function NavigateButton() {
    const navigateToStop = useStopNavigation();
    return (
      <Button
        label="Navigate"
        onPress={() => navigateToStop({ ...DALLAS_PICKUP, coordinatePrecision })}
      />
    );
  }
  const { services } = await renderForDispatcher(<NavigateButton />, OFFLINE);

  await pressButton('Navigate');

  expect(services.links.openedLinks).toEqual([{ app: 'maps', destination }]);
});
