import { screen } from '@testing-library/react-native';
import { ATLANTA_DROPOFF, buildId, buildLoad, DALLAS_PICKUP } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  listUnwrappedTexts,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { openToday } from '@tiedown/dev/testing/app/openToday';

const MOVE_ROW = /Dallas, TX → Atlanta, GA/;

test("Call support dials the organisation's number", async () => {
  const { services } = await openToday({ settings: { supportPhone: '+12145550142' } });

  await pressButton(MOVE_ROW);
  await pressButton('Call support');

  expect(services.links.openedLinks).toEqual([{ app: 'dialler', phone: '+12145550142' }]);
});

test('hides Call support when no number is set', async () => {
  await openToday({ settings: { supportPhone: null } });

  await pressButton(MOVE_ROW);
  await screen.findByText('Start move');

  expect(screen.queryByText('Call support')).toBeNull();
  expectAccessibleControls();
});

test.each([
  ['exact', { lat: DALLAS_PICKUP.lat, lon: DALLAS_PICKUP.lon }],
  ['postal_code', { address: DALLAS_PICKUP.address }],
])('Navigate hands a stop of precision %s over as %j', async (coordinatePrecision, destination) => {
  const stops = [{ ...DALLAS_PICKUP, coordinatePrecision }, ATLANTA_DROPOFF];
  const { services } = await openToday({ plan: { stops } });

  await pressButton(MOVE_ROW);
  await pressButton('Navigate');

  expect(services.links.openedLinks).toEqual([{ app: 'maps', destination }]);
});

test('Start move explains a permission, and opens the first stop after a denial', async () => {
  const phone = await openToday();
  await phone.setPermission('camera', 'undetermined', 'denied');

  await pressButton(MOVE_ROW);
  await pressButton('Start move');
  await screen.findByText('Scans VINs and takes condition photos.');
  await pressButton('Continue');

  expect(await screen.findByText('Stop 1 of 2')).toBeOnTheScreen();
  expect(await phone.services.camera.permission.getStatus()).toBe('denied');
});

test('a completed move offers its documents', async () => {
  await openToday({ stopId: null });

  await pressButton(MOVE_ROW);

  expect(await screen.findByRole('button', { name: 'Share documents' })).toBeEnabled();
});

test('Active move renders its empty state with no text outside a Text', async () => {
  await renderApp((await createCarrier()).driver);

  await pressControl('tab', 'Active move');
  await screen.findByRole('heading', { name: 'Active move' });

  expect(listUnwrappedTexts()).toEqual([]);
});

describe('after three departures', () => {
  beforeEach(async () => {
    const dropoffs = [2, 3, 4].map((seq) => ({ ...ATLANTA_DROPOFF, id: buildId(900 + seq), seq }));
    const vehicles = buildLoad(3).map((vehicle, index) => ({
      ...vehicle,
      dropoffStopId: dropoffs[index].id,
    }));
    const plan = { stops: [DALLAS_PICKUP, ...dropoffs], vehicles };
    const phone = await openToday({ plan, stopId: dropoffs[2].id });

    await phone.navigate('MoveDetail', { moveId: phone.move.id });
    await screen.findByText('Distance');
  });

  test('hides the first stop', () => {
    expect(screen.queryByRole('button', { name: /North Dallas Auction/ })).toBeNull();
  });

  test('shows the earlier stops on request', async () => {
    await pressButton('Show 2 earlier stops');

    expect(screen.getByRole('button', { name: /North Dallas Auction/ })).toBeOnTheScreen();
  });
});
