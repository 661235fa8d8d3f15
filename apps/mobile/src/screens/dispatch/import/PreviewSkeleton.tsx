import times from 'lodash/times';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup, SkeletonStatRow } from '@/components/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

const MOVE_COUNT = 2;

/** The shape of `PreviewList`: its figures, the columns' card, the tabs and the moves. */
export function PreviewSkeleton() {
  return (
    <SkeletonGroup style={styles.preview}>
      <SkeletonStatRow />
      <Skeleton height={66} radius={RADIUS.card} />
      <Skeleton height={32} />
      {times(MOVE_COUNT, (index) => (
        <Card key={index} style={styles.move}>
          <Skeleton width="70%" height={16} />
          <Skeleton width="45%" height={12} />
          <Skeleton width="90%" />
          <Skeleton width="80%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md, padding: SPACING.lg },
  move: { gap: SPACING.lg },
});
