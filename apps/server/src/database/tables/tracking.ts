import type { DriverPosition, LocationPing } from '@tiedown/domain';

export interface TrackingTables {
  locationPings: LocationPing & { driverId: string; receivedAt: string };
  driverPositions: DriverPosition & { orgId: string };
}
