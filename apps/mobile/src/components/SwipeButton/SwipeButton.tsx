import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type TouchableOpacityProps, View } from 'react-native';
import SwipeRail from 'rn-swipe-button';
import useLatestCallback from 'use-latest-callback';

import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE, SIZE, SPACING, usePalette } from '@/constants/theme';

import { LockedRail } from './LockedRail';

interface SwipeButtonProps {
  /** The action's name, such as "Depart". */
  label: string;
  /** The text on the unlocked rail, such as "Swipe to depart". */
  instruction: string;
  /** The thumb shows a spinner until this settles, and then returns to the start. */
  onConfirm: PressHandler;
  /** Locks the control, and says what is missing. */
  lockedReason?: string | null;
}

function ThumbIcon() {
  return <Icon name="chevron-double-right" size={28} color="gradientEnd" />;
}

function ThumbSpinner() {
  return <ActivityIndicator color={usePalette().gradientEnd} />;
}

/** Confirms an action that cannot be undone. A screen reader activates it like a button. */
export function SwipeButton({ label, instruction, onConfirm, lockedReason }: SwipeButtonProps) {
  const palette = usePalette();
  const [confirmationCount, setConfirmationCount] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmingRef = useRef(false);

  async function confirmAction() {
    if (isConfirmingRef.current) return;

    isConfirmingRef.current = true;
    setIsConfirming(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
    await onConfirm();

    isConfirmingRef.current = false;
    setIsConfirming(false);
    setConfirmationCount((count) => count + 1);
  }

  // A changed prop makes the library forget how far the thumb has been dragged.
  const handleConfirm = useLatestCallback(() => void confirmAction());

  if (lockedReason) return <LockedRail label={label} reason={lockedReason} />;

  // The library passes these on to its touchable, although its types omit them.
  const touchableProps: TouchableOpacityProps = {
    'aria-busy': isConfirming,
    accessibilityHint: undefined,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: handleConfirm,
  };

  return (
    <View>
      <Gradient radius={SIZE.field / 2} />
      <SwipeRail
        key={confirmationCount}
        {...touchableProps}
        title={label}
        disableResetOnTap
        height={SIZE.touchTarget}
        containerStyles={styles.rail}
        railStyles={styles.fill}
        railBackgroundColor="transparent"
        railBorderColor="transparent"
        railFillBackgroundColor={palette.accent}
        railFillBorderColor={palette.accent}
        thumbIconBackgroundColor={palette.onGradient}
        thumbIconBorderColor={palette.onGradient}
        thumbIconStyles={styles.thumb}
        thumbIconComponent={isConfirming ? ThumbSpinner : ThumbIcon}
        titleComponent={() => (
          <Text
            variant="bodyStrong"
            color="onGradient"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {instruction}
          </Text>
        )}
        onSwipeSuccess={handleConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { height: SIZE.field, margin: 0, marginLeft: SPACING.xs, borderWidth: 0 },
  fill: { margin: 0, borderWidth: 0 },
  thumb: { marginVertical: 0 },
});
