import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCancelItem,
  buildCheckInItem,
  buildEditItem,
  buildLoad,
  buildMove,
  buildScanItem,
  DALLAS_PICKUP,
  DISPATCHER,
  DRIVER,
  DROPOFF_STOP_ID,
  NOW,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listActiveVehicles } from '../../moves/itinerary';

const loadedMove = applyVisit(buildMove(), PICKUP_STOP_ID);

describe('revision', () => {
  test("is incremented by a dispatcher's edit", () => {
    expect(applyEdit(buildMove(), { notes: 'Call ahead' }).revision).toBe(2);
  });

  test("is not incremented by a driver's records", () => {
    expect(loadedMove.revision).toBe(1);
  });

  test('rejects the second of two edits of one revision', () => {
    const move = buildMove();
    const edits = [
      buildEditItem(move, { notes: 'First' }),
      buildEditItem(move, { notes: 'Second' }),
    ];

    expect(() => applyItems(move, edits, DISPATCHER)).toThrow('revision must be 2, received 1');
  });
});

test('a driver cannot edit a move', () => {
  const move = buildMove();

  expect(() => applyItems(move, [buildEditItem(move)], DRIVER)).toThrow('may not edit a move');
});

test('a vehicle that an edit omits is soft-deleted', () => {
  const move = applyEdit(buildMove({ vehicles: [ACCORD, ODYSSEY] }), { vehicles: [ACCORD] });

  expect(move.vehicles[1]).toMatchObject({
    id: ODYSSEY.id,
    removedAt: NOW,
    removalReason: 'edited',
  });
});

test('a completed move cannot be edited', () => {
  const move = applyVisit(loadedMove, DROPOFF_STOP_ID);

  expect(() => applyEdit(move, { notes: 'Late note' })).toThrow('is completed');
});

describe('editing a move in progress', () => {
  test('changes a pending stop', () => {
    const stops = [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, instructions: 'Gate 4' }];

    expect(applyEdit(loadedMove, { stops }).stops[1].instructions).toBe('Gate 4');
  });

  test('redirects an undelivered vehicle', () => {
    const move = applyEdit(loadedMove, {
      stops: [DALLAS_PICKUP, TAMPA_DROPOFF],
      vehicles: [{ ...ACCORD, dropoffStopId: TAMPA_DROPOFF.id }],
    });

    expect(move.vehicles).toMatchObject([{ dropoffStopId: TAMPA_DROPOFF.id, pickedUpAt: NOW }]);
  });

  const [otherCar] = buildLoad(1);

  test.each([
    ['adds', [ACCORD, ODYSSEY, otherCar]],
    ['corrects', [ACCORD, { ...otherCar, id: ODYSSEY.id }]],
    ['removes', [ACCORD]],
  ])('%s an unscanned vehicle', (_edit, vehicles) => {
    const items = [buildCheckInItem(), buildScanItem()];
    const move = applyItems(buildMove({ vehicles: [ACCORD, ODYSSEY] }), items);

    expect(listActiveVehicles(applyEdit(move, { vehicles }))).toMatchObject(vehicles);
  });

  test('changes the driver', () => {
    const move = applyEdit(loadedMove, { driverId: OTHER_DRIVER.id });

    expect(move).toMatchObject({ driverId: OTHER_DRIVER.id, status: 'in_progress' });
  });

  test('cannot remove the driver', () => {
    expect(() => applyEdit(loadedMove, { driverId: null })).toThrow('driverId is null');
  });

  test('cannot change a departed stop', () => {
    const stops = [{ ...DALLAS_PICKUP, address: '1 Elm St' }, ATLANTA_DROPOFF];

    expect(() => applyEdit(loadedMove, { stops })).toThrow('is departed');
  });

  test('cannot correct a scanned vehicle', () => {
    const vehicles = [{ ...ACCORD, identifier: ODYSSEY.identifier }];

    expect(() => applyEdit(loadedMove, { vehicles })).toThrow('is already scanned');
  });

  test('cannot add a vehicle to a departed stop', () => {
    expect(() => applyEdit(loadedMove, { vehicles: [ACCORD, ODYSSEY] })).toThrow(
      'cannot join stop',
    );
  });
});

describe('cancelling', () => {
  test.each([
    ['draft', null],
    ['assigned', DRIVER.id],
  ])('is allowed from %s', (_status, driverId) => {
    const move = applyItems(buildMove({ driverId }), [buildCancelItem()], DISPATCHER);

    expect(move.status).toBe('cancelled');
  });

  test('is refused once the move is in progress', () => {
    expect(() => applyItems(loadedMove, [buildCancelItem()], DISPATCHER)).toThrow('is in_progress');
  });
});
