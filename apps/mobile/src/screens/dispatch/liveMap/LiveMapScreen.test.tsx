import { screen, waitFor } from '@testing-library/react-native';
import { buildPing, DROPOFF_STOP_ID } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  pressButton,
  renderApp,
} from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';

let carrier, driver, dispatcher;

beforeEach(async () => {
  carrier = await createCarrier();
  ({ driver, dispatcher } = carrier);
});

const createMoveInProgress = () => createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });

async function openLiveMap(options) {
  const phone = await renderApp(dispatcher, options);
  await phone.navigate('Tabs', { screen: 'LiveMap' });

  return phone;
}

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
  const phone = await openLiveMap();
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
  const phone = await openLiveMap({ services: { clock } });
  await screen.findByText(/seen just now/);

  clock.setSkew(10 * 60_000);
  clock.advanceTime(30_000);

  expect(await screen.findByText(/seen 10 min ago/)).toBeOnTheScreen();
  await waitForCommand(phone, { type: 'update_drivers', changedDrivers: [{ tone: 'stale' }] });
});

test("draws the selected driver's trail", async () => {
  const move = await createMoveInProgress();
  await driver.sendPings([buildPing({ moveId: move.id, lon: -95, ageMinutes: 60 }), buildPing()]);
  const phone = await openLiveMap();

  await pressButton(/seen just now/);

  await waitForCommand(phone, { type: 'set_lines', trail: [{ lon: -95 }] });
  expectAccessibleControls();
});

test('calls a driver who switched tracking off', async () => {
  await createMoveInProgress();
  await driver.sendPings([], 'disabled');
  const phone = await openLiveMap();

  await pressButton(/tracking off/);
  await pressButton('Call');

  expect(phone.services.links.openedLinks).toEqual([{ app: 'dialler', phone: driver.phone }]);
});
