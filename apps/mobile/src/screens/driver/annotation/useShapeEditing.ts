import {
  ANNOTATION_COLOURS,
  type AnnotationShape,
  buildDrawnShape,
  MAX_ANNOTATION_SHAPE_COUNT,
  type Point,
} from '@tiedown/domain';
import { useState } from 'react';

/** A text that is being typed. Each keystroke replaces it after `precedingShapes`. */
interface TypedText {
  start: Point;
  text: string;
  precedingShapes: AnnotationShape[];
}

/** Turns strokes and typing into shapes, according to the selected tool and colour. */
export function useShapeEditing(
  shapes: AnnotationShape[],
  setShapes: (shapes: AnnotationShape[]) => void,
) {
  const [tool, setTool] = useState<AnnotationShape['type']>('arrow');
  const [colour, setColour] = useState<string>(ANNOTATION_COLOURS[0].colour);
  const [typedText, setTypedText] = useState<TypedText>();
  const isFull = shapes.length >= MAX_ANNOTATION_SHAPE_COUNT;

  function buildShape(points: Point[]): AnnotationShape | undefined {
    return tool === 'text' || isFull ? undefined : buildDrawnShape(tool, colour, points);
  }

  function addStroke(points: Point[]) {
    const shape = buildShape(points);
    if (shape) setShapes([...shapes, shape]);

    const [start] = points;
    if (tool === 'text' && start && !isFull)
      setTypedText({ start, text: '', precedingShapes: shapes });
  }

  function changeText(text: string) {
    if (!typedText) return;

    const { start, precedingShapes } = typedText;
    setTypedText({ ...typedText, text });
    setShapes(
      text.trim() ? [...precedingShapes, { type: 'text', colour, start, text }] : precedingShapes,
    );
  }

  return {
    tool,
    setTool,
    colour,
    setColour,
    isFull,
    buildShape,
    addStroke,
    /** Undefined unless a text is being typed. */
    text: typedText?.text,
    changeText,
    finishText: () => setTypedText(undefined),
    canUndo: shapes.length > 0 && !typedText,
    undoShape: () => setShapes(shapes.slice(0, -1)),
  };
}

export type ShapeEditing = ReturnType<typeof useShapeEditing>;
