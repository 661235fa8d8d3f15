import { StyleSheet, View } from 'react-native';

import { type Palette, RADIUS, useStyles } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader announces. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.neutralContainer,
    },
    fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.accent },
  });
