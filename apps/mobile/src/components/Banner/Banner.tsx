import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import {
  RADIUS,
  SIZE,
  SPACING,
  type Tone,
  TONES,
  useHasLargeText,
  usePalette,
} from '@/constants/theme';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  /** The default is `info`. */
  tone?: Tone;
  /** The default follows `tone`. */
  icon?: IconName;
  /** Makes the banner a button with a chevron. */
  onPress?: PressHandler;
  /** Rounds the corners, for a banner within the content. */
  isInline?: boolean;
}

export function Banner({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  onPress,
  isInline,
}: BannerProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = usePalette()[background];
  const hasLargeText = useHasLargeText();
  const bannerStyle = [styles.banner, isInline && styles.inline, { backgroundColor }];

  const content = (
    <>
      {!hasLargeText && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="label"
        weight={isInline ? 'medium' : 'semibold'}
        color={tone === 'neutral' ? 'textPrimary' : foreground}
        style={styles.message}
      >
        {message}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={message} aria-live="polite" onPress={onPress} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" size={20} color={foreground} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  inline: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
  message: { flex: 1 },
});
