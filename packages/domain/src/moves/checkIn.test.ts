import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildItem,
  buildMove,
  buildScanItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  NOW,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { canUndoCheckIn, getCheckInEligibility } from './checkIn';

const METRES_PER_LATITUDE_DEGREE = 111_195;

describe('location', () => {
  test.each([
    [499, false],
    [501, true],
  ])('a check-in %i m from the stop has isOffSite %s', (distanceM, isOffSite) => {
    const lat = DALLAS_PICKUP.lat + distanceM / METRES_PER_LATITUDE_DEGREE;

    const move = applyItems(buildMove(), [buildCheckInItem({ lat, lon: DALLAS_PICKUP.lon })]);

    expect(move.stopEvents).toMatchObject([{ distanceM, isOffSite }]);
  });

  test('records a check-in without a GPS fix', () => {
    const move = applyItems(buildMove(), [buildCheckInItem({ lat: null, lon: null })]);

    expect(move.stopEvents).toMatchObject([{ lat: null, distanceM: null, isOffSite: false }]);
  });
});

describe('stop order', () => {
  const threeStopMove = buildMove({
    stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
    vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: TAMPA_DROPOFF.id }],
  });

  test('allows a check-in at the next stop', () => {
    expect(getCheckInEligibility(threeStopMove, PICKUP_STOP_ID)).toEqual({ status: 'allowed' });
  });

  test('asks for confirmation at a later stop', () => {
    const move = applyVisit(threeStopMove, PICKUP_STOP_ID);

    const eligibility = getCheckInEligibility(move, TAMPA_DROPOFF.id);

    expect(eligibility).toEqual({ status: 'out_of_order', nextStopId: DROPOFF_STOP_ID });
  });

  test('refuses a drop-off whose vehicle is not picked up', () => {
    const eligibility = getCheckInEligibility(threeStopMove, DROPOFF_STOP_ID);

    expect(eligibility).toEqual({ status: 'vehicles_not_picked_up', vehicleIds: [VEHICLE_ID] });
  });

  test('allows the new drop-off of a vehicle whose only scan is at its first one', () => {
    const scannedMove = applyItems(buildMove(), [buildScanItem({ stopId: DROPOFF_STOP_ID })]);
    const move = applyEdit(scannedMove, {
      stops: [DALLAS_PICKUP, TAMPA_DROPOFF],
      vehicles: [{ ...ACCORD, dropoffStopId: TAMPA_DROPOFF.id }],
    });

    expect(getCheckInEligibility(move, TAMPA_DROPOFF.id).status).toBe('out_of_order');
  });

  test('refuses a second stop while checked in', () => {
    const move = applyItems(threeStopMove, [buildCheckInItem(), buildScanItem()]);

    expect(getCheckInEligibility(move, DROPOFF_STOP_ID).status).toBe('checked_in_elsewhere');
  });
});

describe('undo', () => {
  const checkInItem = buildCheckInItem();
  const undoItem = buildItem('stop_event', 'delete', checkInItem.payload);

  test('returns the stop to pending', () => {
    expect(applyItems(buildMove(), [checkInItem, undoItem]).stops[0].status).toBe('pending');
  });

  test('keeps the event', () => {
    const move = applyItems(buildMove(), [checkInItem, undoItem]);

    expect(move.stopEvents).toMatchObject([{ type: 'check_in', undoneAt: NOW }]);
  });

  test('is offered after a report of a locked gate', () => {
    const exceptionItem = buildExceptionItem({ type: 'access_issue', stopId: PICKUP_STOP_ID });

    const move = applyItems(buildMove(), [checkInItem, exceptionItem]);

    expect(canUndoCheckIn(move, PICKUP_STOP_ID)).toBe(true);
  });

  test('is not offered after a scan', () => {
    const move = applyItems(buildMove(), [checkInItem, buildScanItem()]);

    expect(canUndoCheckIn(move, PICKUP_STOP_ID)).toBe(false);
  });
});
