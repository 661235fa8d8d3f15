import { screen } from '@testing-library/react-native';
import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  buildId,
  buildLoad,
  buildScanItem,
  buildVisitItems,
  DALLAS_PICKUP,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from '@tiedown/dev/testing/app';
import { pickAddress } from '@tiedown/dev/testing/app/moveForm';
import { openMoveScreen } from '@tiedown/dev/testing/app/openMoveScreen';

import { formatEmailAddress } from '@/formatting';

let admin, dispatcher, driver, otherDriver, move, moveId, phone;

beforeEach(async () => {
  const carrier = await createCarrier();
  ({ admin, dispatcher, driver, otherDriver } = carrier);
  move = await carrier.createMove();
  moveId = move.id;
});

async function openScreen(name, params = { moveId }) {
  phone = await openMoveScreen(dispatcher, name, moveId, params);
}

test('restores what was typed after a restart', async () => {
  await openScreen('MoveForm', {});
  await pressButton('Add vehicle');
  await fillField('VIN', '1HGCM8');

  await phone.restartApp();
  await pressButton('Create move');

  await expectText('1HGCM8');
});

test("an earlier customer's name completes with their contact details", async () => {
  await dispatcher.applyItems([buildEditItem(move, { customerEmail: 'fleet@lakeside.test' })]);
  await openScreen('MoveForm', {});
  await fillField('Customer name', 'lakes');

  await pressButton(/^Lakeside Auto Group/);

  expect(await screen.findByDisplayValue('Lakeside Auto Group')).toBeOnTheScreen();
  await expectText(formatEmailAddress('fleet@lakeside.test'));
});

test('a duplicate names its original', async () => {
  await openScreen('MoveForm', { duplicateOfMoveId: moveId });

  await expectText(`Copy of ${move.reference}`);
});

test('saves a VIN with a failed check digit, after a warning', async () => {
  await openScreen('MoveForm', { duplicateOfMoveId: moveId });
  await pressButton('Add vehicle');

  await fillField('VIN', '1HGCM82633A004353');
  await expectText(/^The check digit doesn’t match/);
  await pressButton('Save move');

  expect((await phone.getCreatedMove()).vehicles).toMatchObject([
    { identifier: '1HGCM82633A004353' },
  ]);
});

test('saves the order that Optimize finds', async () => {
  const stops = [
    DALLAS_PICKUP,
    { ...TAMPA_DROPOFF, seq: 2 },
    { ...ATLANTA_DROPOFF, seq: 3 },
    { ...TAMPA_DROPOFF, id: buildId(204), seq: 4 },
  ];
  // A boat needs no road route, so the server builds no routing graph for this test.
  const vehicles = [{ ...ACCORD, class: 'boat' }];
  await dispatcher.applyItems([buildEditItem(move, { stops, vehicles })]);
  await openScreen('MoveForm');

  await pressButton('Optimize');
  await expectText('The first and last stops stay in place.');
  await pressButton('Save move');

  expect((await phone.getSyncedMove()).stops[1].id).toBe(ATLANTA_DROPOFF.id);
});

test('removing a vehicle leaves the fields of the next one', async () => {
  await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
  await openScreen('MoveForm');

  await pressButton(/2003 Honda Accord/);
  await pressButton('Remove vehicle 1');
  await pressButton('Remove');
  await pressButton('Save move');

  expect((await phone.getSyncedMove()).vehicles).toMatchObject([
    { ...ODYSSEY, removedAt: null },
    { id: ACCORD.id, removalReason: 'edited' },
  ]);
});

test('a failed Save opens the page that has the error', async () => {
  await dispatcher.applyItems([buildEditItem(move, { vehicles: buildLoad(13) })]);
  await openScreen('MoveForm');
  await pressButton('Add vehicle');
  await pressControl('radio', '1–10');

  await pressButton('Save move');

  await expectText('Vehicle 14');
});

test('a new stop opens the address search, which offers the earlier stops offline', async () => {
  await openScreen('MoveForm', {});
  await phone.setNetworkState('offline');

  await pressButton('Add drop-off');
  await fillField('Address, town or coordinates', 'dealer atlanta');

  await expectText(`Used before · ${ATLANTA_DROPOFF.address}`);
});

test('a return trip takes the next vehicle back to the first pick-up', async () => {
  await openScreen('MoveForm');

  await pressButton('Add a return trip');
  await pressButton('Add vehicle');
  await fillField('VIN', ODYSSEY.identifier);
  await pressButton('Save move');

  const { stops, vehicles } = await phone.getSyncedMove();
  expect(stops.slice(2)).toMatchObject([
    { id: vehicles[1].pickupStopId, address: stops[1].address },
    { id: vehicles[1].dropoffStopId, address: stops[0].address },
  ]);
});

test('pasted VINs go to the chosen stop', async () => {
  await openScreen('MoveForm');
  await pressButton('Add a return trip');
  await pressButton('Scan or paste VINs');
  await fillField('VINs', ODYSSEY.identifier);

  await pressControl('radio', /^1\. /);
  await pressButton('Add 1 vehicle');
  await pressButton('Remove stop 3');
  await pressButton('Remove');
  await pressButton('Save move');

  expect((await phone.getSyncedMove()).vehicles[1].pickupStopId).toBe(PICKUP_STOP_ID);
});

describe('a VIN that was pasted but not added', () => {
  beforeEach(async () => {
    await openScreen('MoveForm');
    await pressButton('Scan or paste VINs');
    await fillField('VINs', ODYSSEY.identifier);
    await pressButton('Close');
  });

  test('is restored after a restart', async () => {
    await phone.restartApp();
    await phone.navigate('MoveForm', { moveId });

    await pressButton('1 entry in the VIN list isn’t added');

    expect(await screen.findByDisplayValue(ODYSSEY.identifier)).toBeOnTheScreen();
  });

  test("survives the merge of another dispatcher's edit", async () => {
    await admin.applyItems([buildEditItem(move, { notes: 'Gate 2' })]);
    await pressButton('Back');
    await phone.syncNow();

    await phone.navigate('MoveForm', { moveId });
    await pressButton('Check the form');

    await expectText('1 entry in the VIN list isn’t added');
  });

  test('is left out of a save only after a question', async () => {
    await pressButton('Save move');
    await expectText('Leave out 1 entry?');

    await pressButton('Save anyway');

    await expectText('Move saved');
    expect((await phone.getSyncedMove()).vehicles).toMatchObject([ACCORD]);
  });
});

test('refuses a drop-off that was moved before its pick-up', async () => {
  await openScreen('MoveForm');

  await pressButton('Move stop 2 up');
  await pressButton('Save move');

  await expectText('The drop-off must come after the pick-up.');
});

test('a new address replaces the name that came with the previous one', async () => {
  await openScreen('MoveForm', {});
  await pressButton('Drop-off address');
  await fillField('Address, town or coordinates', ATLANTA_DROPOFF.name);
  await pressButton(/200 Dealer Dr/);

  await pickAddress(/^Drop-off address/, 'Tampa, FL');

  await expectText('Tampa, FL');
  expect(screen.queryByText(ATLANTA_DROPOFF.name)).toBeNull();
});

test('shows a departed stop and a scanned vehicle as locked', async () => {
  await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));

  await openScreen('MoveForm');

  await expectText('The driver has left this stop, so it can’t change.');
  await expectText('Scanned: only its drop-off can change');
  expectAccessibleControls();
});

test("shows a stop's address as locked after a scan there", async () => {
  await driver.applyItems([buildCheckInItem({ moveId }), buildScanItem({ moveId })]);

  await openScreen('MoveForm');

  await expectText(move.stops[0].address);
  expect(screen.queryByRole('button', { name: /^Pick-up address/ })).toBeNull();
});

describe('two dispatchers edit one move', () => {
  const saveFirstEdit = (changes) => admin.applyItems([buildEditItem(move, changes)]);

  beforeEach(async () => {
    await openScreen('MoveReview');
    await pressButton('Edit');
    await fillField('Notes for the driver', 'Call first');
  });

  test('the second sees the change at Save, and saving again keeps both', async () => {
    await saveFirstEdit({ driverId: otherDriver.id });
    await phone.syncNow();

    await pressButton('Save move');
    await expectText('Driver: Sam Okafor');
    await pressButton('Check the form');
    await pressButton('Save move');

    expect(await phone.getSyncedMove()).toMatchObject({
      driverId: otherDriver.id,
      notes: 'Call first',
    });
  });

  test('the second is told which typed value replaces a change', async () => {
    await saveFirstEdit({ notes: 'Gate 2' });
    await phone.syncNow();

    await pressButton('Save move');

    await expectText('Notes for the driver: Gate 2');
    await expectText('Saving replaces this with yours: Call first');
  });

  test('an edit refused at a later sync reopens, and saving again keeps both', async () => {
    await phone.setNetworkState('offline');
    await pressButton('Save move');
    await saveFirstEdit({ vehicles: [ACCORD, ODYSSEY] });
    await phone.setNetworkState('online');
    await phone.syncNow();

    await pressButton(/^Your edit wasn’t saved/);
    await expectText(`Vehicle added: ${ODYSSEY.identifier}`);
    await pressButton('Check the form');
    await pressButton('Save move');

    expect(await phone.getSyncedMove()).toMatchObject({
      vehicles: [ACCORD, ODYSSEY],
      notes: 'Call first',
    });
    expect(screen.queryByText(/^Your edit wasn’t saved/)).toBeNull();
  });
});
