import sumBy from 'lodash/sumBy.js';

import type { Coordinates } from '../model/fields';
import type { Move } from '../model/move';
import type { MoveRoute, RouteLeg } from '../model/route';
import { listActiveStops, listActiveVehicles } from '../moves/itinerary';
import { calculateDistanceM } from './distance';

/** The usual ratio of road distance to great-circle distance in North America. */
const ROAD_CIRCUITY_FACTOR = 1.2;
const AVERAGE_TRUCK_SPEED_M_PER_S = 24;

type Itinerary = Pick<Move, 'stops' | 'vehicles'>;

export function isRoadMove(move: Pick<Move, 'vehicles'>): boolean {
  return listActiveVehicles(move).every(
    (vehicle) => vehicle.class !== 'boat' && vehicle.class !== 'aircraft',
  );
}

export function estimateRoadLeg(from: Coordinates, to: Coordinates) {
  const distanceM = Math.round(calculateDistanceM(from, to) * ROAD_CIRCUITY_FACTOR);

  return { distanceM, durationS: Math.round(distanceM / AVERAGE_TRUCK_SPEED_M_PER_S) };
}

function measureGreatCircleLeg(from: Coordinates, to: Coordinates) {
  return { distanceM: Math.round(calculateDistanceM(from, to)), durationS: null };
}

/** Builds the route that needs no server: the great-circle line, or an estimate of the road route. */
export function buildStraightRoute(move: Itinerary): MoveRoute {
  const stops = listActiveStops(move);
  const isRoad = isRoadMove(move);
  const measureLeg = isRoad ? estimateRoadLeg : measureGreatCircleLeg;

  const routeLegs = stops.flatMap((stop, index): RouteLeg[] => {
    const previousStop = stops[index - 1];
    return previousStop ? [{ toStopId: stop.id, ...measureLeg(previousStop, stop) }] : [];
  });

  return {
    routeSource: isRoad ? 'estimated' : 'great_circle',
    routeDistanceM: sumBy(routeLegs, (leg) => leg.distanceM),
    routeDurationS: isRoad ? sumBy(routeLegs, (leg) => leg.durationS ?? 0) : null,
    routeGeometry: { type: 'LineString', coordinates: stops.map((stop) => [stop.lon, stop.lat]) },
    routeLegs,
  };
}

/** Returns a key of all that a route depends on. A route is valid while its key is unchanged. */
export function getRouteKey(move: Itinerary): string {
  const waypoints = listActiveStops(move).map((stop) => [stop.id, stop.lat, stop.lon]);

  return JSON.stringify([isRoadMove(move), waypoints]);
}
