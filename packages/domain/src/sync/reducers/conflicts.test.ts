import {
  acceptConflict,
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  buildCancelItem,
  buildCheckInItem,
  buildDepartureItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
  buildVisitItems,
  DISPATCHER,
  DRIVER,
  NOW,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listConflictAuthorIds } from '../../moves/conflicts';
import { findConditionReport, findSignature, listOtherReports } from '../../moves/records';

test('a driver who was never assigned cannot tell that the move exists', () => {
  expect(() => applyItems(buildMove(), [buildScanItem()], OTHER_DRIVER)).toThrow('does not exist');
});

describe('records that arrive after a reassignment', () => {
  const move = applyVisit(applyEdit(buildMove(), { driverId: OTHER_DRIVER.id }), PICKUP_STOP_ID);

  test('are stored as a conflict', () => {
    expect(listConflictAuthorIds(move)).toEqual([DRIVER.id]);
  });

  test('change no status', () => {
    expect(move).toMatchObject({ status: 'assigned', vehicles: [{ pickedUpAt: null }] });
  });

  test('count once a dispatcher accepts them', () => {
    expect(acceptConflict(move, { returnToAuthor: false })).toMatchObject({
      status: 'in_progress',
      vehicles: [{ pickedUpAt: NOW }],
    });
  });

  test('can be accepted without changing the driver', () => {
    expect(acceptConflict(move, { returnToAuthor: false }).driverId).toBe(OTHER_DRIVER.id);
  });

  test('can return the move to their author', () => {
    expect(acceptConflict(move, { returnToAuthor: true }).driverId).toBe(DRIVER.id);
  });
});

describe('records that arrive after a cancellation', () => {
  const move = applyVisit(applyItems(buildMove(), [buildCancelItem()], DISPATCHER), PICKUP_STOP_ID);

  test('leave the move cancelled', () => {
    expect(move).toMatchObject({ status: 'cancelled', scans: [{ isConflict: true }] });
  });

  test('reopen the move when it is returned to their author', () => {
    expect(acceptConflict(move, { returnToAuthor: true })).toMatchObject({
      status: 'in_progress',
      closedAt: null,
    });
  });
});

describe('records accepted at a stop that the new driver has also worked', () => {
  const stopId = PICKUP_STOP_ID;

  function acceptLateItems(newDriverItems, lateItems) {
    const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
    const workedMove = applyItems(reassignedMove, newDriverItems, OTHER_DRIVER);

    return acceptConflict(applyItems(workedMove, lateItems), { returnToAuthor: false });
  }

  const buildSignedItems = () => [buildReportItem(), buildSignatureItem({ stopId })];

  test.each([
    ['signed for', buildSignedItems()],
    ['departed', [buildReportItem(), buildDepartureItem()]],
  ])('do not replace the report of a stop that is %s', (_state, newDriverItems) => {
    const move = acceptLateItems(newDriverItems, [buildReportItem()]);

    expect(findConditionReport(move, VEHICLE_ID, stopId).authorId).toBe(OTHER_DRIVER.id);
  });

  test('stay visible beside the report that counts', () => {
    const move = acceptLateItems(buildSignedItems(), [buildReportItem()]);

    expect(listOtherReports(move, move.vehicles[0])).toMatchObject([{ authorId: DRIVER.id }]);
  });

  test("do not replace the customer's signature", () => {
    const move = acceptLateItems(buildSignedItems(), buildSignedItems());

    expect(findSignature(move, stopId, 'customer').authorId).toBe(OTHER_DRIVER.id);
  });

  test('replace an unsigned report with the one that the customer signed', () => {
    const move = acceptLateItems([buildReportItem(), buildDepartureItem()], buildSignedItems());

    expect(findConditionReport(move, VEHICLE_ID, stopId).authorId).toBe(DRIVER.id);
  });

  test('replace an unsigned report that arrived after the signed one', () => {
    const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
    const conflictMove = applyItems(reassignedMove, buildSignedItems());
    const workedMove = applyItems(conflictMove, [buildReportItem()], OTHER_DRIVER);

    const move = acceptConflict(workedMove, { returnToAuthor: false });

    expect(findConditionReport(move, VEHICLE_ID, stopId).authorId).toBe(DRIVER.id);
  });
});

test('a departure is no dry run while the scan of its driver waits as a conflict', () => {
  const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
  const conflictMove = applyItems(reassignedMove, [buildCheckInItem(), buildScanItem()]);
  const returnedMove = applyEdit(conflictMove, { driverId: DRIVER.id });

  const move = applyItems(returnedMove, [buildDepartureItem({ moveRevision: 1 })]);

  expect(move.status).toBe('in_progress');
});

test('a driver who gets a move back can inspect again while their departure waits as a conflict', () => {
  const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
  const returnedMove = applyEdit(applyVisit(reassignedMove, PICKUP_STOP_ID), {
    driverId: DRIVER.id,
  });

  const move = applyItems(returnedMove, [buildReportItem()]);

  expect(findConditionReport(move, VEHICLE_ID, PICKUP_STOP_ID)).toBeDefined();
});

test("a second inspection is kept as a conflict once the driver's first departure is accepted", () => {
  const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
  const returnedMove = applyEdit(applyVisit(reassignedMove, PICKUP_STOP_ID), {
    driverId: DRIVER.id,
  });

  const move = applyItems(acceptConflict(returnedMove), [buildReportItem()]);

  expect(move.conditionReports).toMatchObject([{ isConflict: false }, { isConflict: true }]);
});

test('accepted records stay with their vehicle when the new driver has loaded its replacement', () => {
  const vehicles = [{ ...ODYSSEY, id: VEHICLE_ID }];
  const editedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id, vehicles });
  const loadedMove = applyItems(
    editedMove,
    buildVisitItems(editedMove, PICKUP_STOP_ID),
    OTHER_DRIVER,
  );
  const conflictMove = applyItems(loadedMove, buildVisitItems(buildMove(), PICKUP_STOP_ID));

  const move = acceptConflict(conflictMove, { returnToAuthor: false });

  const inspections = move.vehicles.map(({ id, identifier }) => [
    identifier,
    findConditionReport(move, id, PICKUP_STOP_ID).authorId,
  ]);
  expect(inspections).toEqual([
    [ODYSSEY.identifier, OTHER_DRIVER.id],
    [ACCORD.identifier, DRIVER.id],
  ]);
});
