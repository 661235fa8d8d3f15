import { Dimensions } from 'react-native';

export function setWindowWidth(width: number): void {
  const metrics = { width, height: 844, scale: 3, fontScale: 1 };

  Dimensions.set({ window: metrics, screen: metrics });
}
