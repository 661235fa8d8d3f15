import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

const DALLAS = { lat: 32.7767, lon: -96.797 };
const ATLANTA = { lat: 33.749, lon: -84.388 };
const HOUSTON = { lat: 29.7633, lon: -95.3633 };
const HONOLULU = { lat: 21.3069, lon: -157.8583 };

let server;
let dispatcher;
let driver;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  ({ dispatcher, driver } = await createTestOrganisation(server));
});

afterEach(() => vi.restoreAllMocks());

async function requestRoute(...coordinates) {
  return (await dispatcher.sendRequest('POST', '/geo/route', { coordinates })).json();
}

const HOUSTON_STOPS = [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, ...HOUSTON }];

async function createRoutedMove(plan) {
  const { id } = await createTestMove(dispatcher, plan);
  await waitForJobs(server);

  return dispatcher.pullMove(id);
}

test('fills in the route of a saved move', async () => {
  const move = await createRoutedMove();

  const { distanceM, durationS, geometry } = await requestRoute(DALLAS, ATLANTA);
  expect(move).toMatchObject({
    routeSource: 'default_network',
    routeDistanceM: distanceM,
    routeGeometry: geometry,
    routeLegs: [{ toStopId: ATLANTA_DROPOFF.id, distanceM, durationS }],
  });
});

test('does not increment the revision', async () => {
  expect(await createRoutedMove()).toMatchObject({ routeSource: 'default_network', revision: 1 });
});

test.each([
  { class: 'aircraft', idKind: 'tail', identifier: 'N12345' },
  { class: 'boat', idKind: 'hull', identifier: 'ABC12345D404' },
])('requests no road route for the class $class', async (vehicle) => {
  const calculateRoute = vi.spyOn(server.routingEngine, 'calculateRoute');

  await createRoutedMove({ vehicles: [{ ...ACCORD, ...vehicle }] });

  expect(calculateRoute).not.toHaveBeenCalled();
});

test('requests no route for changes that leave the stops in place', async () => {
  const stops = [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, ...HONOLULU }];
  const move = await createRoutedMove({ driverId: driver.id, stops });
  const calculateRoute = vi.spyOn(server.routingEngine, 'calculateRoute');

  await dispatcher.applyItems([buildEditItem(move, { notes: 'Call ahead' })]);
  await driver.applyItems([buildCheckInItem({ moveId: move.id })]);
  await waitForJobs(server);

  expect(calculateRoute).not.toHaveBeenCalled();
});

test('routes again after an edit and its reversal in one push', async () => {
  const move = await createRoutedMove();

  await dispatcher.applyItems([
    buildEditItem(move, { stops: HOUSTON_STOPS }),
    buildEditItem(move, { revision: 2 }),
  ]);
  await waitForJobs(server);

  expect((await dispatcher.pullMove(move.id)).routeDistanceM).toBe(move.routeDistanceM);
});

test('discards a result whose stops were edited meanwhile', async () => {
  const { calculateRoute } = server.routingEngine;
  vi.spyOn(server.routingEngine, 'calculateRoute').mockImplementationOnce(async (...request) => {
    const [move] = (await dispatcher.pullChanges()).moves;
    await dispatcher.applyItems([buildEditItem(move, { stops: HOUSTON_STOPS })]);
    return calculateRoute(...request);
  });

  const move = await createRoutedMove();

  expect(move.routeDistanceM).toBe((await requestRoute(DALLAS, HOUSTON)).distanceM);
});

function createMoveWhileRoutingFails() {
  const calculateRoute = vi
    .spyOn(server.routingEngine, 'calculateRoute')
    .mockRejectedValue(new Error('ENOSPC'));

  return createRoutedMove().finally(() => calculateRoute.mockRestore());
}

test('keeps the estimate when routing fails', async () => {
  expect((await createMoveWhileRoutingFails()).routeSource).toBe('estimated');
});

test('fills in the route on the retry after a failure', async () => {
  const move = await createMoveWhileRoutingFails();

  await waitForJobs(server, { includeDelayed: true });

  expect((await dispatcher.pullMove(move.id)).routeSource).toBe('default_network');
});
