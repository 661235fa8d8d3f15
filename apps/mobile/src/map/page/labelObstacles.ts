import type { Coordinates } from '@tiedown/domain';
import L from 'leaflet';
import memoize from 'lodash/memoize';
import type { Bbox } from 'protomaps-leaflet';

/** The space that a stop's marker and its title, below or above, take in pixels from its position. */
const MARKER_TOP_LEFT = L.point(-26, -30);
const MARKER_BOTTOM_RIGHT = L.point(26, 34);

const ROUTE_CLEARANCE_PX = 3;

export type ObstacleTest = (labelBox: Bbox, zoom: number) => boolean;

/** Returns a test of whether a stop or the route would hide part of a label. */
export function createObstacleTest(stops: Coordinates[], routePoints: Coordinates[]): ObstacleTest {
  const projectObstacles = memoize((zoom: number) => {
    const project = ({ lat, lon }: Coordinates) =>
      L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lon), zoom);

    return {
      markers: stops
        .map(project)
        .map((center) => L.bounds(center.add(MARKER_TOP_LEFT), center.add(MARKER_BOTTOM_RIGHT))),
      line: L.LineUtil.simplify(routePoints.map(project), ROUTE_CLEARANCE_PX),
    };
  });

  return ({ minX, minY, maxX, maxY }, zoom) => {
    const { markers, line } = projectObstacles(zoom);
    const bounds = L.bounds([minX, minY - ROUTE_CLEARANCE_PX], [maxX, maxY + ROUTE_CLEARANCE_PX]);

    return (
      markers.some((marker) => marker.intersects(bounds)) ||
      line.some((end, index) => L.LineUtil.clipSegment(line[index - 1] ?? end, end, bounds))
    );
  };
}
