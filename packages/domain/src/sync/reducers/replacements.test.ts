import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildMove,
  buildScanItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  NOW,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listActiveVehicles, listFollowUpVehicles } from '../../moves/itinerary';

const THREE_STOPS = [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF];

function applyOfflinePickup(move, changes) {
  return applyItems(applyEdit(move, changes), buildVisitItems(move, PICKUP_STOP_ID));
}

describe('a vehicle overwritten with another after its offline scan', () => {
  const move = applyOfflinePickup(buildMove(), { vehicles: [{ ...ODYSSEY, id: ACCORD.id }] });

  test('is on the move as the driver scanned it', () => {
    expect(listActiveVehicles(move)).toMatchObject([{ ...ACCORD, pickedUpAt: NOW }]);
  });

  test('leaves the other vehicle for a follow-up move', () => {
    expect(listFollowUpVehicles(move)).toMatchObject([{ identifier: ODYSSEY.identifier }]);
  });
});

test('a corrected identifier stands if it ends with what the offline driver typed', () => {
  const mistypedMove = buildMove({ vehicles: [{ ...ACCORD, identifier: '1HGCN82633A004352' }] });
  const scanItem = buildScanItem({ rawValue: '004352', inputMethod: 'manual' });

  const move = applyItems(applyEdit(mistypedMove, { vehicles: [ACCORD] }), [scanItem]);

  expect(move.vehicles).toMatchObject([{ identifier: ACCORD.identifier, pickedUpAt: NOW }]);
});

test('a vehicle removed and added again after its offline scan is on the move once', () => {
  const move = applyOfflinePickup(buildMove(), { vehicles: [{ ...ACCORD, id: ODYSSEY.id }] });

  expect([...listActiveVehicles(move), ...listFollowUpVehicles(move)]).toMatchObject([ACCORD]);
});

test('vehicles exchanged after their offline scans keep their records and take the new drop-offs', () => {
  const tampaRow = { id: ODYSSEY.id, dropoffStopId: TAMPA_DROPOFF.id };
  const originalMove = buildMove({
    stops: THREE_STOPS,
    vehicles: [ACCORD, { ...ODYSSEY, ...tampaRow }],
  });

  const move = applyOfflinePickup(originalMove, {
    vehicles: [
      { ...ODYSSEY, id: ACCORD.id },
      { ...ACCORD, ...tampaRow },
    ],
  });

  expect(listActiveVehicles(move)).toMatchObject([
    { ...ACCORD, dropoffStopId: TAMPA_DROPOFF.id },
    ODYSSEY,
  ]);
});

describe('a drop-off overwritten with another address', () => {
  const stopId = DROPOFF_STOP_ID;
  const loadedMove = applyVisit(buildMove(), PICKUP_STOP_ID);
  const stops = [DALLAS_PICKUP, { ...TAMPA_DROPOFF, id: stopId }];
  const editedMove = applyEdit(loadedMove, { stops });

  function buildArrivalItems({ lat, lon }, moveRevision = 1) {
    return [buildCheckInItem({ stopId, lat, lon, moveRevision }), buildScanItem({ stopId })];
  }

  test.each([
    ['at the earlier address', ATLANTA_DROPOFF, ATLANTA_DROPOFF],
    ['without a GPS fix', {}, ATLANTA_DROPOFF],
    ['at the new address', TAMPA_DROPOFF, TAMPA_DROPOFF],
  ])('is where the offline driver unloaded %s', (_description, position, { name, address }) => {
    const move = applyItems(editedMove, buildArrivalItems(position));

    expect(move.stops[1]).toMatchObject({ name, address });
  });

  test('has an on-site check-in once the earlier address is restored', () => {
    const move = applyItems(editedMove, buildArrivalItems(ATLANTA_DROPOFF));

    expect(move.stopEvents.at(-1)).toMatchObject({ isOffSite: false, distanceM: 0 });
  });

  test('keeps the new address while the driver has only checked in', () => {
    const [checkInItem] = buildArrivalItems(ATLANTA_DROPOFF);

    expect(applyItems(editedMove, [checkInItem]).stops[1].address).toBe(TAMPA_DROPOFF.address);
  });

  test('keeps the new address if the driver had seen it', () => {
    const move = applyItems(editedMove, buildArrivalItems(ATLANTA_DROPOFF, 2));

    expect(move.stops[1].address).toBe(TAMPA_DROPOFF.address);
  });

  test('is refused once a vehicle is scanned there', () => {
    const move = applyItems(loadedMove, buildArrivalItems(ATLANTA_DROPOFF));

    expect(() => applyEdit(move, { stops })).toThrow('address of stop');
  });
});

test('corrected coordinates stand when the offline driver scans without a GPS fix', () => {
  const misplacedMove = buildMove({ stops: [{ ...DALLAS_PICKUP, lat: 40 }, ATLANTA_DROPOFF] });
  const correctedMove = applyEdit(misplacedMove, { stops: [DALLAS_PICKUP, ATLANTA_DROPOFF] });

  const move = applyItems(correctedMove, [buildCheckInItem({ moveRevision: 1 }), buildScanItem()]);

  expect(move.stops[0].lat).toBe(DALLAS_PICKUP.lat);
});
