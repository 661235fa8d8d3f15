import { listStopEtas } from '@tiedown/domain';
import { addHours } from 'date-fns';
import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { applyItems, buildCheckInItem, buildDepartureItem, buildMove, DRIVER } from '../builders';
import { buildScenarioPlan } from './plans';
import { SCENARIOS } from './scenarios';
import { scheduleVisits } from './schedule';

const SEED_TIMES = range(24).map((hour) => addHours('2027-01-08T00:30:00Z', hour));
const OPEN_SCENARIOS = SCENARIOS.filter(
  ({ departedStopCount = 0, isCancelled }) => departedStopCount <= 1 && !isCancelled,
);

function buildOpenMove(scenario, now) {
  const move = buildMove(buildScenarioPlan(scenario, DRIVER.id, now));
  if (!scenario.departedStopCount) return move;

  const at = addHours(now, scenario.startOffsetHours + 1).toISOString();
  const event = { moveId: move.id, stopId: move.stops[0].id, at };

  return applyItems(move, [buildCheckInItem(event), buildDepartureItem(event)]);
}

test('no demo move is late, whatever the hour of seeding', () => {
  const etas = SEED_TIMES.flatMap((now) =>
    OPEN_SCENARIOS.flatMap((scenario) =>
      listStopEtas(buildOpenMove(scenario, now), { now: now.toISOString() }),
    ),
  );

  expect(new Set(etas.map(({ isPastWindow }) => isPastWindow))).toEqual(new Set([false]));
});

test('no departed stop is in the future, whatever the hour of seeding', () => {
  const futureVisits = SEED_TIMES.flatMap((now) =>
    SCENARIOS.flatMap((scenario) =>
      scheduleVisits(scenario, now).slice(0, scenario.departedStopCount ?? 0),
    ).filter(({ arrivalTime }) => addHours(arrivalTime, 1) > now),
  );

  expect(futureVisits).toEqual([]);
});
