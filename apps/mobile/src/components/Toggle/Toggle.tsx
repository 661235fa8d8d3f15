import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useHasLargeText, useStyles } from '@/constants/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export interface ToggleProps {
  label: string;
  /** A second line under the label. In large text it runs under the switch too. */
  description?: string;
  /** A leading icon, omitted in large text. */
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** A labelled switch. The whole row is its touch target. */
export function Toggle({ label, description, icon, value, onChange, isDisabled }: ToggleProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    void selectionAsync();
    onChange(!value);
  }

  const descriptionText = description ? (
    <Text variant="detail" color="textSecondary">
      {description}
    </Text>
  ) : null;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={toggleValue}
      style={styles.toggle}
    >
      <View style={styles.row}>
        {icon && !hasLargeText && <Icon name={icon} color="textSecondary" />}
        <View style={styles.texts}>
          <Text weight="medium">{label}</Text>
          {!hasLargeText && descriptionText}
        </View>
        <View
          style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
      {hasLargeText && descriptionText}
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    toggle: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1 },
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.borderStrong,
    },
    checkedTrack: { backgroundColor: palette.gradientStart },
    disabledTrack: { opacity: 0.4 },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onGradient,
    },
  });
