import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Skeleton } from './Skeleton';

const STAT_COUNT = 3;

/** The shape of a `StatRow`, for use within a `SkeletonGroup`. */
export function SkeletonStatRow() {
  return (
    <View style={styles.row}>
      {times(STAT_COUNT, (index) => (
        <View key={index} style={styles.stat}>
          <Skeleton width={64} height={18} />
          <Skeleton width={48} height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.lg },
  stat: { flex: 1, alignItems: 'center', gap: SPACING.sm },
});
