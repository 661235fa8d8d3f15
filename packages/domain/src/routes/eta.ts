import sortBy from 'lodash/sortBy.js';

import type { LocationPing } from '../model/locationPing';
import type { Move } from '../model/move';
import type { Stop } from '../model/stop';
import { isMoveOpen, listActiveStops } from '../moves/itinerary';
import { addDrive, addWait, estimateLegEnd, type ScheduleTime, startShift } from './driverSchedule';
import { findLegProgress } from './routeProgress';
import { estimateRoadLeg } from './straightRoute';

/** The time allowed for loading, unloading and inspection at each stop. */
const STOP_DURATION_MS = 30 * 60_000;
const SOLAR_OFFSET_MS_PER_DEGREE = 4 * 60_000;

type DriverPosition = Pick<LocationPing, 'lat' | 'lon' | 'recordedAt'>;

interface EtaContext {
  now: string;
  /** The driver's latest position, if one is known. */
  position?: DriverPosition | null;
}

export interface StopEta {
  stopId: string;
  eta: string;
  isPastWindow: boolean;
}

/** The clock of the driver's phone may be ahead. */
function parsePhoneTimeMs(timestamp: string, nowMs: number): number {
  return Math.min(Date.parse(timestamp), nowMs);
}

/** Returns undefined unless the route leads directly from `fromStop` to `toStop`. */
function findLegDurationS(move: Move, fromStop: Stop, toStop: Stop): number | undefined {
  const stops = listActiveStops(move);
  if (stops[stops.indexOf(toStop) - 1] !== fromStop) return undefined;

  return move.routeLegs.find((leg) => leg.toStopId === toStop.id)?.durationS ?? undefined;
}

function estimateDriveMs(move: Move, fromStop: Stop, toStop: Stop): number {
  const durationS = findLegDurationS(move, fromStop, toStop);

  return (durationS ?? estimateRoadLeg(fromStop, toStop).durationS) * 1000;
}

function estimateRemainingDriveMs(move: Move, leg: [Stop, Stop], position: DriverPosition): number {
  const legDurationS = findLegDurationS(move, ...leg);
  const progress = legDurationS ? findLegProgress(move, leg, position) : undefined;
  if (!legDurationS || !progress) return estimateRoadLeg(position, leg[1]).durationS * 1000;

  const rejoinDurationS = estimateRoadLeg(position, progress.point).durationS;
  return Math.round(rejoinDurationS + legDurationS * progress.remainingFraction) * 1000;
}

/** A driver who arrives early waits for the stop's window to open. */
function estimateDeparture(stop: Stop, arrival: ScheduleTime): ScheduleTime {
  const windowStartMs = stop.windowStart ? Date.parse(stop.windowStart) : arrival.timeMs;

  return addWait(arrival, Math.max(arrival.timeMs, windowStartMs) + STOP_DURATION_MS);
}

/** A stop may have no time zone, and solar time is close enough to tell its date. */
function isPlannedForLaterDate({ plannedDate }: Move, stop: Stop, now: string): boolean {
  const solarTime = new Date(Date.parse(now) + stop.lon * SOLAR_OFFSET_MS_PER_DEGREE);

  return plannedDate !== null && plannedDate > solarTime.toISOString();
}

/** Returns undefined when nothing says when the driver will reach the first stop. */
function estimateStart(move: Move, stop: Stop, { now, position }: EtaContext) {
  const isOnTheWay = position && !isPlannedForLaterDate(move, stop, now);
  const isOverdue = stop.windowEnd !== null && stop.windowEnd < now;
  if (!isOnTheWay && !isOverdue && !stop.windowStart) return undefined;

  const driveMs = isOnTheWay ? estimateRoadLeg(position, stop).durationS * 1000 : 0;
  const arrival = addDrive(startShift(Date.parse(now)), driveMs);

  return addWait(arrival, Date.parse(stop.windowStart ?? now));
}

/** The driver's log is unknown, so a shift is taken to start at each departure. */
function estimateNextArrival(move: Move, nextStop: Stop, context: EtaContext) {
  const { position } = context;
  const nowMs = Date.parse(context.now);
  const stops = listActiveStops(move);

  const currentStop = stops.find((stop) => stop.status === 'arrived');
  if (currentStop?.arrivedAt) {
    const arrival = startShift(parsePhoneTimeMs(currentStop.arrivedAt, nowMs));
    const departure = addWait(estimateDeparture(currentStop, arrival), nowMs);
    return addDrive(departure, estimateDriveMs(move, currentStop, nextStop));
  }

  const lastStop = sortBy(stops, (stop) => stop.departedAt ?? '').at(-1);
  if (!lastStop?.departedAt) return estimateStart(move, nextStop, context);

  const departureMs = parsePhoneTimeMs(lastStop.departedAt, nowMs);
  const legDriveMs = estimateDriveMs(move, lastStop, nextStop);
  if (!position || position.recordedAt <= lastStop.departedAt) {
    return addDrive(startShift(departureMs), legDriveMs);
  }

  return estimateLegEnd({
    departureMs,
    observationMs: parsePhoneTimeMs(position.recordedAt, nowMs),
    legDriveMs,
    remainingDriveMs: estimateRemainingDriveMs(move, [lastStop, nextStop], position),
  });
}

/**
 * Lists the ETA of each pending stop, in order. None is before `now`. The list is empty for a
 * closed move, a great-circle move, and a move whose start time is unknown.
 */
export function listStopEtas(move: Move, context: EtaContext): StopEta[] {
  const pendingStops = listActiveStops(move).filter((stop) => stop.status === 'pending');
  const [nextStop] = pendingStops;
  if (!nextStop || !isMoveOpen(move) || move.routeSource === 'great_circle') return [];

  const nextArrival = estimateNextArrival(move, nextStop, context);
  if (!nextArrival) return [];

  let arrival = addWait(nextArrival, Date.parse(context.now));

  return pendingStops.map((stop, index) => {
    const previousStop = pendingStops[index - 1];
    if (previousStop) {
      const departure = estimateDeparture(previousStop, arrival);
      arrival = addDrive(departure, estimateDriveMs(move, previousStop, stop));
    }

    const eta = new Date(arrival.timeMs).toISOString();
    return { stopId: stop.id, eta, isPastWindow: stop.windowEnd !== null && eta > stop.windowEnd };
  });
}

/** Returns the ETA of the first pending stop. */
export function findNextStopEta(move: Move, context: EtaContext): StopEta | undefined {
  return listStopEtas(move, context)[0];
}
