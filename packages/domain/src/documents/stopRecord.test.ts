import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildExpenseItem,
  buildId,
  buildMove,
  buildReportItem,
  buildSignatureItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  SECOND_DROPOFF_STOP_ID,
  TAMPA_DROPOFF,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { findStop } from '../moves/itinerary';
import { buildStopRecord } from './buildStopRecord';
import { countNewMarks, listDocumentFileIds } from './stopRecord';

const THREE_STOPS = [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF];
const SCRATCH = { zone: 'hood', type: 'scratch' };

function buildRecord(move, stopId) {
  return buildStopRecord(move, findStop(move, stopId));
}

test('has nothing of another drop-off or its vehicles', () => {
  const vehicles = [ACCORD, { ...ODYSSEY, dropoffStopId: SECOND_DROPOFF_STOP_ID }];
  const move = applyVisit(buildMove({ stops: THREE_STOPS, vehicles }), PICKUP_STOP_ID);

  const json = JSON.stringify(buildRecord(move, DROPOFF_STOP_ID));

  expect(json).toContain(ACCORD.identifier);
  expect(json).not.toMatch(new RegExp(`${ODYSSEY.identifier}|${ODYSSEY.id}|Tampa|Bayview`));
});

test('has no instructions, notes or delay reports', () => {
  const stops = [{ ...DALLAS_PICKUP, instructions: 'internal release code' }, ATLANTA_DROPOFF];
  const delay = { type: 'delay', stopId: PICKUP_STOP_ID, vehicleId: VEHICLE_ID };
  const move = applyItems(buildMove({ stops, notes: 'internal note' }), [
    buildExceptionItem({ ...delay, description: 'internal delay' }),
  ]);

  expect(JSON.stringify(buildRecord(move, PICKUP_STOP_ID))).not.toContain('internal');
});

test("leaves a pick-up's record unchanged by the delivery", () => {
  const move = applyVisit(buildMove(), PICKUP_STOP_ID);

  const laterRecord = buildRecord(applyVisit(move, DROPOFF_STOP_ID), PICKUP_STOP_ID);

  expect(laterRecord).toEqual(buildRecord(move, PICKUP_STOP_ID));
});

test('counts only the marks that the pick-up report lacks as new', () => {
  const move = applyItems(buildMove(), [
    buildReportItem({ marks: [SCRATCH] }),
    buildReportItem({ stopId: DROPOFF_STOP_ID, marks: [SCRATCH, { zone: 'roof', type: 'dent' }] }),
  ]);

  expect(buildRecord(move, DROPOFF_STOP_ID).vehicles.map(countNewMarks)).toEqual([1]);
});

test('keeps a refused vehicle after it is redirected', () => {
  const stopId = DROPOFF_STOP_ID;
  const refusedMove = applyItems(applyVisit(buildMove(), PICKUP_STOP_ID), [
    buildCheckInItem({ stopId }),
    buildExceptionItem({ stopId, vehicleId: VEHICLE_ID, reasonCode: 'delivery_refused' }),
    buildDepartureItem({ stopId }),
  ]);
  const vehicles = [{ ...ACCORD, dropoffStopId: SECOND_DROPOFF_STOP_ID }];

  const record = buildRecord(applyEdit(refusedMove, { stops: THREE_STOPS, vehicles }), stopId);

  expect(record.vehicles).toMatchObject([{ outcome: 'refused', destination: { id: stopId } }]);
});

test.each([PICKUP_STOP_ID, DROPOFF_STOP_ID])(
  'lists an unavailable vehicle at stop %s',
  (stopId) => {
    const move = applyItems(buildMove({ vehicles: [ACCORD, ODYSSEY] }), [
      buildExceptionItem({
        stopId: PICKUP_STOP_ID,
        vehicleId: VEHICLE_ID,
        reasonCode: 'vehicle_unavailable',
      }),
    ]);

    expect(buildRecord(move, stopId).vehicles).toMatchObject([
      { outcome: 'not_picked_up' },
      { outcome: 'due' },
    ]);
  },
);

test('is not subject to inspection if the customer signs after all', () => {
  const move = applyItems(buildMove(), [
    buildExceptionItem({ stopId: DROPOFF_STOP_ID, type: 'customer_unavailable' }),
    buildSignatureItem(),
  ]);

  expect(buildRecord(move, DROPOFF_STOP_ID).absence).toBeUndefined();
});

test("needs both ends' photos and the signature, and no receipt", () => {
  const [pickupPhotoId, dropoffPhotoId, imageFileId, receiptPhotoId] = [1, 2, 3, 4].map(buildId);
  const move = applyItems(buildMove(), [
    buildReportItem({ photoIds: [pickupPhotoId] }),
    buildReportItem({ stopId: DROPOFF_STOP_ID, photoIds: [dropoffPhotoId] }),
    buildSignatureItem({ imageFileId }),
    buildExpenseItem({ receiptPhotoId }),
  ]);

  const fileIds = listDocumentFileIds(buildRecord(move, DROPOFF_STOP_ID));

  expect(fileIds).toEqual([pickupPhotoId, dropoffPhotoId, imageFileId]);
});
