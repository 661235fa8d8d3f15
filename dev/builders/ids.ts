import type { Actor } from '@tiedown/domain';

/** Builds a stable UUID that shows `index` in a failing assertion. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const ORGANISATION_ID = buildId(1);

export const ADMIN: Actor = { id: buildId(10), orgId: ORGANISATION_ID, role: 'admin' };
export const DISPATCHER: Actor = { id: buildId(11), orgId: ORGANISATION_ID, role: 'dispatcher' };
export const DRIVER: Actor = { id: buildId(12), orgId: ORGANISATION_ID, role: 'driver' };
export const OTHER_DRIVER: Actor = { id: buildId(13), orgId: ORGANISATION_ID, role: 'driver' };

/** Move ids are global, so a test that shares a database passes its own `moveId` to the builders. */
export const MOVE_ID = buildId(100);
export const PICKUP_STOP_ID = buildId(201);
export const DROPOFF_STOP_ID = buildId(202);
export const SECOND_DROPOFF_STOP_ID = buildId(203);
export const VEHICLE_ID = buildId(301);
export const SECOND_VEHICLE_ID = buildId(302);

export const NOW = '2027-01-08T12:00:00.000Z';
