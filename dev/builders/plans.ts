import {
  type MovePlan,
  moveDetailsSchema,
  type StopPlan,
  stopPlanSchema,
  type VehiclePlan,
  vehiclePlanSchema,
} from '@tiedown/domain';

import {
  DRIVER,
  DROPOFF_STOP_ID,
  MOVE_ID,
  PICKUP_STOP_ID,
  SECOND_DROPOFF_STOP_ID,
  SECOND_VEHICLE_ID,
  VEHICLE_ID,
} from './ids';

export const DALLAS_PICKUP: StopPlan = stopPlanSchema.parse({
  id: PICKUP_STOP_ID,
  seq: 1,
  kind: 'pickup',
  name: 'North Dallas Auction',
  address: '100 Auction Way, Dallas, TX 75236',
  lat: 32.7767,
  lon: -96.797,
  timeZone: 'America/Chicago',
});

export const ATLANTA_DROPOFF: StopPlan = stopPlanSchema.parse({
  id: DROPOFF_STOP_ID,
  seq: 2,
  kind: 'dropoff',
  name: 'Lakeside Atlanta',
  address: '200 Dealer Dr, Atlanta, GA 30341',
  lat: 33.749,
  lon: -84.388,
  timeZone: 'America/New_York',
});

export const TAMPA_DROPOFF: StopPlan = stopPlanSchema.parse({
  id: SECOND_DROPOFF_STOP_ID,
  seq: 3,
  kind: 'dropoff',
  name: 'Bayview Motors',
  address: '40 Harbor St, Tampa, FL 33602',
  lat: 27.9506,
  lon: -82.4572,
  timeZone: 'America/New_York',
});

export const ACCORD: VehiclePlan = vehiclePlanSchema.parse({
  id: VEHICLE_ID,
  identifier: '1HGCM82633A004352',
  idKind: 'vin',
  class: 'car',
  year: 2003,
  make: 'Honda',
  model: 'Accord',
  pickupStopId: PICKUP_STOP_ID,
  dropoffStopId: DROPOFF_STOP_ID,
});

export const ODYSSEY: VehiclePlan = {
  ...ACCORD,
  id: SECOND_VEHICLE_ID,
  identifier: '5FNRL38488B411196',
  year: 2008,
  model: 'Odyssey',
};

/** Builds the plan of one Accord from Dallas to Atlanta, assigned to `DRIVER`. */
export function buildMovePlan(overrides: Partial<MovePlan> = {}): MovePlan {
  const details = moveDetailsSchema.parse({
    id: MOVE_ID,
    customerName: 'Lakeside Auto Group',
    driverId: DRIVER.id,
  });

  return { ...details, stops: [DALLAS_PICKUP, ATLANTA_DROPOFF], vehicles: [ACCORD], ...overrides };
}
