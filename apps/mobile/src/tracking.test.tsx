import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildItem,
  buildPing,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';
import { findNextStopEta } from '@tiedown/domain';
import escapeRegExp from 'lodash/escapeRegExp';
import times from 'lodash/times';

import { formatDayTime } from '@/formatting';
import { startProcess } from '@/startProcess';

let carrier, driver, dispatcher;

beforeEach(async () => {
  carrier = await createCarrier({ trackingIntervalSec: 45 });
  ({ driver, dispatcher } = carrier);
});

const createMoveInProgress = () => createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });

function waitForUpdates(phone, expectedUpdates) {
  return waitFor(() =>
    expect(phone.services.location.getRunningUpdates()).toEqual(expectedUpdates),
  );
}

function waitForPosition(expectedPosition) {
  return waitFor(async () => {
    expect((await dispatcher.api.get('/positions')).data).toMatchObject([expectedPosition]);
  });
}

async function startTrackedPhone() {
  const move = await createMoveInProgress();
  const phone = await renderApp(driver);
  await waitForUpdates(phone, { mode: 'background', intervalSec: 45 });

  return { phone, move };
}

async function openTab(tabName, options) {
  const phone = await renderApp(dispatcher, options);
  await phone.navigate('Tabs', { screen: tabName });

  return phone;
}

/** Waits until the screen shows the ETA that follows from `position`. */
function waitForEta(moveId, position) {
  return waitFor(async () => {
    const move = await dispatcher.getMove(moveId);
    const { eta } = findNextStopEta(move, { now: position.recordedAt, position });
    const text = formatDayTime(eta, ATLANTA_DROPOFF.timeZone).replace(/\s/g, ' ');

    expect(screen.getByText(new RegExp(escapeRegExp(text)))).toBeOnTheScreen();
  });
}

describe('location updates', () => {
  test("start at the first check-in, at the organisation's interval", async () => {
    const move = await carrier.createMove();
    const phone = await renderApp(driver);
    expect(phone.services.location.getRunningUpdates()).toBeNull();

    await driver.applyItems([buildCheckInItem({ moveId: move.id })]);

    await waitForUpdates(phone, { mode: 'background', intervalSec: 45 });
  });

  test.each([
    ['completion', ({ move }) => driver.applyItems(buildVisitItems(move, DROPOFF_STOP_ID))],
    [
      'reassignment',
      ({ move }) =>
        dispatcher.applyItems([buildEditItem(move, { driverId: carrier.otherDriver.id })]),
    ],
    ['sign-out', ({ phone }) => phone.getSession().signOut()],
  ])('stop on %s', async (_cause, endTracking) => {
    const app = await startTrackedPhone();

    await endTracking(app);

    await waitForUpdates(app.phone, null);
  });

  test('resume at app start', async () => {
    const { phone } = await startTrackedPhone();
    await phone.services.location.stopBackgroundUpdates();

    await phone.restartApp();

    await waitForUpdates(phone, { mode: 'background', intervalSec: 45 });
  });

  test('reach the server from a process that has no screen', async () => {
    const { phone } = await startTrackedPhone();
    await phone.setAppState('background');
    await phone.getSession().close();
    const { stopProcess } = startProcess(phone.services);

    await phone.services.location.emitFixes([buildPing({ lat: 33 })]);
    await stopProcess();

    await waitForPosition({ trackingMode: 'background', fix: { lat: 33 } });
  });

  test('are reported as denied once the permission is withdrawn', async () => {
    const { phone } = await startTrackedPhone();

    await phone.setPermission('location', 'denied');
    await phone.setAppState('active');

    await waitForPosition({ trackingMode: 'permission_denied' });
  });

  test('feed the ETA on Today while offline', async () => {
    const { phone, move } = await startTrackedPhone();
    await waitFor(async () =>
      expect((await driver.getMove(move.id)).routeSource).toBe('default_network'),
    );
    await phone.syncNow();
    await phone.setNetworkState('offline');
    const ping = buildPing({ ageMinutes: 5 });

    await phone.services.location.emitFixes([ping]);

    await waitForEta(move.id, ping);
  });
});

test("the Board's ETA follows the driver's position", async () => {
  const move = await createMoveInProgress();
  const ping = buildPing({ ageMinutes: 5 });
  await driver.sendPings([ping]);

  await renderApp(dispatcher);

  await waitForEta(move.id, ping);
});

describe('the live map', () => {
  function waitForCommand(phone, expectedCommand) {
    return waitFor(() => {
      const commands = phone.services.webViewMessages.map((text) => JSON.parse(text));

      expect(commands.findLast(({ type }) => type === expectedCommand.type)).toMatchObject(
        expectedCommand,
      );
    });
  }

  test('shows a position that arrives over the socket', async () => {
    await createMoveInProgress();
    const phone = await openTab('LiveMap');
    await screen.findByText(/no position yet/);

    await driver.sendPings([buildPing({ lat: 33 })]);

    await waitForCommand(phone, {
      type: 'update_drivers',
      changedDrivers: [{ lat: 33, tone: 'active' }],
    });
  });

  test('turns a marker grey after 10 minutes without new data', async () => {
    await createMoveInProgress();
    await driver.sendPings([buildPing()]);
    const clock = createManualClock();
    const phone = await openTab('LiveMap', { services: { clock } });
    await screen.findByText(/seen just now/);

    clock.setSkew(10 * 60_000);
    clock.advanceTime(30_000);

    expect(await screen.findByText(/seen 10 min ago/)).toBeOnTheScreen();
    await waitForCommand(phone, { type: 'update_drivers', changedDrivers: [{ tone: 'stale' }] });
  });

  test("draws the selected driver's trail", async () => {
    const move = await createMoveInProgress();
    await driver.sendPings([buildPing({ moveId: move.id, lon: -95, ageMinutes: 60 }), buildPing()]);
    const phone = await openTab('LiveMap');

    await pressButton(/seen just now/);

    await waitForCommand(phone, { type: 'set_lines', trail: [{ lon: -95 }] });
    expectAccessibleControls();
  });

  test('calls a driver who switched tracking off', async () => {
    await createMoveInProgress();
    await driver.sendPings([], 'disabled');
    const phone = await openTab('LiveMap');

    await pressButton(/tracking off/);
    await pressButton('Call');

    expect(phone.services.links.openedLinks).toEqual([{ app: 'dialler', phone: driver.phone }]);
  });
});

describe('the event feed', () => {
  test('adds an exception as it happens, and opens its move', async () => {
    const { id: moveId } = await carrier.createMove();
    const phone = await openTab('Events');
    await screen.findByText('No events yet');

    await driver.applyItems([buildExceptionItem({ moveId, description: 'Flat tyre' })]);
    await pressButton(/Flat tyre/);

    await waitFor(() =>
      expect(phone.getRoute()).toMatchObject({ name: 'MoveReview', params: { moveId } }),
    );
  });

  test('loads the next page at the end of the list', async () => {
    const { id: moveId } = await carrier.createMove();
    await driver.applyItems(times(51, () => buildExceptionItem({ moveId })));
    const phone = await openTab('Events');
    const nativeEvent = {
      contentOffset: { x: 0, y: 5_000 },
      contentSize: { width: 390, height: 5_000 },
      layoutMeasurement: { width: 390, height: 800 },
    };

    await waitFor(() => {
      fireEvent.scroll(screen.getByTestId('event-list'), { nativeEvent });
      expect(phone.services.requests.filter((request) => request === 'GET /events')).toHaveLength(
        2,
      );
    });
  });

  test('keeps an undone check-in that had no position', async () => {
    const { id: moveId } = await carrier.createMove();
    const checkIn = buildCheckInItem({ moveId, lat: null, lon: null });
    await driver.applyItems([checkIn, buildItem('stop_event', 'delete', checkIn.payload)]);

    await openTab('Events');

    expect(await screen.findByText('Undone')).toBeOnTheScreen();
    expect(screen.getByText('location unavailable')).toBeOnTheScreen();
  });

  test("filters the phone's own events by move and type while offline", async () => {
    await createMoveInProgress();
    const move = await createMoveInProgress();
    const phone = await openTab('Events');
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
    await openTab('Events');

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

    await openTab('Events');

    expect(await screen.findByText('Position saved for this address')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('switching tracking off stops the updates, tells dispatch and survives a restart', async () => {
    const { phone } = await startTrackedPhone();
    await phone.navigate('Settings');

    await pressControl('switch', 'Share my location');
    await waitForPosition({ trackingMode: 'disabled' });
    await phone.restartApp();
    await phone.navigate('Settings');

    await screen.findByText('Dispatch can see that tracking is off');
    expect(phone.services.location.getRunningUpdates()).toBeNull();
  });
});
