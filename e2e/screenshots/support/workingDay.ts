import { PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import type { Carrier } from '@tiedown/dev/testing/browser';

import { BOAT, JACKSON_DROPOFF, LONG_PLAN, THREE_STOP_PLAN } from './driverMoves';

export const SUPPORT_SETTINGS = { supportPhone: '+12145550142' };

/** One completed move, and one on its way to the second of three stops. */
export async function createWorkingDay(carrier: Carrier) {
  const driverId = carrier.driver.id;

  await createDrivenMove(carrier, { plan: { driverId, vehicles: [BOAT] }, stopId: null });
  await createDrivenMove(carrier, {
    plan: { ...THREE_STOP_PLAN, driverId },
    stopId: JACKSON_DROPOFF.id,
  });

  return carrier;
}

/** Two moves of 50 stops: one checked in at its pick-up, and one assigned. */
export async function createLongMoves(carrier: Carrier) {
  const plan = { ...LONG_PLAN, driverId: carrier.driver.id };

  await createDrivenMove(carrier, { plan, stopId: PICKUP_STOP_ID, nextEntity: 'scan' });
  await carrier.createMove(plan);
}
