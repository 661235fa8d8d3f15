import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, SPACING, useStyles } from '@/constants/theme';

interface StatRowProps {
  /** Two to four figures, such as `{ value: '782 mi', label: 'Distance' }`. */
  stats: { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <Text
            variant="heading"
            weight="bold"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="detail"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingVertical: SPACING.md },
    stat: { flex: 1, paddingHorizontal: SPACING.xs },
    divided: { borderLeftWidth: 1, borderLeftColor: palette.border },
  });
