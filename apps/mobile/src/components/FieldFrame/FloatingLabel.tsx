import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { SPACING, TEXT_VARIANTS, useFontScale } from '@/constants/theme';

const TIMING = { duration: 120 };
const FLOATING_SCALE = TEXT_VARIANTS.caption.fontSize / TEXT_VARIANTS.body.fontSize;
const RESTING_OFFSET = 9;

/** Rests in the middle of an empty field, and shrinks to its top edge while `isFloating`. */
export function FloatingLabel({ label, isFloating }: { label: string; isFloating: boolean }) {
  const restingOffset = RESTING_OFFSET * useFontScale();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isFloating ? 0 : restingOffset, TIMING) },
      { scale: withTiming(isFloating ? FLOATING_SCALE : 1, TIMING) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.label, isFloating && styles.floating, animatedStyle]}>
      <Text color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 7,
    left: SPACING.md,
    right: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  // The label is laid out before it is scaled down, so it needs more than the field's width.
  floating: { right: '-25%' },
});
