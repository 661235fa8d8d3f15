import type { GeoRoute } from '../geo/routing';
import type { MoveRoute } from '../model/route';
import type { Stop } from '../model/stop';

/** Converts the road route through `stops` to the route fields of a move. */
export function toMoveRoute(route: GeoRoute, stops: Pick<Stop, 'id'>[]): MoveRoute {
  return {
    routeSource: route.routeSource,
    routeDistanceM: route.distanceM,
    routeDurationS: route.durationS,
    routeGeometry: route.geometry,
    routeLegs: route.legs.flatMap(({ distanceM, durationS }, index) => {
      const toStop = stops[index + 1];
      return toStop ? [{ toStopId: toStop.id, distanceM, durationS }] : [];
    }),
  };
}
