import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import type { Coordinates } from '../model/fields';
import type { MoveRoute } from '../model/route';
import type { Stop } from '../model/stop';
import { calculateDistanceM } from './distance';

/** The default network is straight between towns, so a truck on the real road is some way off it. */
const MAX_ROUTE_DEVIATION_M = 15_000;

/** Small, so that it only decides between the passes of a route that returns to the same position. */
const OFFSET_ERROR_WEIGHT = 0.02;

type RouteStop = Pick<Stop, 'id' | 'lat' | 'lon'>;

interface RoutePoint extends Coordinates {
  /** The distance along the geometry from its start. */
  offsetM: number;
}

interface Leg {
  fromStop: RouteStop;
  toStop: RouteStop;
  startM: number;
  endM: number;
  points: RoutePoint[];
}

interface LegProgress {
  /** The point of the leg that is nearest to the position. */
  point: RoutePoint;
  remainingFraction: number;
}

function listRoutePoints({ routeGeometry }: MoveRoute): RoutePoint[] {
  let previous: RoutePoint | undefined;

  return routeGeometry.coordinates.map(([lon, lat]) => {
    const offsetM = previous ? previous.offsetM + calculateDistanceM(previous, { lat, lon }) : 0;
    previous = { lat, lon, offsetM };
    return previous;
  });
}

/** The geometry does not mark where its legs end, so this finds the vertex that serves the stop. */
function findStopOffsetM(route: MoveRoute, points: RoutePoint[], stop: RouteStop): number {
  const legCount = route.routeLegs.findIndex((leg) => leg.toStopId === stop.id) + 1;
  const distanceM = sumBy(route.routeLegs.slice(0, legCount), (leg) => leg.distanceM);
  const expectedOffsetM = (distanceM / (route.routeDistanceM || 1)) * (points.at(-1)?.offsetM ?? 0);

  const nearestPoint = minBy(
    points,
    (point) =>
      calculateDistanceM(point, stop) +
      Math.abs(point.offsetM - expectedOffsetM) * OFFSET_ERROR_WEIGHT,
  );

  return nearestPoint?.offsetM ?? 0;
}

/** A dispatcher's phone locates every driver twice a minute, and a leg changes only at a stop. */
const latestLegsByRoute = new WeakMap<MoveRoute, Leg>();

function getLeg(route: MoveRoute, fromStop: RouteStop, toStop: RouteStop): Leg {
  const latestLeg = latestLegsByRoute.get(route);
  if (latestLeg?.fromStop === fromStop && latestLeg.toStop === toStop) return latestLeg;

  const routePoints = listRoutePoints(route);
  const startM = findStopOffsetM(route, routePoints, fromStop);
  const endM = findStopOffsetM(route, routePoints, toStop);
  const points = routePoints.filter(({ offsetM }) => offsetM >= startM && offsetM <= endM);

  const leg = { fromStop, toStop, startM, endM, points };
  latestLegsByRoute.set(route, leg);

  return leg;
}

function projectOntoSegment(
  position: Coordinates,
  lonWeight: number,
  start: RoutePoint,
  end: RoutePoint,
): RoutePoint {
  const latSpan = end.lat - start.lat;
  const lonSpan = end.lon - start.lon;

  const dotProduct =
    (position.lat - start.lat) * latSpan + (position.lon - start.lon) * lonSpan * lonWeight;
  const squaredLength = latSpan ** 2 + lonSpan ** 2 * lonWeight;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);

  return {
    lat: start.lat + latSpan * fraction,
    lon: start.lon + lonSpan * fraction,
    offsetM: start.offsetM + (end.offsetM - start.offsetM) * fraction,
  };
}

/** Treats the earth as flat around `position`, which is exact enough within a route's deviation. */
function findNearestPoint(points: RoutePoint[], position: Coordinates): RoutePoint | undefined {
  const lonWeight = Math.cos((position.lat * Math.PI) / 180) ** 2;
  const projections = points.map((end, index) =>
    projectOntoSegment(position, lonWeight, points[index - 1] ?? end, end),
  );

  return minBy(
    projections,
    ({ lat, lon }) => (lat - position.lat) ** 2 + (lon - position.lon) ** 2 * lonWeight,
  );
}

/** Locates `position` on the leg between two consecutive stops. Returns undefined off the route. */
export function findLegProgress(
  route: MoveRoute,
  [fromStop, toStop]: [RouteStop, RouteStop],
  position: Coordinates,
): LegProgress | undefined {
  const { startM, endM, points } = getLeg(route, fromStop, toStop);
  if (endM <= startM) return undefined;

  const point = findNearestPoint(points, position);
  if (!point || calculateDistanceM(point, position) > MAX_ROUTE_DEVIATION_M) return undefined;

  return { point, remainingFraction: (endM - point.offsetM) / (endM - startM) };
}

/** Lists the start of the route, up to the last stop visited in order and on to `position`. */
export function listTravelledPoints(
  route: MoveRoute,
  stops: (RouteStop & Pick<Stop, 'status'>)[],
  position?: Coordinates | null,
): Coordinates[] {
  const points = listRoutePoints(route);
  const nextIndex = stops.findIndex((stop) => stop.status === 'pending');
  const [lastStop, nextStop] = [stops[nextIndex - 1], stops[nextIndex]];
  if (!nextStop) return points;
  if (!lastStop) return [];

  const isOnRoad = position && lastStop.status === 'departed' && route.routeDurationS !== null;
  const progress = isOnRoad ? findLegProgress(route, [lastStop, nextStop], position) : undefined;
  const endM = progress?.point.offsetM ?? findStopOffsetM(route, points, lastStop);
  const passedPoints = points.filter(({ offsetM }) => offsetM <= endM);

  return progress ? [...passedPoints, progress.point] : passedPoints;
}
