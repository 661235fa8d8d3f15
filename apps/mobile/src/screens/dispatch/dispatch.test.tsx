import { screen, waitFor } from '@testing-library/react-native';
import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildLoad,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setWindowWidth,
} from '@tiedown/dev/testing/app';
import { pickAddress } from '@tiedown/dev/testing/app/moveForm';

let admin, dispatcher, driver, otherDriver, createMove, move, moveId, phone;

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver, createMove } = await createCarrier());
  move = await createMove();
  moveId = move.id;
});

async function openScreen(name, params = { moveId }) {
  phone = await renderApp(dispatcher);
  await phone.navigate(name, params);
}

async function getSyncedMove() {
  await phone.syncNow();
  return dispatcher.getMove(moveId);
}

async function getCreatedMove() {
  await phone.syncNow();
  return (await dispatcher.pullChanges()).moves.find(({ id }) => id !== moveId);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Board', () => {
  beforeEach(() =>
    createMove({ customerName: 'Gulf Marine', driverId: null, vehicles: [ODYSSEY] }),
  );

  function expectOnlyRow(customerName) {
    return waitFor(() =>
      expect(screen.getByText(/^TD-/)).toHaveTextContent(customerName, { exact: false }),
    );
  }

  test('finds a move by the end of a VIN', async () => {
    await renderApp(dispatcher);

    await fillField('VIN, reference or customer', 'b411196');

    await expectOnlyRow('Gulf Marine');
  });

  test('filters by status', async () => {
    await renderApp(dispatcher);

    await pressControl('radio', 'Draft 1');

    await expectOnlyRow('Gulf Marine');
  });

  test('the banner filters to the moves that need attention', async () => {
    await driver.applyItems([buildExceptionItem({ moveId }), buildExpenseItem({ moveId })]);
    await renderApp(dispatcher);

    await pressButton(/^1 open exception · 1 expense to review/);

    await expectOnlyRow('Lakeside Auto Group');
  });

  test('opens a move beside the list on a tablet', async () => {
    setWindowWidth(1024);
    await renderApp(dispatcher);

    await pressButton(/Gulf Marine/);

    expect(await screen.findByRole('button', { name: 'Assign driver' })).toBeOnTheScreen();
    expect(screen.getByText(/Lakeside Auto Group/)).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('keeps a half-typed note while the pane shows another move', async () => {
    await driver.applyItems([buildExceptionItem({ moveId })]);
    setWindowWidth(1024);
    await renderApp(dispatcher);
    await pressButton(/Lakeside Auto Group/);
    await pressButton('Resolve');
    await fillField('Note (optional)', 'The gate is');

    await pressButton(/Gulf Marine/);
    await pressButton(/Lakeside Auto Group/);

    expect(await screen.findByDisplayValue('The gate is')).toBeOnTheScreen();
  });
});

describe('Move review', () => {
  test('shows how far off-site a check-in was', async () => {
    await driver.applyItems([buildCheckInItem({ moveId, lat: 32.7967, lon: -96.797 })]);

    await openScreen('MoveReview');

    await expectText('off-site · 1.4 mi');
  });

  test('marks the damage that is new at the drop-off', async () => {
    const dropoff = { moveId, stopId: DROPOFF_STOP_ID };
    await driver.applyItems([
      ...buildVisitItems(move, PICKUP_STOP_ID),
      buildScanItem(dropoff),
      buildReportItem({ ...dropoff, marks: [{ zone: 'hood', type: 'dent' }] }),
    ]);

    await openScreen('MoveReview');

    await expectText('Delivered · 1 new mark');
    await expectText('Dent · Hood');
  });

  test('says that an after-hours delivery is subject to inspection', async () => {
    await driver.applyItems([
      buildExceptionItem({
        moveId,
        stopId: DROPOFF_STOP_ID,
        type: 'customer_unavailable',
        reasonCode: 'after_hours',
      }),
    ]);

    await openScreen('MoveReview');

    await expectText('Subject to inspection · After hours');
  });

  test('resolves an exception with a note', async () => {
    await driver.applyItems([buildExceptionItem({ moveId })]);
    await openScreen('MoveReview');

    await pressButton('Resolve');
    await fillField('Note (optional)', 'The gate is open now');
    await pressButton('Mark resolved');

    expect((await getSyncedMove()).exceptions).toMatchObject([
      { status: 'resolved', resolutionNote: 'The gate is open now' },
    ]);
  });

  test('approves an expense', async () => {
    await driver.applyItems([buildExpenseItem({ moveId })]);
    await openScreen('MoveReview');

    await pressButton('Approve');

    expect((await getSyncedMove()).expenses).toMatchObject([{ status: 'approved' }]);
  });

  test('Approve all leaves a rejected expense rejected', async () => {
    await driver.applyItems([buildExpenseItem({ moveId })]);
    await openScreen('MoveReview');
    await pressButton('Reject');
    await fillField('Reason, for the driver', 'No receipt');
    await pressButton('Reject expense');
    await driver.applyItems([buildExpenseItem({ moveId }), buildExpenseItem({ moveId })]);

    await pressButton('Approve all 2');

    const statuses = (await getSyncedMove()).expenses.map(({ status }) => status);
    expect(statuses.sort()).toEqual(['approved', 'approved', 'rejected']);
  });

  test('shows a large load ten vehicles at a time', async () => {
    await dispatcher.applyItems([buildEditItem(move, { vehicles: buildLoad(13) })]);
    await openScreen('MoveReview');

    await pressControl('radio', '11–13');

    expect(screen.getAllByText('Awaiting pick-up')).toHaveLength(3);
  });

  test('rejects an expense with a reason', async () => {
    await driver.applyItems([buildExpenseItem({ moveId })]);
    await openScreen('MoveReview');

    await pressButton('Reject');
    await fillField('Reason, for the driver', 'No receipt');
    await pressButton('Reject expense');

    expect((await getSyncedMove()).expenses).toMatchObject([
      { status: 'rejected', rejectionReason: 'No receipt' },
    ]);
  });

  test('cancels a move that has not started', async () => {
    await openScreen('MoveReview');

    await pressButton('More options');
    await pressButton('Cancel move');
    await expectText('Cancel this move?');
    await pressButton('Cancel move');

    expect((await getSyncedMove()).status).toBe('cancelled');
  });

  test('creates the follow-up of a dry run', async () => {
    await driver.applyItems([
      buildCheckInItem({ moveId }),
      buildExceptionItem({
        moveId,
        stopId: PICKUP_STOP_ID,
        vehicleId: ACCORD.id,
        reasonCode: 'vehicle_unavailable',
      }),
      buildDepartureItem({ moveId }),
    ]);
    await openScreen('MoveReview');
    await expectText('Dry run');

    await pressButton('Create follow-up move');
    await pressButton('Save move');

    expect(await getCreatedMove()).toMatchObject({ status: 'draft', vehicles: [ACCORD] });
    await expectText(/Follow-up: TD-/);
  });

  test('declines the follow-up of a vehicle added after departure', async () => {
    await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
    await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
    await openScreen('MoveReview');

    await pressButton('No follow-up needed');
    await expectText('Marked as needing no follow-up');

    expect((await getSyncedMove()).vehicles[1].isFollowUpDeclined).toBe(true);
  });

  test('redirects a refused vehicle to a new drop-off', async () => {
    await driver.applyItems([
      ...buildVisitItems(move, PICKUP_STOP_ID),
      buildCheckInItem({ moveId, stopId: DROPOFF_STOP_ID }),
      buildExceptionItem({
        moveId,
        stopId: DROPOFF_STOP_ID,
        vehicleId: ACCORD.id,
        reasonCode: 'delivery_refused',
      }),
      buildDepartureItem({ moveId, stopId: DROPOFF_STOP_ID }),
    ]);
    await openScreen('MoveReview');

    await pressButton('Set a new drop-off');
    await pickAddress('Drop-off address', 'Tampa, FL');
    await pressButton('Save move');

    const { stops, vehicles } = await getSyncedMove();
    expect(stops[2]).toMatchObject({ id: vehicles[0].dropoffStopId, address: 'Tampa, FL' });
  });
});

describe('reassignment while the driver was offline', () => {
  beforeEach(async () => {
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
    await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
    await openScreen('MoveReview');
  });

  test('shows the records as a conflict that changes no status', async () => {
    await expectText('Records from Luis Ortega');
    await expectText('Scanned 2003 Honda Accord · 004352');
    await expectText('Assigned');
  });

  test('accepting the records keeps the new driver', async () => {
    await pressButton('Accept records');
    await pressButton('Accept');

    expect(await getSyncedMove()).toMatchObject({
      status: 'in_progress',
      driverId: otherDriver.id,
    });
  });

  test('accepting can return the move to the first driver', async () => {
    await pressButton('Accept and return to Luis Ortega');
    await pressButton('Accept');

    expect(await getSyncedMove()).toMatchObject({ status: 'in_progress', driverId: driver.id });
  });
});

describe('the move form', () => {
  test('restores what was typed after a restart', async () => {
    await openScreen('MoveForm', {});
    await pressButton('Add vehicle');
    await fillField('VIN', '1HGCM8');

    await phone.restartApp();
    await pressButton('Create move');

    await expectText('1HGCM8');
  });

  test('saves a VIN with a failed check digit, after a warning', async () => {
    await openScreen('MoveForm', { duplicateOfMoveId: moveId });
    await pressButton('Add vehicle');

    await fillField('VIN', '1HGCM82633A004353');
    await expectText(/^The check digit doesn’t match/);
    await pressButton('Save move');

    expect((await getCreatedMove()).vehicles).toMatchObject([{ identifier: '1HGCM82633A004353' }]);
  });

  test('removing a vehicle leaves the fields of the next one', async () => {
    await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
    await openScreen('MoveForm');

    await pressButton(/2003 Honda Accord/);
    await pressButton('Remove vehicle 1');
    await pressButton('Remove');
    await pressButton('Save move');

    expect((await getSyncedMove()).vehicles).toMatchObject([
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

    const { stops, vehicles } = await getSyncedMove();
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

    expect((await getSyncedMove()).vehicles[1].pickupStopId).toBe(PICKUP_STOP_ID);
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

    expect(await getSyncedMove()).toMatchObject({ driverId: otherDriver.id, notes: 'Call first' });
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

    expect(await getSyncedMove()).toMatchObject({
      vehicles: [ACCORD, ODYSSEY],
      notes: 'Call first',
    });
    expect(screen.queryByText(/^Your edit wasn’t saved/)).toBeNull();
  });
});
