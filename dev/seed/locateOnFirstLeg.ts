import { calculateDistanceM, type Coordinates, type Move } from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';

/** Returns the position at `legFraction` of the way to the second stop. */
export function locateOnFirstLeg(
  { routeGeometry, routeLegs, routeDistanceM }: Move,
  legFraction: number,
) {
  const points = routeGeometry.coordinates.map(([lon, lat]): Coordinates => ({ lat, lon }));
  const segments = points.map((end, index) => {
    const start = points[index - 1] ?? end;
    return { start, end, lengthM: calculateDistanceM(start, end) };
  });

  const routeFraction =
    (Math.min(legFraction, 1) * (routeLegs[0]?.distanceM ?? 0)) / routeDistanceM;
  let remainingM = routeFraction * sumBy(segments, 'lengthM');

  for (const { start, end, lengthM } of segments) {
    if (remainingM < lengthM) {
      const fraction = remainingM / lengthM;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lon: start.lon + (end.lon - start.lon) * fraction,
      };
    }
    remainingM -= lengthM;
  }

  return points.at(-1);
}
