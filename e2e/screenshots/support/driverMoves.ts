import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildId,
  buildLoad,
  DALLAS_PICKUP,
  ODYSSEY,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import type { MovePlan, StopPlan, VehiclePlan } from '@tiedown/domain';

const HOUR_MS = 3_600_000;

const LONG_NAME = 'Consolidated Southeastern Auto Exchanges';
export const LONG_TEXT =
  'The gate on Frontage Road was chained, so the guard sent me to the overflow lot behind the body shop. The ramp there is steep, and the lot manager asked me to wait for the morning shift.';

export function getHourFromNow(hourCount: number): string {
  return new Date((Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString();
}

export const JACKSON_DROPOFF: StopPlan = {
  ...TAMPA_DROPOFF,
  seq: 2,
  name: 'Lakeside Jackson',
  address: '55 Frontage Rd, Jackson, MS 39211',
  lat: 32.2988,
  lon: -90.1848,
  timeZone: 'America/Chicago',
  windowEnd: getHourFromNow(20),
};

export const F150: VehiclePlan = {
  ...ACCORD,
  identifier: '1FTFW1E59NKD69096',
  class: 'truck',
  year: 2022,
  make: 'Ford',
  model: 'F-150',
  dropoffStopId: JACKSON_DROPOFF.id,
};
export const CIVIC: VehiclePlan = {
  ...ACCORD,
  id: buildId(311),
  identifier: '2HGFG1B86BH501831',
  year: 2011,
  model: 'Civic',
  dropoffStopId: JACKSON_DROPOFF.id,
};
export const JETTA: VehiclePlan = {
  ...ACCORD,
  id: buildId(312),
  identifier: '3VW2K7AJ9EM381173',
  year: 2014,
  make: 'Volkswagen',
  model: 'Jetta',
  colour: 'Silver',
  stockNumber: 'C-18',
};

export const BOAT: VehiclePlan = {
  ...ACCORD,
  class: 'boat',
  idKind: 'hull',
  identifier: 'BWCE1234A121',
  make: 'Boston Whaler',
  model: '210 Montauk',
};

export const THREE_STOP_PLAN: Partial<MovePlan> = {
  customerPhone: '+12145550188',
  externalReference: 'PO-55120',
  notes: 'The F-150 has a tall antenna. Load it on the lower deck.',
  stops: [
    {
      ...DALLAS_PICKUP,
      contactName: 'Renee Alvarez',
      contactPhone: '+12145550171',
      instructions: 'Gate 4 · Release code 7731',
      windowStart: getHourFromNow(1),
      windowEnd: getHourFromNow(4),
    },
    JACKSON_DROPOFF,
    { ...ATLANTA_DROPOFF, seq: 3 },
  ],
  vehicles: [F150, CIVIC, JETTA],
};

const HOME_DEALER = { ...DALLAS_PICKUP, name: 'Lakeside Honda' };
const OTHER_DEALER = {
  ...DALLAS_PICKUP,
  name: 'Uptown Honda',
  address: '100 Lemmon Ave, Dallas, TX 75209',
  lat: 32.83,
};

export const DEALER_SWAP_PLAN: Partial<MovePlan> = {
  stops: [
    HOME_DEALER,
    { ...OTHER_DEALER, id: ACCORD.dropoffStopId, seq: 2, kind: 'dropoff' },
    { ...OTHER_DEALER, id: buildId(903), seq: 3 },
    { ...HOME_DEALER, id: buildId(904), seq: 4, kind: 'dropoff' },
  ],
  vehicles: [ACCORD, { ...ODYSSEY, pickupStopId: buildId(903), dropoffStopId: buildId(904) }],
};

export function getLongDropoffId(index: number): string {
  return buildId(2_000 + index);
}

const LONG_DROPOFFS = Array.from({ length: 49 }, (_, index) => ({
  ...ATLANTA_DROPOFF,
  id: getLongDropoffId(index),
  seq: index + 2,
  name: LONG_NAME,
  address: `${index + 1} Dealer Dr, Truth or Consequences, NM 87901`,
  lon: -96 + index / 5,
}));

export const LONG_PLAN: Partial<MovePlan> = {
  customerName: LONG_NAME,
  notes: LONG_TEXT,
  stops: [{ ...DALLAS_PICKUP, name: LONG_NAME }, ...LONG_DROPOFFS],
  vehicles: buildLoad(LONG_DROPOFFS.length).map((vehicle, index) => ({
    ...vehicle,
    make: 'Mercedes-Benz',
    model: 'Sprinter 3500XD High Roof',
    isInoperable: true,
    dropoffStopId: getLongDropoffId(index),
  })),
};
