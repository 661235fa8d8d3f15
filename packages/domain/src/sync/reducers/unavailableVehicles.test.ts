import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  DALLAS_PICKUP,
  DISPATCHER,
  NOW,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listDueVehicles } from '../../moves/departure';
import {
  isDryRun,
  listActiveStops,
  listActiveVehicles,
  listFollowUpVehicles,
} from '../../moves/itinerary';
import { matchScan } from '../../moves/scanMatching';

function buildUnavailableItem() {
  return buildExceptionItem({
    reasonCode: 'vehicle_unavailable',
    vehicleId: VEHICLE_ID,
    stopId: PICKUP_STOP_ID,
  });
}

describe('a vehicle that is not at the pick-up', () => {
  const move = applyItems(buildMove(), [buildCheckInItem(), buildUnavailableItem()]);

  test('is no longer due', () => {
    expect(listDueVehicles(move, PICKUP_STOP_ID)).toEqual([]);
  });

  test('removes the pending stop that it leaves empty', () => {
    expect(listActiveStops(move)).toMatchObject([{ id: PICKUP_STOP_ID }]);
  });

  test('needs a follow-up move', () => {
    expect(listFollowUpVehicles(move)).toMatchObject([{ id: VEHICLE_ID }]);
  });

  test('makes the move a dry run on departure if no vehicle remains', () => {
    expect(isDryRun(applyItems(move, [buildDepartureItem()]))).toBe(true);
  });

  test('returns with its drop-off if it is found and scanned', () => {
    expect(listActiveStops(applyItems(move, [buildScanItem()]))).toHaveLength(2);
  });

  test('stays off the move after an edit that was made before the report arrived', () => {
    const editItem = buildEditItem(buildMove(), { notes: 'Call ahead' });

    expect(listActiveVehicles(applyItems(move, [editItem], DISPATCHER))).toEqual([]);
  });

  test('stays on the move if dispatch has given it another pick-up', () => {
    const otherLot = { ...DALLAS_PICKUP, id: TAMPA_DROPOFF.id, seq: 0 };
    const editedMove = applyEdit(buildMove(), {
      stops: [otherLot, DALLAS_PICKUP, ATLANTA_DROPOFF],
      vehicles: [{ ...ACCORD, pickupStopId: otherLot.id }],
    });

    const reportedMove = applyItems(editedMove, [buildCheckInItem(), buildUnavailableItem()]);

    expect(listDueVehicles(reportedMove, otherLot.id)).toHaveLength(1);
  });
});

describe('a move whose vehicles are all unavailable', () => {
  const move = applyItems(buildMove(), [buildCheckInItem(), buildUnavailableItem()]);
  const closeMove = (openMove) => applyItems(openMove, [buildDepartureItem()], DISPATCHER);

  test('also loses a pending stop that never had a vehicle', () => {
    const plannedMove = buildMove({ stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF] });

    const emptyMove = applyItems(plannedMove, [buildCheckInItem(), buildUnavailableItem()]);

    expect(listActiveStops(emptyMove)).toMatchObject([{ id: PICKUP_STOP_ID }]);
  });

  test('can be given to another driver', () => {
    expect(applyEdit(move, { driverId: OTHER_DRIVER.id }).driverId).toBe(OTHER_DRIVER.id);
  });

  test('can be closed as a dry run by a dispatcher', () => {
    expect(isDryRun(closeMove(move))).toBe(true);
  });

  test("stays a dry run when the driver's own departure arrives later", () => {
    expect(isDryRun(applyItems(closeMove(move), [buildDepartureItem()]))).toBe(true);
  });

  test('cannot be closed by a dispatcher once a vehicle is found', () => {
    expect(() => closeMove(applyItems(move, [buildScanItem()]))).toThrow('has an active vehicle');
  });

  test('reopens for the records of an offline driver who found a vehicle', () => {
    const loadedMove = applyItems(closeMove(move), [buildScanItem(), buildReportItem()]);

    expect(loadedMove).toMatchObject({
      status: 'in_progress',
      closedAt: null,
      stops: [{ status: 'arrived' }, { status: 'pending' }],
      conditionReports: [{ isConflict: false }],
    });
  });
});

describe('an edit that removes every vehicle', () => {
  const emptiedMove = applyEdit(applyItems(buildMove(), [buildCheckInItem()]), { vehicles: [] });

  test('is refused before the move starts', () => {
    expect(() => applyEdit(buildMove(), { vehicles: [] })).toThrow('vehicles is empty');
  });

  test('makes a move in progress a dry run on departure', () => {
    expect(isDryRun(applyItems(emptiedMove, [buildDepartureItem()]))).toBe(true);
  });

  test('gives way to the scan of an offline driver', () => {
    expect(listActiveStops(applyItems(emptiedMove, [buildScanItem()]))).toHaveLength(2);
  });
});

describe('a scanned vehicle that cannot be loaded', () => {
  const move = applyItems(buildMove(), [
    buildCheckInItem(),
    buildScanItem(),
    buildUnavailableItem(),
  ]);

  test('is left behind, and not picked up', () => {
    expect(listFollowUpVehicles(move)).toMatchObject([{ id: VEHICLE_ID, pickedUpAt: null }]);
  });

  test('can be scanned again', () => {
    expect(matchScan(move, PICKUP_STOP_ID, ACCORD.identifier).status).toBe('matched');
  });

  test('stays loaded through an edit once it is scanned again', () => {
    const editedMove = applyEdit(applyItems(move, [buildScanItem()]), { notes: 'Call ahead' });

    expect(listActiveVehicles(editedMove)).toMatchObject([{ pickedUpAt: NOW }]);
  });

  test('stays on the move if it is reported after the departure', () => {
    const loadedMove = applyVisit(buildMove(), PICKUP_STOP_ID);

    expect(listActiveVehicles(applyItems(loadedMove, [buildUnavailableItem()]))).toHaveLength(1);
  });
});
