import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildId,
  buildMove,
  buildScanItem,
  DALLAS_PICKUP,
  DISPATCHER,
  ODYSSEY,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { rebaseMoveEdit } from './rebaseMoveEdit';
import { toMoveEdit } from './toMoveEdit';

const savedMove = buildMove({ vehicles: [ACCORD, ODYSSEY] });
const missingOdysseyMove = applyItems(savedMove, [
  buildCheckInItem(),
  buildExceptionItem({
    reasonCode: 'vehicle_unavailable',
    vehicleId: ODYSSEY.id,
    stopId: PICKUP_STOP_ID,
  }),
]);

function rebaseChanges(move, changes, baseMove = savedMove) {
  const base = toMoveEdit(baseMove);
  return rebaseMoveEdit(move, base, { ...base, ...changes });
}

test('keeps the changes of both dispatchers, on the current revision', () => {
  const move = applyEdit(savedMove, { driverId: OTHER_DRIVER.id });

  expect(rebaseChanges(move, { notes: 'Call first' })).toMatchObject({
    driverId: OTHER_DRIVER.id,
    notes: 'Call first',
    revision: 2,
  });
});

test('keeps the typed value where both changed one field', () => {
  const move = applyEdit(savedMove, { notes: 'Gate 2' });

  expect(rebaseChanges(move, { notes: 'Gate 4' }).notes).toBe('Gate 4');
});

test('a field that was typed in and cleared again is unchanged', () => {
  const move = applyEdit(savedMove, { notes: 'Gate 2' });

  expect(rebaseChanges(move, { notes: '' }).notes).toBe('Gate 2');
});

test('merges different fields of one vehicle', () => {
  const move = applyEdit(savedMove, { vehicles: [{ ...ACCORD, colour: 'Red' }, ODYSSEY] });

  const { vehicles } = rebaseChanges(move, { vehicles: [{ ...ACCORD, year: 2004 }, ODYSSEY] });

  expect(vehicles[0]).toEqual({ ...ACCORD, colour: 'Red', year: 2004 });
});

test('never pairs the address of one version with the pin of another', () => {
  const macon = { ...ATLANTA_DROPOFF, address: 'Macon, GA', lat: 32.84, lon: -83.63 };
  const movedPin = { ...ATLANTA_DROPOFF, lat: 33.75 };
  const move = applyEdit(savedMove, { stops: [DALLAS_PICKUP, macon] });

  expect(rebaseChanges(move, { stops: [DALLAS_PICKUP, movedPin] }).stops[1]).toEqual(movedPin);
});

test('keeps the typed order and the stop that the other dispatcher added', () => {
  const secondPickup = { ...DALLAS_PICKUP, id: buildId(204), seq: 0 };
  const baseMove = buildMove({ stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF] });
  const move = applyEdit(baseMove, { stops: [secondPickup, ...toMoveEdit(baseMove).stops] });
  const typedOrder = [DALLAS_PICKUP, TAMPA_DROPOFF, ATLANTA_DROPOFF];

  const { stops } = rebaseChanges(move, { stops: typedOrder }, baseMove);

  expect(stops.map(({ id }) => id)).toEqual([secondPickup, ...typedOrder].map(({ id }) => id));
});

test('removes a vehicle that nobody else changed', () => {
  const move = applyEdit(savedMove, { notes: 'Gate 2' });

  expect(rebaseChanges(move, { vehicles: [ACCORD] }).vehicles).toEqual([ACCORD]);
});

test('keeps a removed vehicle that the other dispatcher changed', () => {
  const vehicles = [ACCORD, { ...ODYSSEY, colour: 'Red' }];

  expect(
    rebaseChanges(applyEdit(savedMove, { vehicles }), { vehicles: [ACCORD] }).vehicles,
  ).toEqual(vehicles);
});

test('keeps a removed vehicle that the driver has scanned since', () => {
  const move = applyItems(savedMove, [buildCheckInItem(), buildScanItem()]);

  expect(rebaseChanges(move, { vehicles: [ODYSSEY] }).vehicles).toEqual([ACCORD, ODYSSEY]);
});

test('leaves a stop that the driver has departed since', () => {
  const stops = [{ ...DALLAS_PICKUP, instructions: 'Gate 4' }, ATLANTA_DROPOFF];

  expect(rebaseChanges(applyVisit(savedMove, PICKUP_STOP_ID), { stops }).stops[0]).toEqual(
    DALLAS_PICKUP,
  );
});

test('drops a vehicle that the driver has reported missing since', () => {
  const vehicles = [ACCORD, { ...ODYSSEY, colour: 'Red' }];

  expect(rebaseChanges(missingOdysseyMove, { vehicles }).vehicles).toEqual([ACCORD]);
});

test('an edit that was saved offline does not restore a vehicle reported missing', () => {
  const offlineEditItem = buildEditItem(savedMove, { notes: 'Call first' });

  const move = applyItems(missingOdysseyMove, [offlineEditItem], DISPATCHER);

  expect(move.notes).toBe('Call first');
  expect(move.vehicles[1]).toMatchObject({ id: ODYSSEY.id, removalReason: 'unavailable' });
});
