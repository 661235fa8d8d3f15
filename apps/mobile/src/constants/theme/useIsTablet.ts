import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 720;

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
