import { calculatePathLength, type Point } from '../geometry/paths';
import { MAX_ANNOTATION_POINT_COUNT } from '../model/limits';
import type { AnnotationShape } from '../model/photo';

/** Stored with each shape, so they do not follow the theme. One of them stands out on any paint. */
export const ANNOTATION_COLOURS = [
  { name: 'red', colour: '#FF2D20' },
  { name: 'yellow', colour: '#FFD60A' },
  { name: 'teal', colour: '#26DDCE' },
  { name: 'white', colour: '#FFFFFF' },
  { name: 'black', colour: '#000000' },
] as const;

/** A shorter drag, as a fraction of the image, is an accidental touch. */
const MIN_DRAG_LENGTH = 0.02;

type DrawnShapeType = Exclude<AnnotationShape['type'], 'text'>;

/** Builds the shape that a finger draws along `points`, or none if it has barely moved. */
export function buildDrawnShape(
  type: DrawnShapeType,
  colour: string,
  points: Point[],
): AnnotationShape | undefined {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return undefined;

  const drawnPoints = type === 'freehand' ? points : [start, end];
  if (calculatePathLength(drawnPoints) < MIN_DRAG_LENGTH) return undefined;
  if (type !== 'freehand') return { type, colour, start, end };

  const stride = Math.ceil(points.length / MAX_ANNOTATION_POINT_COUNT);

  return { type, colour, points: points.filter((_, index) => index % stride === 0) };
}
