import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  NOW,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listDueVehicles, listVehiclesNeedingDropoff } from '../../moves/departure';
import { isDryRun, listActiveStops, listFollowUpVehicles } from '../../moves/itinerary';

const REDIRECTED_ACCORD = { ...ACCORD, dropoffStopId: TAMPA_DROPOFF.id };

describe('a vehicle that is not at the pick-up', () => {
  const move = applyItems(buildMove(), [
    buildCheckInItem(),
    buildExceptionItem({
      reasonCode: 'vehicle_unavailable',
      vehicleId: VEHICLE_ID,
      stopId: PICKUP_STOP_ID,
    }),
  ]);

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
});

describe('a refused delivery', () => {
  const stopId = DROPOFF_STOP_ID;
  const move = applyItems(applyVisit(buildMove(), PICKUP_STOP_ID), [
    buildCheckInItem({ stopId }),
    buildScanItem({ stopId }),
    buildReportItem({ stopId }),
    buildExceptionItem({ reasonCode: 'delivery_refused', vehicleId: VEHICLE_ID, stopId }),
    buildDepartureItem({ stopId }),
  ]);

  test('clears deliveredAt', () => {
    expect(move.vehicles[0].deliveredAt).toBeNull();
  });

  test('is no longer due at the stop', () => {
    expect(listDueVehicles(move, stopId)).toEqual([]);
  });

  test('keeps the move in progress', () => {
    expect(move.status).toBe('in_progress');
  });

  test('needs a new drop-off', () => {
    expect(listVehiclesNeedingDropoff(move)).toMatchObject([{ id: VEHICLE_ID }]);
  });

  test('completes at the new drop-off', () => {
    const stops = [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF];

    const redirectedMove = applyEdit(move, { stops, vehicles: [REDIRECTED_ACCORD] });

    expect(applyVisit(redirectedMove, TAMPA_DROPOFF.id).status).toBe('completed');
  });
});

describe('an edit that the offline driver had not seen', () => {
  test('flags a vehicle added to a stop that the driver had left', () => {
    const offlineItems = buildVisitItems(buildMove(), PICKUP_STOP_ID);

    const move = applyItems(applyEdit(buildMove(), { vehicles: [ACCORD, ODYSSEY] }), offlineItems);

    expect(listFollowUpVehicles(move)).toMatchObject([
      { id: ODYSSEY.id, removalReason: 'added_after_departure' },
    ]);
  });

  test('restores a removed vehicle that the driver had loaded, with its stop', () => {
    const original = buildMove({
      stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
      vehicles: [REDIRECTED_ACCORD, ODYSSEY],
    });
    const edited = applyEdit(original, {
      stops: [DALLAS_PICKUP, ATLANTA_DROPOFF],
      vehicles: [ODYSSEY],
    });

    const move = applyItems(edited, buildVisitItems(original, PICKUP_STOP_ID));

    expect(listDueVehicles(move, TAMPA_DROPOFF.id)).toMatchObject([
      { id: VEHICLE_ID, pickedUpAt: NOW },
    ]);
    expect(listActiveStops(move)).toHaveLength(3);
  });

  test('keeps a delivery at the stop that the vehicle was redirected from', () => {
    const original = applyVisit(buildMove(), PICKUP_STOP_ID);
    const edited = applyEdit(original, {
      stops: [DALLAS_PICKUP, TAMPA_DROPOFF],
      vehicles: [REDIRECTED_ACCORD],
    });

    const move = applyItems(edited, buildVisitItems(original, DROPOFF_STOP_ID));

    expect(move).toMatchObject({
      status: 'completed',
      vehicles: [{ dropoffStopId: DROPOFF_STOP_ID }],
    });
  });
});
