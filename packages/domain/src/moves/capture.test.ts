import {
  ACCORD,
  applyItems,
  applyVisit,
  buildCheckInItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import {
  findRecordTimeZone,
  findVehicleReason,
  listMeterUnits,
  listUninspectedVehicles,
} from './capture';

const twoCarMove = buildMove({ vehicles: [ACCORD, ODYSSEY] });

test('offers no vehicle reason before the check-in', () => {
  expect(findVehicleReason(twoCarMove, PICKUP_STOP_ID)).toBeUndefined();
});

test('offers scanned and unscanned vehicles as unavailable at a pick-up', () => {
  const move = applyItems(twoCarMove, [buildCheckInItem(), buildScanItem()]);

  expect(findVehicleReason(move, PICKUP_STOP_ID)).toMatchObject({
    reasonCode: 'vehicle_unavailable',
    vehicles: [{ id: ACCORD.id }, { id: ODYSSEY.id }],
  });
});

test('offers every due vehicle as refused at a drop-off', () => {
  const move = applyItems(applyVisit(twoCarMove, PICKUP_STOP_ID), [
    buildCheckInItem({ stopId: DROPOFF_STOP_ID }),
  ]);

  expect(findVehicleReason(move, DROPOFF_STOP_ID)).toMatchObject({
    reasonCode: 'delivery_refused',
    vehicles: [{ id: ACCORD.id }, { id: ODYSSEY.id }],
  });
});

test('lists the vehicles without a report as uninspected', () => {
  const move = applyItems(twoCarMove, [buildReportItem()]);

  expect(listUninspectedVehicles(move, PICKUP_STOP_ID)).toMatchObject([{ id: ODYSSEY.id }]);
});

test.each([
  ['car', ['km', 'mi']],
  ['aircraft', ['h']],
  ['other', ['h', 'km', 'mi']],
])('lists the meter units of class %s', (vehicleClass, expectedUnits) => {
  expect(listMeterUnits(vehicleClass, 'km')).toEqual(expectedUnits);
});

test('finds the time zone of the stop at which a report was captured', () => {
  const item = buildReportItem({ stopId: DROPOFF_STOP_ID });

  expect(findRecordTimeZone(applyItems(twoCarMove, [item]), item.payload.id)).toBe(
    'America/New_York',
  );
});
