import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the system's text scale, limited as `Text` limits it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
