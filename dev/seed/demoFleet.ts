import type { TrackingMode } from '@tiedown/domain';
import type { AppDependencies } from '@tiedown/server/src/dependencies';
import { loadMoves } from '@tiedown/server/src/moves/loadMoves';
import { createReportWriter } from '@tiedown/server/src/tracking/reportWriter';
import { differenceInMinutes } from 'date-fns';
import range from 'lodash/range.js';

import { buildPing } from '../builders';
import { locateOnFirstLeg } from './locateOnFirstLeg';
import { DEMO_LOGINS } from './logins';

interface DemoTruck {
  email: string;
  trackingMode: TrackingMode;
  /** The fraction of the move's first leg that the seeded trail covers. */
  legFraction: number;
  lastSeenMinutes: number;
}

const DEMO_TRUCKS: DemoTruck[] = [
  {
    email: DEMO_LOGINS.driver.email,
    trackingMode: 'background',
    legFraction: 0.55,
    lastSeenMinutes: 0,
  },
  { email: 'tanya@tiedown.test', trackingMode: 'foreground', legFraction: 0.4, lastSeenMinutes: 4 },
  {
    email: 'marek@tiedown.test',
    trackingMode: 'background',
    legFraction: 0.6,
    lastSeenMinutes: 26,
  },
];

const TRAIL_PING_COUNT = 60;
const TRAIL_INTERVAL_MINUTES = 2;
const TICK_INTERVAL_MS = 5_000;

/** Several times a truck's speed, so that the movement shows. A truck then parks at its next stop. */
const LEG_FRACTION_PER_TICK = 0.001;

/** A driver whose own phone synced this recently reports for themselves. */
const ACTIVE_PHONE_MINUTES = 2;

/** Lists the demo trucks whose driver still has a move in progress. */
async function listActiveTrucks({ database }: AppDependencies) {
  const drivers = await database
    .selectFrom('users')
    .innerJoin('moves', 'moves.driverId', 'users.id')
    .select(['users.id', 'users.orgId', 'email', 'lastSyncAt', 'moves.id as moveId'])
    .where(
      'email',
      'in',
      DEMO_TRUCKS.map((truck) => truck.email),
    )
    .where('status', '=', 'in_progress')
    .execute();
  const moves = await loadMoves(
    database,
    drivers.map((driver) => driver.moveId),
  );

  return DEMO_TRUCKS.flatMap((truck) => {
    const driver = drivers.find(({ email }) => email === truck.email);
    const move = moves.find(({ id }) => id === driver?.moveId);

    return driver && move ? { ...truck, driver, move } : [];
  });
}

/** Gives each demo driver on the road a new trail, so that they are mid-route on every start. */
export async function seedTrails(dependencies: AppDependencies): Promise<void> {
  const { database } = dependencies;
  const { writeReport, flushPositions } = createReportWriter(dependencies);

  for (const { driver, move, trackingMode, ...truck } of await listActiveTrucks(dependencies)) {
    const pings = range(TRAIL_PING_COUNT).map((index) =>
      buildPing({
        ...locateOnFirstLeg(move, truck.legFraction * (1 - index / TRAIL_PING_COUNT)),
        moveId: move.id,
        ageMinutes: truck.lastSeenMinutes + index * TRAIL_INTERVAL_MINUTES,
      }),
    );

    await database.deleteFrom('locationPings').where('moveId', '=', move.id).execute();
    await database.deleteFrom('driverPositions').where('driverId', '=', driver.id).execute();
    await writeReport({ driver, trackingMode, pings });
  }

  await flushPositions();
}

/** Moves the demo drivers along their routes. Returns a function that stops them. */
export function startDemoFleet(dependencies: AppDependencies): () => void {
  const { writeReport, flushPositions } = createReportWriter(dependencies);
  let tickCount = 0;

  async function advanceTrucks(): Promise<void> {
    const trucks = await listActiveTrucks(dependencies);

    for (const { driver, move, trackingMode, legFraction } of trucks) {
      if (differenceInMinutes(new Date(), driver.lastSyncAt ?? 0) < ACTIVE_PHONE_MINUTES) continue;

      const position = locateOnFirstLeg(move, legFraction + tickCount * LEG_FRACTION_PER_TICK);
      await writeReport({
        driver,
        trackingMode,
        pings: [buildPing({ ...position, moveId: move.id })],
      });
    }

    await flushPositions();
  }

  const timer = setInterval(() => {
    tickCount += 1;
    advanceTrucks().catch((error: unknown) => dependencies.logger.warn(error, 'Demo ping failed'));
  }, TICK_INTERVAL_MS);

  return () => clearInterval(timer);
}
