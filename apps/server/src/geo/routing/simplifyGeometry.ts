import type { Coordinates, LineString } from '@tiedown/domain';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import simplify from 'simplify-js';

/** Beside the stops. With about 21 bytes per point, this keeps a move's geometry near 2 kB. */
const MAX_SHAPE_POINT_COUNT = 100;
const INITIAL_TOLERANCE_DEGREES = 0.00002;
const TOLERANCE_GROWTH_FACTOR = 1.5;
const COORDINATE_DECIMAL_COUNT = 5;

/** Joins the legs' shapes, each of which starts where the previous one ends. Keeps every stop. */
export function simplifyGeometry(legShapes: Coordinates[][]): LineString {
  let lines = legShapes.map((shape) => shape.map(({ lat, lon }) => ({ x: lon, y: lat })));
  let tolerance = INITIAL_TOLERANCE_DEGREES;

  do {
    lines = lines.map((line) => simplify(line, tolerance, true));
    tolerance *= TOLERANCE_GROWTH_FACTOR;
  } while (sumBy(lines, (line) => line.length - 2) > MAX_SHAPE_POINT_COUNT);

  const points = lines.flatMap((line, index) => (index === 0 ? line : line.slice(1)));
  return {
    type: 'LineString',
    coordinates: points.map(({ x, y }) => [
      round(x, COORDINATE_DECIMAL_COUNT),
      round(y, COORDINATE_DECIMAL_COUNT),
    ]),
  };
}
