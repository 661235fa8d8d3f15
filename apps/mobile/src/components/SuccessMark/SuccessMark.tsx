import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { type Palette, RADIUS, useStyles } from '@/constants/theme';

const DISC_RATIO = 0.7;

interface SuccessMarkProps {
  /** The outer diameter. The default is 112. */
  size?: number;
}

/** A check mark that springs in with a haptic tap. Under reduced motion it appears at once. */
export function SuccessMark({ size = 112 }: SuccessMarkProps) {
  const styles = useStyles(createStyles);
  const scale = useSharedValue(0.3);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const discSize = size * DISC_RATIO;

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    scale.value = withSpring(1, { duration: 500, dampingRatio: 0.5 });
  }, [scale]);

  return (
    <View aria-hidden style={[styles.centred, styles.halo, { width: size, height: size }]}>
      <Animated.View style={[styles.centred, { width: discSize, height: discSize }, springStyle]}>
        <Gradient radius={discSize / 2} />
        <Icon name="check-bold" size={discSize / 2} color="onGradient" />
      </Animated.View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    centred: { alignItems: 'center', justifyContent: 'center' },
    halo: {
      alignSelf: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primaryContainer,
    },
  });
