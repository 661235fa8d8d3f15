import {
  ACCORD,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildMove,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  NOW,
  ODYSSEY,
  PICKUP_STOP_ID,
  SECOND_DROPOFF_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { findNextStopEta, listStopEtas } from './eta';
import { listTravelledPoints } from './routeProgress';
import { estimateRoadLeg } from './straightRoute';

// Out and back along one meridian: 10 hours north, then 4 hours south on the same road.
const SOUTH_STOP = { ...DALLAS_PICKUP, lat: 30, lon: -97 };
const NORTH_STOP = { ...ATLANTA_DROPOFF, lat: 38, lon: -97 };
const MIDDLE_STOP = { ...TAMPA_DROPOFF, lat: 34, lon: -97 };

function addHours(hourCount) {
  return new Date(Date.parse(NOW) + Math.round(hourCount * 3_600_000)).toISOString();
}

function buildRoutedMove({ legHours = [10, 4], ...overrides } = {}) {
  const move = buildMove({
    stops: [SOUTH_STOP, NORTH_STOP, MIDDLE_STOP],
    vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: SECOND_DROPOFF_STOP_ID }],
    ...overrides,
  });

  return {
    ...move,
    routeSource: 'default_network',
    routeDistanceM: 1_350_000,
    routeGeometry: { type: 'LineString', coordinates: [30, 34, 38, 34].map((lat) => [-97, lat]) },
    routeLegs: [
      { toStopId: DROPOFF_STOP_ID, distanceM: 900_000, durationS: legHours[0] * 3600 },
      { toStopId: SECOND_DROPOFF_STOP_ID, distanceM: 450_000, durationS: legHours[1] * 3600 },
    ],
  };
}

function buildDepartedMove(overrides = {}) {
  return applyVisit(buildRoutedMove(overrides), PICKUP_STOP_ID);
}

function buildContext(hourCount, lat, lon = -97) {
  return { now: addHours(hourCount), position: { lat, lon, recordedAt: addHours(hourCount) } };
}

describe('a move in progress', () => {
  test('adds the duration of the leg to the departure', () => {
    const eta = findNextStopEta(buildDepartedMove(), { now: addHours(1) });

    expect(eta).toEqual({ stopId: DROPOFF_STOP_ID, eta: addHours(10), isPastWindow: false });
  });

  test('allows 30 minutes at each stop before a later one', () => {
    const move = buildDepartedMove({ legHours: [6, 4] });

    expect(listStopEtas(move, { now: NOW })[1].eta).toBe(addHours(10.5));
  });

  test('waits for a window to open before driving on', () => {
    const stops = [SOUTH_STOP, { ...NORTH_STOP, windowStart: addHours(20) }, MIDDLE_STOP];

    expect(listStopEtas(buildDepartedMove({ stops }), { now: NOW })[1].eta).toBe(addHours(24.5));
  });

  test('adds the rest of the leg to the latest position', () => {
    expect(findNextStopEta(buildDepartedMove(), buildContext(9, 36)).eta).toBe(addHours(11.5));
  });

  test('locates the position on the current leg of a route that uses a road twice', () => {
    const move = applyVisit(buildDepartedMove(), DROPOFF_STOP_ID);

    expect(findNextStopEta(move, buildContext(1, 35)).eta).toBe(addHours(2));
  });

  test('ignores a position from before the departure', () => {
    const context = { ...buildContext(-1, 36), now: NOW };

    expect(findNextStopEta(buildDepartedMove(), context).eta).toBe(addHours(10));
  });

  test('counts from now when the position is stamped in the future', () => {
    const context = { ...buildContext(33, 36), now: addHours(9) };

    expect(findNextStopEta(buildDepartedMove(), context).eta).toBe(addHours(11.5));
  });

  test('estimates a direct drive from a position far off the route', () => {
    const context = buildContext(2, 36, -90);
    const { durationS } = estimateRoadLeg(context.position, NORTH_STOP);

    expect(findNextStopEta(buildDepartedMove(), context).eta).toBe(addHours(2 + durationS / 3600));
  });

  test('estimates a direct drive after a stop that was visited out of order', () => {
    const move = applyVisit(buildDepartedMove(), SECOND_DROPOFF_STOP_ID);
    const { durationS } = estimateRoadLeg(MIDDLE_STOP, NORTH_STOP);

    expect(findNextStopEta(move, { now: NOW }).eta).toBe(addHours(durationS / 3600));
  });

  test('counts from now while the driver stays checked in', () => {
    const move = applyItems(buildRoutedMove(), [buildCheckInItem()]);

    expect(findNextStopEta(move, { now: addHours(3) }).eta).toBe(addHours(13));
  });

  test('is never in the past', () => {
    expect(findNextStopEta(buildDepartedMove(), { now: addHours(30) }).eta).toBe(addHours(30));
  });

  test.each([
    [9.99, true],
    [10, false],
  ])('with a window that ends after %d hours has isPastWindow %s', (hourCount, expected) => {
    const stops = [SOUTH_STOP, { ...NORTH_STOP, windowEnd: addHours(hourCount) }, MIDDLE_STOP];

    expect(findNextStopEta(buildDepartedMove({ stops }), { now: NOW }).isPastWindow).toBe(expected);
  });

  test('has no ETA on a great-circle route', () => {
    const move = applyVisit(
      buildMove({ vehicles: [{ ...ACCORD, class: 'boat' }] }),
      PICKUP_STOP_ID,
    );

    expect(listStopEtas(move, { now: NOW })).toEqual([]);
  });
});

describe('10 hours of rest after 11 hours of driving', () => {
  const twoDayMove = buildDepartedMove({ legHours: [16, 4] });

  test.each([
    [11, 11],
    [12, 22],
    [40, 70],
  ])('make a leg of %i hours take %i', (driveHours, expectedHours) => {
    const move = buildDepartedMove({ legHours: [driveHours, 4] });

    expect(findNextStopEta(move, { now: NOW }).eta).toBe(addHours(expectedHours));
  });

  test('count the driving on the legs before a stop', () => {
    expect(listStopEtas(buildDepartedMove(), { now: NOW })[1].eta).toBe(addHours(24.5));
  });

  test.each([
    ['before the rest', 8, 34],
    ['during the rest', 15, 35],
    ['after the rest', 24, 37],
  ])('give the same ETA from a position %s', (_description, hourCount, lat) => {
    expect(findNextStopEta(twoDayMove, buildContext(hourCount, lat)).eta).toBe(addHours(26));
  });

  test('are not added again for a driver who rested early', () => {
    expect(findNextStopEta(twoDayMove, buildContext(18, 34)).eta).toBe(addHours(26));
  });

  test('are not added for a team that has driven through', () => {
    expect(findNextStopEta(twoDayMove, buildContext(14, 37)).eta).toBe(addHours(16));
  });
});

describe('a move that has not started', () => {
  test('has no ETA without a window or a position', () => {
    expect(listStopEtas(buildRoutedMove(), { now: NOW })).toEqual([]);
  });

  test('starts when the window of its first stop opens', () => {
    const stops = [{ ...SOUTH_STOP, windowStart: addHours(5) }, NORTH_STOP, MIDDLE_STOP];

    expect(findNextStopEta(buildRoutedMove({ stops }), { now: NOW }).eta).toBe(addHours(5));
  });

  test('is past the window once that has ended', () => {
    const stops = [{ ...SOUTH_STOP, windowEnd: addHours(-1) }, NORTH_STOP, MIDDLE_STOP];

    expect(findNextStopEta(buildRoutedMove({ stops }), { now: NOW }).isPastWindow).toBe(true);
  });

  test("starts with the drive from the driver's position on its planned date", () => {
    const move = buildRoutedMove({ plannedDate: '2027-01-08' });
    const context = buildContext(0, 29);
    const { durationS } = estimateRoadLeg(context.position, SOUTH_STOP);

    expect(findNextStopEta(move, context).eta).toBe(addHours(durationS / 3600));
  });

  test("ignores the driver's position before its planned date", () => {
    const move = buildRoutedMove({ plannedDate: '2027-01-09' });

    expect(listStopEtas(move, buildContext(0, 29))).toEqual([]);
  });
});

describe('listTravelledPoints', () => {
  function listLatitudes(move, position) {
    return listTravelledPoints(move, move.stops, position).map((point) => point.lat);
  }

  test('is empty before the first check-in', () => {
    expect(listLatitudes(buildRoutedMove())).toEqual([]);
  });

  test('ends at the last visited stop', () => {
    expect(listLatitudes(applyVisit(buildDepartedMove(), DROPOFF_STOP_ID))).toEqual([30, 34, 38]);
  });

  test("continues to the driver's position", () => {
    expect(listLatitudes(buildDepartedMove(), { lat: 36, lon: -97.01 })).toEqual([30, 34, 36]);
  });
});
