import {
  type Coordinates,
  findNextStop,
  listActiveStops,
  listTravelledPoints,
  type Move,
  type MoveRoute,
  type Stop,
} from '@tiedown/domain';
import countBy from 'lodash/countBy';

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

/** A town does not tell apart two stops that are both in it. */
function getStopTitle(stop: Stop, stopCountsByTown: Record<string, number>): string {
  const town = formatTown(stop.address);

  return stopCountsByTown[town] === 1 ? town : (stop.name ?? stop.address);
}

/** Builds what `MapView` draws for a move. `position` extends the travelled part of the route. */
export function buildRouteOverlay(move: RoutedStops, position?: Coordinates | null): RouteOverlay {
  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  const stopCountsByTown = countBy(stops, (stop) => formatTown(stop.address));
  const toLine = (points: Coordinates[]) =>
    move.routeSource === 'great_circle' ? interpolateGreatCircles(points) : points;

  return {
    stops: stops.map((stop, index) => ({
      lat: stop.lat,
      lon: stop.lon,
      number: index + 1,
      title: getStopTitle(stop, stopCountsByTown),
      state: getStopState(stop, nextStop),
    })),
    route: {
      points: toLine(move.routeGeometry.coordinates.map(([lon, lat]) => ({ lat, lon }))),
      travelledPoints: toLine(listTravelledPoints(move, stops, position)),
      isDashed: move.routeSource === 'estimated',
    },
  };
}
