import range from 'lodash/range.js';

import { buildEllipsePath, buildPolylinePath, offsetPoint, type Point } from '../geometry/paths';
import type { OutlinePath } from './outline';

const SPOKE_COUNT = 5;

/** Builds a tyre on an alloy rim, as a side view shows it. */
export function buildWheelPaths(centre: Point, radius: number): OutlinePath[] {
  const openings = range(SPOKE_COUNT).map((index) => {
    const angle = Math.PI / 2 + (index * 2 * Math.PI) / SPOKE_COUNT;

    return `${buildPolylinePath([
      offsetPoint(centre, angle, radius * 0.22),
      offsetPoint(centre, angle - 0.36, radius * 0.56),
      offsetPoint(centre, angle, radius * 0.58),
      offsetPoint(centre, angle + 0.36, radius * 0.56),
    ])} Z`;
  });

  return [
    { role: 'tyre', data: buildEllipsePath(centre, radius) },
    { role: 'body', data: buildEllipsePath(centre, radius * 0.72) },
    { role: 'tyre', data: openings.join(' ') },
  ];
}
