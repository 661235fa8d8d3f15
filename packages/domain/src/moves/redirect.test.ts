import {
  ACCORD,
  applyEdit,
  applyItems,
  applyVisit,
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildId,
  buildMove,
  DALLAS_PICKUP,
  ODYSSEY,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listVehiclesNeedingDropoff } from './departure';
import { buildRedirectPlan, findRedirectTargets } from './redirect';

const plannedMove = buildMove({
  stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
  vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: TAMPA_DROPOFF.id }],
});
const refusedMove = applyItems(applyVisit(plannedMove, DALLAS_PICKUP.id), [
  buildCheckInItem({ stopId: ATLANTA_DROPOFF.id }),
  buildExceptionItem({
    stopId: ATLANTA_DROPOFF.id,
    vehicleId: ACCORD.id,
    reasonCode: 'delivery_refused',
  }),
]);

test('offers the drop-offs ahead and the pick-up of a refused vehicle', () => {
  expect(findRedirectTargets(refusedMove)).toMatchObject({
    plannedStops: [{ id: TAMPA_DROPOFF.id }],
    origin: { id: DALLAS_PICKUP.id },
  });
});

test('a redirect to a planned drop-off adds no stop', () => {
  expect(buildRedirectPlan(refusedMove, TAMPA_DROPOFF).stops).toHaveLength(3);
});

test('a redirect to a new drop-off leaves no vehicle without one', () => {
  const plan = buildRedirectPlan(refusedMove, { ...TAMPA_DROPOFF, id: buildId(204) });

  expect(listVehiclesNeedingDropoff(applyEdit(refusedMove, plan))).toEqual([]);
});
