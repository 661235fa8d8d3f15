import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING, type Tone, TONES, useHasLargeText, usePalette } from '@/constants/theme';

interface ChipProps {
  label: string;
  /** The default is `neutral`. */
  tone?: Tone;
  icon?: IconName;
}

/** A state as a word and a colour. It is not a control. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = usePalette()[background];
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.anchor}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && !hasLargeText && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its own size in a row and in a column alike.
  anchor: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
