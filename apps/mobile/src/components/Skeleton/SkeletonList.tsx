import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  /** The default is 5. */
  rowCount?: number;
}

/** The loading state of a list. It brings its own screen margin. */
export function SkeletonList({ rowCount = 5 }: SkeletonListProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={RADIUS.card} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="90%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
