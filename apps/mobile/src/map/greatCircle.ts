import { calculateDistanceM, type Coordinates } from '@tiedown/domain';

const MAX_SEGMENT_M = 100_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function toUnitVector({ lat, lon }: Coordinates) {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);

  return {
    x: parallelRadius * Math.cos(lon * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function findMidpoint(from: Coordinates, to: Coordinates): Coordinates {
  const [start, end] = [toUnitVector(from), toUnitVector(to)];
  const [x, y, z] = [start.x + end.x, start.y + end.y, start.z + end.z];

  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** Lists the points of the arc after `from`. */
function listArcPoints(from: Coordinates, to: Coordinates): Coordinates[] {
  if (calculateDistanceM(from, to) <= MAX_SEGMENT_M) return [to];

  const midpoint = findMidpoint(from, to);
  return [...listArcPoints(from, midpoint), ...listArcPoints(midpoint, to)];
}

/** Adds points along the great circles between `points`, which are curves on a Mercator map. */
export function interpolateGreatCircles(points: Coordinates[]): Coordinates[] {
  return points.flatMap((point, index) => listArcPoints(points[index - 1] ?? point, point));
}
