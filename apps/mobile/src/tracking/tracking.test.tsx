import { screen, waitFor } from '@testing-library/react-native';
import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  buildPing,
  buildVisitItems,
  DROPOFF_STOP_ID,
} from '@tiedown/dev/builders';
import { createCarrier, pressControl, renderApp } from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { findNextStopEta } from '@tiedown/domain';
import escapeRegExp from 'lodash/escapeRegExp';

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

test("a driver's notification bell requests no positions", async () => {
  const phone = await renderApp(driver);
  await screen.findByRole('button', { name: /^Notifications/ });

  await phone.syncNow();

  expect(phone.services.requests).not.toContain('GET /positions');
});

describe('switching tracking off in Settings', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await startTrackedPhone());
    await phone.navigate('Settings');
    await pressControl('switch', 'Share my location');
  });

  test('tells dispatch', async () => {
    await waitForPosition({ trackingMode: 'disabled' });
  });

  test('keeps the updates stopped after a restart', async () => {
    await waitForPosition({ trackingMode: 'disabled' });

    await phone.restartApp();
    await phone.navigate('Settings');

    await screen.findByText('Dispatch can see that tracking is off');
    expect(phone.services.location.getRunningUpdates()).toBeNull();
  });
});
