import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or where large text leaves as little room. Decoration then gives way. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
