// Payloads as another program writes them from the data model alone: with its derived fields, and
// without the optional fields that the app sends.
import { randomUUID } from 'node:crypto';

import { DROPOFF_STOP_ID, NOW, PICKUP_STOP_ID, VEHICLE_ID } from '@tiedown/dev/builders';
import { createTestOrganisation } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { beforeAll, beforeEach, expect, test } from 'vitest';

const stopId = PICKUP_STOP_ID;
const vehicleId = VEHICLE_ID;
const EXPENSE = {
  category: 'Fuel',
  amountMinor: 4000,
  currency: 'USD',
  date: '2027-01-08',
  note: '',
};
const EXCEPTION = { type: 'delay', description: 'Flat tyre', photoIds: [], createdAt: NOW };

const server = setUpServerWithoutJobs();
let dispatcher, driver, otherDriver, move;

beforeAll(async () => {
  ({ dispatcher, driver, otherDriver } = await createTestOrganisation(server));
});

function applyItem(user, entity, op, payload) {
  return user.applyItems([{ id: randomUUID(), entity, op, payload }]);
}

beforeEach(async () => {
  const moveId = randomUUID();
  const stop = { moveId, status: 'pending' };

  move = {
    id: moveId,
    reference: 'A-1',
    customerName: 'Lakeside Auto Group',
    driverId: driver.id,
    status: 'assigned',
    stops: [
      { ...stop, id: stopId, seq: 0, kind: 'pickup', address: 'Dallas', lat: 33, lon: -97 },
      { ...stop, id: DROPOFF_STOP_ID, seq: 1, kind: 'dropoff', address: 'Waco', lat: 32, lon: -97 },
    ],
    vehicles: [
      {
        id: vehicleId,
        moveId,
        identifier: '1HGCM82633A004352',
        idKind: 'vin',
        class: 'car',
        pickupStopId: stopId,
        dropoffStopId: DROPOFF_STOP_ID,
      },
    ],
  };
  await applyItem(dispatcher, 'move', 'create', move);
});

test.each([
  ['stop_event', 'stopEvents', { stopId, type: 'check_in', lat: 33, lon: -97, at: NOW }],
  [
    'condition_report',
    'conditionReports',
    {
      vehicleId,
      stopId,
      phase: 'pickup',
      marks: [{ zone: 'hood', type: 'dent', note: '' }],
      photoIds: [randomUUID()],
      notes: '',
      createdAt: NOW,
    },
  ],
  [
    'service_record',
    'serviceRecords',
    { vehicleId, type: 'service', description: 'Washed', photoIds: [], confirmed: true },
  ],
  ['exception', 'exceptions', { ...EXCEPTION, status: 'open' }],
  [
    'signature',
    'signatures',
    {
      stopId,
      signerName: 'Dana',
      signerRole: 'customer',
      imageFileId: randomUUID(),
      signedAt: NOW,
    },
  ],
  ['expense', 'expenses', { ...EXPENSE, status: 'submitted' }],
])('stores a minimal %s', async (entity, list, fields) => {
  const record = { id: randomUUID(), moveId: move.id, ...fields };

  await applyItem(driver, entity, 'create', record);

  expect((await dispatcher.pullMove(move.id))[list]).toMatchObject([record]);
});

test.each([
  ['expense', 'expenses', EXPENSE, 'approved'],
  ['exception', 'exceptions', EXCEPTION, 'resolved'],
])('takes a whole %s with a new status as the decision', async (entity, list, fields, status) => {
  const record = { id: randomUUID(), moveId: move.id, ...fields };
  await applyItem(driver, entity, 'create', record);

  await applyItem(dispatcher, entity, 'update', { ...record, status });

  expect((await dispatcher.pullMove(move.id))[list]).toMatchObject([{ status }]);
});

test("ignores the status on a driver's new expense", async () => {
  const expense = { ...EXPENSE, id: randomUUID(), moveId: move.id, status: 'approved' };

  await applyItem(driver, 'expense', 'create', expense);

  expect((await dispatcher.pullMove(move.id)).expenses).toMatchObject([{ status: 'submitted' }]);
});

test('applies the first update of a move without a revision', async () => {
  await applyItem(dispatcher, 'move', 'update', { ...move, driverId: otherDriver.id });

  expect((await dispatcher.pullMove(move.id)).driverId).toBe(otherDriver.id);
});

test('refuses an update without a revision once the move has been edited', async () => {
  await applyItem(dispatcher, 'move', 'update', move);

  await expect(applyItem(dispatcher, 'move', 'update', move)).rejects.toThrow('revision must be 2');
});

test.each([
  ['a whole move', () => move],
  ['only the id', () => ({ id: move.id })],
])('cancels on an update with status cancelled and %s', async (_description, getFields) => {
  await applyItem(dispatcher, 'move', 'update', { ...getFields(), status: 'cancelled' });

  expect((await dispatcher.pullMove(move.id)).status).toBe('cancelled');
});

test('does not restore a removed vehicle when a pulled move is sent back', async () => {
  const vehicles = [{ ...move.vehicles[0], id: randomUUID(), identifier: '5FNRL38488B411196' }];
  await applyItem(dispatcher, 'move', 'update', { ...move, vehicles, revision: 1 });
  const pulledMove = await dispatcher.pullMove(move.id);

  await applyItem(dispatcher, 'move', 'update', pulledMove);

  expect((await dispatcher.pullMove(move.id)).vehicles).toEqual(pulledMove.vehicles);
});
