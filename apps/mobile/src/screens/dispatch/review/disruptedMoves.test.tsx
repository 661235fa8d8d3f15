import { screen, waitFor } from '@testing-library/react-native';
import {
  ACCORD,
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createCarrier, expectText, pressButton } from '@tiedown/dev/testing/app';
import { pickAddress } from '@tiedown/dev/testing/app/moveForm';
import { openMoveScreen } from '@tiedown/dev/testing/app/openMoveScreen';
import { listConflictAuthorIds } from '@tiedown/domain';

let admin, dispatcher, driver, otherDriver, createMove, move, moveId, phone;

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver, createMove } = await createCarrier());
  move = await createMove();
  moveId = move.id;
});

async function openMoveReview() {
  phone = await openMoveScreen(dispatcher, 'MoveReview', moveId);
}

describe('an undelivered vehicle', () => {
  async function reportVehicleUnavailable() {
    await driver.applyItems([
      buildCheckInItem({ moveId }),
      buildExceptionItem({
        moveId,
        stopId: PICKUP_STOP_ID,
        vehicleId: ACCORD.id,
        reasonCode: 'vehicle_unavailable',
      }),
    ]);
  }

  test('creates the follow-up of a dry run', async () => {
    await reportVehicleUnavailable();
    await driver.applyItems([buildDepartureItem({ moveId })]);
    await openMoveReview();
    await expectText('Dry run');

    await pressButton('Create follow-up move');
    await pressButton('Save move');

    expect(await phone.getCreatedMove()).toMatchObject({ status: 'draft', vehicles: [ACCORD] });
    await expectText(/· Follow-up: TD-/);
  });

  test("the follow-up's form names the original move", async () => {
    await reportVehicleUnavailable();
    await openMoveReview();

    await pressButton('Create follow-up move');

    await expectText(`Follow-up of ${move.reference}`);
  });

  test('closes a move with nothing left to load as a dry run', async () => {
    await reportVehicleUnavailable();
    await openMoveReview();

    await pressButton('Close as dry run');
    await pressButton('Close move');

    expect((await phone.getSyncedMove()).status).toBe('completed');
  });

  test('declines the follow-up of a vehicle added after departure', async () => {
    await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
    await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
    await openMoveReview();

    await pressButton('No follow-up needed');
    await expectText('Marked as needing no follow-up');

    expect((await phone.getSyncedMove()).vehicles[1].isFollowUpDeclined).toBe(true);
  });

  test("declining a follow-up resolves the driver's report", async () => {
    await reportVehicleUnavailable();
    await openMoveReview();

    await pressButton('No follow-up needed');

    await expectText('Resolved · No follow-up needed');
  });

  test("the driver's report opens the follow-up", async () => {
    await reportVehicleUnavailable();
    const followUp = await createMove({ driverId: null });
    await openMoveReview();

    await pressButton(new RegExp(`^Follow-up: ${followUp.reference}`));

    await expectText(followUp.reference);
  });
});

describe('a refused vehicle', () => {
  beforeEach(async () => {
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
    await openMoveReview();
    await pressButton('Set a new drop-off');
  });

  test('can go to a new address', async () => {
    await pressButton('Another address');
    await pickAddress('Drop-off address', 'Tampa, FL');
    await pressButton('Save move');

    const { stops, vehicles } = await phone.getSyncedMove();
    expect(stops[2]).toMatchObject({ id: vehicles[0].dropoffStopId, address: 'Tampa, FL' });
  });

  test('can go back to its pick-up', async () => {
    await pressButton(/^Back to North Dallas Auction/);

    const { stops, vehicles } = await phone.getSyncedMove();
    expect(stops[2]).toMatchObject({ id: vehicles[0].dropoffStopId, address: stops[0].address });
  });
});

test('a move whose driver was deactivated asks for another', async () => {
  await admin.api.patch(`/users/${driver.id}`, { active: false });
  await openMoveReview();
  await expectText('Luis Ortega is no longer an active driver.');

  await pressButton('Change driver');
  await pressButton(new RegExp(otherDriver.displayName));

  expect((await phone.getSyncedMove()).driverId).toBe(otherDriver.id);
});

describe('reassignment while the driver was offline', () => {
  beforeEach(async () => {
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
    await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
    await openMoveReview();
  });

  test('shows the records as a conflict that changes no status', async () => {
    await expectText('Records from Luis Ortega');
    await expectText('Scanned 2003 Honda Accord · 004352');
    await expectText('Assigned');
  });

  test('accepting the records keeps the new driver', async () => {
    await pressButton('Accept records');
    await pressButton('Accept');

    expect(await phone.getSyncedMove()).toMatchObject({
      status: 'in_progress',
      driverId: otherDriver.id,
    });
  });

  test('dismissing the records ends the conflict', async () => {
    await pressButton('Dismiss records');
    await pressButton('Dismiss');

    await expectText('Dismissed, and kept as evidence');
    expect(listConflictAuthorIds(await phone.getSyncedMove())).toEqual([]);
  });

  test('dismissed records can be opened and accepted', async () => {
    await pressButton('Dismiss records');
    await pressButton('Dismiss');

    await pressButton(/Dismissed, and kept as evidence/);
    await pressButton('Accept records');
    await pressButton('Accept');

    expect((await phone.getSyncedMove()).status).toBe('in_progress');
  });

  test('offers no return to a deactivated driver', async () => {
    await expectText('Accept and return to Luis Ortega');

    await admin.api.patch(`/users/${driver.id}`, { active: false });
    await phone.syncNow();

    await waitFor(() => expect(screen.queryByText(/^Accept and return/)).toBeNull());
    await expectText('Accept records');
  });

  test('accepting can return the move to the first driver', async () => {
    await pressButton('Accept and return to Luis Ortega');
    await pressButton('Accept');

    expect(await phone.getSyncedMove()).toMatchObject({
      status: 'in_progress',
      driverId: driver.id,
    });
  });
});
