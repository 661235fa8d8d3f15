import {
  acceptConflict,
  ACCORD,
  applyEdit,
  applyItems,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildId,
  buildMove,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { findVehicle, listActiveVehicles, listFollowUpVehicles } from '../../moves/itinerary';
import { toMoveEdit } from '../../moves/toMoveEdit';

const [PICKUP_ITEMS, DROPOFF_ITEMS] = [PICKUP_STOP_ID, DROPOFF_STOP_ID].map((stopId) =>
  buildVisitItems(buildMove(), stopId),
);
const LOADING_ITEMS = [buildScanItem(), buildReportItem()];
const OVERWRITING_ODYSSEY = { ...ODYSSEY, id: ACCORD.id };

function reassignMove(vehicles) {
  return applyEdit(buildMove(), { driverId: OTHER_DRIVER.id, vehicles });
}

function listIdentifiers(move, records) {
  return records.map(({ vehicleId }) => findVehicle(move, vehicleId).identifier);
}

function buildUnavailableItem(vehicleIdentifier) {
  const subject = { vehicleId: ACCORD.id, vehicleIdentifier, stopId: PICKUP_STOP_ID };

  return buildExceptionItem({ ...subject, reasonCode: 'vehicle_unavailable' });
}

describe('a vehicle that two drivers loaded under different rows', () => {
  const editedMove = reassignMove([{ ...ACCORD, id: buildId(900) }]);
  const conflictMove = applyItems(editedMove, LOADING_ITEMS);
  const loadAgain = (move) =>
    applyItems(move, buildVisitItems(toMoveEdit(editedMove), PICKUP_STOP_ID), OTHER_DRIVER);

  describe.each([
    ['before', loadAgain(acceptConflict(conflictMove))],
    ['after', acceptConflict(loadAgain(conflictMove))],
  ])('accepted %s the new driver synced', (_order, move) => {
    test('is on the move once', () => {
      expect(listActiveVehicles(move)).toHaveLength(1);
    });

    test("has both drivers' reports", () => {
      const [{ id: vehicleId }] = listActiveVehicles(move);

      expect(move.conditionReports).toMatchObject([{ vehicleId }, { vehicleId }]);
    });
  });
});

describe("a new driver's offline record of a row that an acceptance has since restored", () => {
  const acceptedMove = acceptConflict(
    applyItems(reassignMove([OVERWRITING_ODYSSEY]), LOADING_ITEMS),
  );
  const move = applyItems(
    acceptedMove,
    [
      buildScanItem({ rawValue: ODYSSEY.identifier }),
      buildReportItem({ vehicleIdentifier: ODYSSEY.identifier }),
    ],
    OTHER_DRIVER,
  );

  test.each(['scans', 'conditionReports'])('stays with its vehicle in %s', (list) => {
    expect(listIdentifiers(move, move[list])).toEqual([ACCORD.identifier, ODYSSEY.identifier]);
  });
});

test("an accepted scan does not take the row of the new driver's scanned and unavailable vehicle", () => {
  const workedMove = applyItems(
    reassignMove([OVERWRITING_ODYSSEY]),
    [buildScanItem({ rawValue: ODYSSEY.identifier }), buildUnavailableItem(ODYSSEY.identifier)],
    OTHER_DRIVER,
  );

  const move = acceptConflict(applyItems(workedMove, PICKUP_ITEMS));

  expect(listIdentifiers(move, move.scans)).toEqual([ODYSSEY.identifier, ACCORD.identifier]);
});

describe('a scan accepted after the new driver left the pick-up without the overwriting vehicle', () => {
  const departedMove = applyItems(
    reassignMove([OVERWRITING_ODYSSEY]),
    [buildCheckInItem(), buildUnavailableItem(ODYSSEY.identifier), buildDepartureItem()],
    OTHER_DRIVER,
  );
  const move = acceptConflict(applyItems(departedMove, PICKUP_ITEMS), { returnToAuthor: true });

  test('lets the scanned vehicle be delivered', () => {
    expect(applyItems(move, DROPOFF_ITEMS).status).toBe('completed');
  });

  test('leaves the other vehicle for a follow-up move', () => {
    expect(listFollowUpVehicles(move)).toMatchObject([{ identifier: ODYSSEY.identifier }]);
  });

  test('leaves the exception with the other vehicle', () => {
    expect(listIdentifiers(move, move.exceptions)).toEqual([ODYSSEY.identifier]);
  });
});

test('a vehicle stays due if the one that it overwrote is reported unavailable', () => {
  const editedMove = applyEdit(buildMove(), { vehicles: [OVERWRITING_ODYSSEY] });

  const move = applyItems(editedMove, [buildUnavailableItem(ACCORD.identifier)]);

  expect(listActiveVehicles(move)).toMatchObject([{ identifier: ODYSSEY.identifier }]);
});

test('an edit cannot overwrite a vehicle that was scanned and then left behind', () => {
  const move = applyItems(buildMove(), [buildScanItem(), buildUnavailableItem(ACCORD.identifier)]);

  expect(() => applyEdit(move, buildMove({ vehicles: [OVERWRITING_ODYSSEY] }))).toThrow(
    'is already scanned',
  );
});
