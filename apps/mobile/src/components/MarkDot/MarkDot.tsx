import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { type Palette, RADIUS, useStyles } from '@/constants/theme';

interface MarkDotProps {
  /** The mark's number in its report. Without it the dot is small. */
  number?: number;
  /** False for damage that the pick-up report already has. */
  isHighlighted: boolean;
}

/** The symbol of a damage mark, the same on the diagram and in the list. */
export function MarkDot({ number, isHighlighted }: MarkDotProps) {
  const styles = useStyles(createStyles);

  return (
    <View
      aria-hidden
      style={[
        styles.dot,
        number !== undefined && styles.numbered,
        isHighlighted && styles.highlighted,
      ]}
    >
      <Text variant="caption" weight="bold" color="onSolid" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dot: {
      width: 13,
      height: 13,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: palette.background,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.textSecondary,
    },
    numbered: { width: 28, height: 28 },
    highlighted: { backgroundColor: palette.danger },
  });
