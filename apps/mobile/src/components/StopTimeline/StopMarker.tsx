import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Palette, RADIUS, useStyles } from '@/constants/theme';

export const MARKER_SIZE = 24;

interface StopMarkerProps {
  /** Starts at 1. */
  position: number;
  isDeparted: boolean;
  isNext: boolean;
  /** The last marker has no line under it. */
  isLast: boolean;
}

export function StopMarker({ position, isDeparted, isNext, isLast }: StopMarkerProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.column}>
      <View
        style={[styles.marker, isDeparted && styles.departedMarker, isNext && styles.nextMarker]}
      >
        {isDeparted ? (
          <Icon name="check" size={16} color="primary" />
        ) : (
          <Text
            variant="caption"
            weight="bold"
            color={isNext ? 'onSolid' : 'textPrimary'}
            allowFontScaling={false}
          >
            {position}
          </Text>
        )}
      </View>
      {!isLast && <View style={[styles.line, isDeparted && styles.departedLine]} />}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    column: { alignItems: 'center' },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.pill,
    },
    departedMarker: { borderWidth: 0, backgroundColor: palette.primaryContainer },
    nextMarker: { borderWidth: 0, backgroundColor: palette.primary },
    line: {
      flex: 1,
      width: 2,
      marginVertical: 3,
      borderRadius: 1,
      backgroundColor: palette.border,
    },
    departedLine: { backgroundColor: palette.accent },
  });
