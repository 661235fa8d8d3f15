import round from 'lodash/round.js';
import sum from 'lodash/sum.js';

export type Point = [x: number, y: number];

function formatPoint([x, y]: Point): string {
  return `${round(x, 2)},${round(y, 2)}`;
}

/** Returns the point at `distance` from `origin`, in the direction `angle` (radians). */
export function offsetPoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

export function calculatePathLength(points: Point[]): number {
  return sum(
    points.map(([x, y], index) => {
      const [nextX, nextY] = points[index + 1] ?? [x, y];

      return Math.hypot(nextX - x, nextY - y);
    }),
  );
}

/** Builds the SVG path data of straight lines through `points`. */
export function buildPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

export function buildEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const left = formatPoint([x - radiusX, y]);
  const right = formatPoint([x + radiusX, y]);
  const arc = `A${round(radiusX, 2)} ${round(radiusY, 2)} 0 1 0`;

  return `M${left} ${arc} ${right} ${arc} ${left} Z`;
}

/** Builds a smooth curve along a finger's `points`. With round caps, a single point is a dot. */
export function buildStrokePath(points: Point[]): string {
  return points
    .map((point, index) => {
      const midpoint = getMidpoint(point, points[index + 1] ?? point);
      const curve = `Q${formatPoint(point)} ${formatPoint(midpoint)}`;

      return index === 0 ? `M${formatPoint(point)} ${curve}` : curve;
    })
    .join(' ');
}
