import {
  type Coordinates,
  findNextStop,
  listActiveStops,
  listTravelledPoints,
  type Move,
  type MoveRoute,
  type Stop,
} from '@tiedown/domain';

import { formatTown } from '@/formatting';

import { interpolateGreatCircles } from './greatCircle';
import type { MapRoute, MapStop } from './protocol';

/** A saved move, or the preview of an unsaved plan. */
export type RoutedStops = MoveRoute & Pick<Move, 'stops'>;

export interface RouteOverlay {
  stops: MapStop[];
  route: MapRoute;
}

function getStopState(stop: Stop, nextStop: Stop | undefined): MapStop['state'] {
  if (stop === nextStop) return 'next';

  return stop.status === 'pending' ? 'later' : 'visited';
}

/** Builds what `MapView` draws for a move. `position` extends the travelled part of the route. */
export function buildRouteOverlay(move: RoutedStops, position?: Coordinates | null): RouteOverlay {
  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  const toLine = (points: Coordinates[]) =>
    move.routeSource === 'great_circle' ? interpolateGreatCircles(points) : points;

  return {
    stops: stops.map((stop, index) => ({
      lat: stop.lat,
      lon: stop.lon,
      number: index + 1,
      title: formatTown(stop.address),
      state: getStopState(stop, nextStop),
    })),
    route: {
      points: toLine(move.routeGeometry.coordinates.map(([lon, lat]) => ({ lat, lon }))),
      travelledPoints: toLine(listTravelledPoints(move, stops, position)),
      isDashed: move.routeSource === 'estimated',
    },
  };
}
