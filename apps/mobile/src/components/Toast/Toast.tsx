import { useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  useIsNarrow,
  useStyles,
} from '@/constants/theme';

import { Toast, ToastManager } from './toastify';

const TOAST_TYPES = {
  success: { icon: 'check-circle', color: 'success', durationMs: 2_500 },
  info: { icon: 'information', color: 'info', durationMs: 4_000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6_000 },
} as const;

type ToastType = keyof typeof TOAST_TYPES;

/** Shows a brief message over the current screen, and announces it to screen readers. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastContentProps {
  type: ToastType;
  /** The library's name for the message. */
  text1: string;
}

function ToastContent({ type, text1 }: ToastContentProps) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.toast, isNarrow && styles.narrowToast]}>
      <Icon name={TOAST_TYPES[type].icon} color={TOAST_TYPES[type].color} />
      <Text variant="label" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const renderToast = ({ type, text1 }: ToastContentProps) => (
  <ToastContent type={type} text1={text1} />
);
const TOAST_RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

/** Renders the toasts over the header's title, where they hide no field and take no touch. Mount it once. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  // The library does not clear its timer on unmount.
  useLayoutEffect(() => () => Toast.hide(), []);

  return (
    <View style={styles.host}>
      <ToastManager
        config={TOAST_RENDERERS}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + SPACING.xs}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    toast: {
      marginHorizontal: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.card,
      boxShadow: `0 6px 20px ${palette.shadow}`,
    },
    narrowToast: { marginHorizontal: SPACING.sm },
    message: { flexShrink: 1 },
  });
