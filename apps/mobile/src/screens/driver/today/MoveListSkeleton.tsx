import times from 'lodash/times';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';

const CARD_COUNT = 3;

export function MoveListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width={96} height={16} />
      {times(CARD_COUNT, (index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="70%" height={18} />
          <Skeleton width="55%" />
          <Skeleton width="40%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg },
  card: { padding: SPACING.lg },
});
