import clamp from 'lodash/clamp.js';

import {
  buildEllipsePath,
  buildPolylinePath,
  buildStrokePath,
  getMidpoint,
  offsetPoint,
  type Point,
} from '../geometry/paths';
import type { AnnotationShape } from '../model/photo';

// Sizes are fractions of the image's longer edge, so that a drawing looks the same at any scale.
const STROKE_WIDTH = 0.011;
const ARROW_HEAD_LENGTH = 0.055;
const FONT_SIZE = 0.05;

const ARROW_HEAD_ANGLE = Math.PI / 6;
/** A generous estimate of a bold character's width, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.65;

interface ImageSize {
  width: number;
  height: number;
}

/** A path is stroked with round caps and joins, and not filled. A text starts at `x` on baseline `y`. */
type AnnotationGeometry =
  | { type: 'path'; colour: string; data: string; strokeWidth: number }
  | { type: 'text'; colour: string; text: string; x: number; y: number; fontSize: number };

function buildArrowPath(start: Point, end: Point, headLength: number): string {
  const tailAngle = Math.atan2(start[1] - end[1], start[0] - end[0]);
  const head = [
    offsetPoint(end, tailAngle - ARROW_HEAD_ANGLE, headLength),
    end,
    offsetPoint(end, tailAngle + ARROW_HEAD_ANGLE, headLength),
  ];

  return `${buildPolylinePath([start, end])} ${buildPolylinePath(head)}`;
}

/** `start` and `end` are opposite corners of the ellipse's bounding box. */
function buildCirclePath(start: Point, end: Point): string {
  const radiusX = Math.abs(end[0] - start[0]) / 2;
  const radiusY = Math.abs(end[1] - start[1]) / 2;

  return buildEllipsePath(getMidpoint(start, end), radiusX, radiusY);
}

/** Shrinks and moves a text as far as needed to keep all of it on the image. */
function fitText(text: string, [x, y]: Point, { width, height }: ImageSize) {
  const widthPerFontSize = text.length * CHARACTER_WIDTH;
  const fontSize = Math.min(FONT_SIZE * Math.max(width, height), width / widthPerFontSize);

  return {
    text,
    fontSize,
    x: clamp(x, 0, width - fontSize * widthPerFontSize),
    y: clamp(y, fontSize, height - fontSize / 3),
  };
}

/** Converts a stored shape to what SVG or a PDF draws over an image of `size`. */
export function getAnnotationGeometry(shape: AnnotationShape, size: ImageSize): AnnotationGeometry {
  const { colour } = shape;
  const longerEdge = Math.max(size.width, size.height);
  const scalePoint = ([x, y]: Point): Point => [x * size.width, y * size.height];
  const stroke = { type: 'path', colour, strokeWidth: STROKE_WIDTH * longerEdge } as const;

  switch (shape.type) {
    case 'arrow': {
      const headLength = ARROW_HEAD_LENGTH * longerEdge;
      return {
        ...stroke,
        data: buildArrowPath(scalePoint(shape.start), scalePoint(shape.end), headLength),
      };
    }
    case 'circle':
      return { ...stroke, data: buildCirclePath(scalePoint(shape.start), scalePoint(shape.end)) };
    case 'freehand':
      return { ...stroke, data: buildStrokePath(shape.points.map(scalePoint)) };
    case 'text':
      return { type: 'text', colour, ...fitText(shape.text, scalePoint(shape.start), size) };
  }
}
