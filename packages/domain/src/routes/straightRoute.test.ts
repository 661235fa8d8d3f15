import {
  ACCORD,
  applyEdit,
  ATLANTA_DROPOFF,
  buildMove,
  DALLAS_PICKUP,
  ODYSSEY,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

const AIRCRAFT = { ...ODYSSEY, class: 'aircraft', idKind: 'tail', identifier: 'N172SP' };

test('a new road move has an estimated route', () => {
  expect(buildMove().routeSource).toBe('estimated');
});

test('one aircraft makes the whole move a great-circle line with no duration', () => {
  const move = buildMove({ vehicles: [ACCORD, AIRCRAFT] });

  expect(move).toMatchObject({ routeSource: 'great_circle', routeDurationS: null });
});

test('the great-circle distance from Dallas to Atlanta is 1,158 km', () => {
  expect(Math.round(buildMove({ vehicles: [AIRCRAFT] }).routeDistanceM / 1000)).toBe(1158);
});

test('an edit that moves no stop keeps the road route', () => {
  const routedMove = { ...buildMove(), routeSource: 'imported' };

  expect(applyEdit(routedMove, { notes: 'Call ahead' }).routeSource).toBe('imported');
});

test('an edit that moves a stop replaces the road route with an estimate', () => {
  const routedMove = { ...buildMove(), routeSource: 'imported' };

  const move = applyEdit(routedMove, { stops: [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, lat: 34 }] });

  expect(move.routeSource).toBe('estimated');
});
