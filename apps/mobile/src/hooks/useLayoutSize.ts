import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the size of the view that receives `onLayout`. Both sides are 0 until its first layout. */
export function useLayoutSize() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return {
    width,
    height,
    onLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout),
  };
}
