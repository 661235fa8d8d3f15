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
  buildSignatureItem,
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

import {
  listDepartureBlockers,
  listDueVehicles,
  listVehiclesNeedingDropoff,
} from '../../moves/departure';
import { listActiveStops, listFollowUpVehicles } from '../../moves/itinerary';

const REDIRECTED_ACCORD = { ...ACCORD, dropoffStopId: TAMPA_DROPOFF.id };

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
    const originalMove = buildMove({
      stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
      vehicles: [REDIRECTED_ACCORD, ODYSSEY],
    });
    const editedMove = applyEdit(originalMove, {
      stops: [DALLAS_PICKUP, ATLANTA_DROPOFF],
      vehicles: [ODYSSEY],
    });

    const move = applyItems(editedMove, buildVisitItems(originalMove, PICKUP_STOP_ID));

    expect(listDueVehicles(move, TAMPA_DROPOFF.id)).toMatchObject([
      { id: VEHICLE_ID, pickedUpAt: NOW },
    ]);
    expect(listActiveStops(move)).toHaveLength(3);
  });

  test('keeps a delivery at the stop that the vehicle was redirected from', () => {
    const originalMove = applyVisit(buildMove(), PICKUP_STOP_ID);
    const editedMove = applyEdit(originalMove, {
      stops: [DALLAS_PICKUP, TAMPA_DROPOFF],
      vehicles: [REDIRECTED_ACCORD],
    });

    const move = applyItems(editedMove, buildVisitItems(originalMove, DROPOFF_STOP_ID));

    expect(move).toMatchObject({
      status: 'completed',
      vehicles: [{ dropoffStopId: DROPOFF_STOP_ID }],
    });
  });
});

describe('a redirect between the scan and the report at a drop-off', () => {
  const stopId = DROPOFF_STOP_ID;
  const scannedMove = applyItems(applyVisit(buildMove(), PICKUP_STOP_ID), [
    buildCheckInItem({ stopId }),
    buildScanItem({ stopId }),
  ]);
  const redirectedMove = applyEdit(scannedMove, {
    stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
    vehicles: [REDIRECTED_ACCORD],
  });

  test('yields to the delivery that the driver completed', () => {
    const items = [
      buildReportItem({ stopId }),
      buildSignatureItem(),
      buildDepartureItem({ stopId }),
    ];

    expect(applyItems(redirectedMove, items).status).toBe('completed');
  });

  test('stands if the customer refused the vehicle', () => {
    const move = applyItems(redirectedMove, [
      buildExceptionItem({ reasonCode: 'delivery_refused', vehicleId: VEHICLE_ID, stopId }),
      buildReportItem({ stopId }),
    ]);

    expect(move.vehicles).toMatchObject([{ dropoffStopId: TAMPA_DROPOFF.id }]);
  });

  test('lets the driver leave the emptied drop-off without a signature', () => {
    expect(listDepartureBlockers(redirectedMove, stopId)).toEqual([]);
  });
});

describe('a vehicle added to a stop that was signed for offline', () => {
  const move = applyItems(applyEdit(buildMove(), { vehicles: [ACCORD, ODYSSEY] }), [
    buildCheckInItem({ moveRevision: 1 }),
    buildScanItem(),
    buildReportItem(),
    buildSignatureItem({ stopId: PICKUP_STOP_ID }),
  ]);

  test('does not block the departure, because it can no longer be inspected', () => {
    expect(listDepartureBlockers(move, PICKUP_STOP_ID)).toEqual([]);
  });

  test('needs a follow-up move after the departure', () => {
    const departedMove = applyItems(move, [buildDepartureItem({ moveRevision: 2 })]);

    expect(listFollowUpVehicles(departedMove)).toMatchObject([{ id: ODYSSEY.id }]);
  });
});

test('a departure without moveRevision or scans does not make an edited move a dry run', () => {
  const editedMove = applyEdit(buildMove(), { notes: 'Call ahead' });

  const move = applyItems(editedMove, [buildCheckInItem(), buildDepartureItem()]);

  expect(move.status).toBe('in_progress');
});
