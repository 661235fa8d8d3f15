import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, usePalette } from '@/constants/theme';

interface SkeletonProps {
  /** The default is the parent's width. */
  width?: DimensionValue;
  /** The default suits one line of text. */
  height?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = RADIUS.input }: SkeletonProps) {
  const backgroundColor = usePalette().neutralContainer;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}
