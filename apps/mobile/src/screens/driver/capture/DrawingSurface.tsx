import type { Point } from '@tiedown/domain';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/useLayoutSize';

const FRACTION_PRECISION = 4;

interface DrawingSurfaceProps {
  label: string;
  /** Draws the stroke that is in progress. */
  renderStroke: (points: Point[]) => ReactNode;
  /** Receives the points as fractions of the surface's width and height. */
  onStrokeEnd: (points: Point[]) => void;
}

function toFraction(offset: number, length: number): number {
  return round(clamp(offset / length, 0, 1), FRACTION_PRECISION);
}

/** Covers its parent and follows one finger. While the finger moves, nothing else re-renders. */
export function DrawingSurface({ label, renderStroke, onStrokeEnd }: DrawingSurfaceProps) {
  const { width, height, onLayout } = useLayoutSize();
  // Several touch events can arrive between two renders, so the handlers read the ref.
  const pointsRef = useRef<Point[]>([]);
  const [renderedPoints, setRenderedPoints] = useState<Point[]>([]);

  function setPoints(points: Point[]) {
    pointsRef.current = points;
    setRenderedPoints(points);
  }

  function addPoint({ x, y }: { x: number; y: number }) {
    setPoints([...pointsRef.current, [toFraction(x, width), toFraction(y, height)]]);
  }

  function endStroke() {
    if (pointsRef.current.length > 0) onStrokeEnd(pointsRef.current);
    setPoints([]);
  }

  // With no minimum distance the pan claims the touch before a scroll view or the back swipe can.
  const pan = Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {renderStroke(renderedPoints)}
      </View>
    </GestureDetector>
  );
}
