import {
  ACCORD,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildMove,
  buildScanItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listVehiclesBySuffix, matchScan } from './scanMatching';

test('matches a vehicle whatever the letter case and surrounding spaces', () => {
  const match = matchScan(buildMove(), PICKUP_STOP_ID, ' 1hgcm82633a004352 ');

  expect(match).toMatchObject({ status: 'matched', vehicle: { id: VEHICLE_ID } });
});

test('does not match a VIN that differs in one character and passes the check digit', () => {
  const move = buildMove({ vehicles: [{ ...ACCORD, identifier: 'WBANE53517CK92498' }] });

  const match = matchScan(move, PICKUP_STOP_ID, 'WBANE53517CK924R8');

  expect(match).toEqual({ status: 'not_on_move', identifier: 'WBANE53517CK924R8' });
});

test('matches an identifier of another kind that contains a VIN', () => {
  const identifier = 'TRL-1HGCM82633A004352';
  const move = buildMove({ vehicles: [{ ...ACCORD, idKind: 'other', identifier }] });

  expect(matchScan(move, PICKUP_STOP_ID, identifier).status).toBe('matched');
});

test('recognises a vehicle that is already scanned at the stop', () => {
  const move = applyItems(buildMove(), [buildScanItem()]);

  expect(matchScan(move, PICKUP_STOP_ID, ACCORD.identifier).status).toBe('already_scanned');
});

test('names the stop of a vehicle that is scanned at another', () => {
  const move = buildMove({
    stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
    vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: TAMPA_DROPOFF.id }],
  });

  const match = matchScan(applyVisit(move, PICKUP_STOP_ID), DROPOFF_STOP_ID, ODYSSEY.identifier);

  expect(match).toMatchObject({ status: 'wrong_stop', expectedStopId: TAMPA_DROPOFF.id });
});

test('lists the vehicle whose last six characters are typed', () => {
  const move = buildMove({ vehicles: [ACCORD, ODYSSEY] });

  expect(listVehiclesBySuffix(move, PICKUP_STOP_ID, '411196')).toMatchObject([{ id: ODYSSEY.id }]);
});

test('lists no vehicle for five typed characters', () => {
  expect(listVehiclesBySuffix(buildMove(), PICKUP_STOP_ID, '04352')).toEqual([]);
});
