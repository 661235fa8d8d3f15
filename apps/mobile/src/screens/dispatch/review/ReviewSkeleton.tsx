import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Columns, useHasColumns } from '@/components/Columns';
import { Skeleton, SkeletonGroup, SkeletonStatRow } from '@/components/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

import { REVIEW_MAP_HEIGHT } from './ReviewRoute';

const ICON_SIZE = 24;

function RouteSkeleton() {
  return (
    <>
      <Skeleton height={REVIEW_MAP_HEIGHT} radius={0} />
      <SkeletonStatRow />
    </>
  );
}

function CardSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card style={styles.card}>
      {times(rowCount, (index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={ICON_SIZE / 2} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** The shape of `ReviewSections`: the map and its figures, the title, the summary and the stops. */
export function ReviewSkeleton() {
  const hasColumns = useHasColumns();

  return (
    <SkeletonGroup>
      {!hasColumns && <RouteSkeleton />}
      <View style={[styles.sections, hasColumns && styles.wideSections]}>
        <Columns>
          <Column>
            {hasColumns && (
              <Card isPadded={false}>
                <RouteSkeleton />
              </Card>
            )}
            <Skeleton width="65%" height={22} />
            <Skeleton width={88} height={24} radius={RADIUS.card} />
            <CardSkeleton rowCount={3} />
          </Column>
          <Column>
            <Skeleton width={64} height={16} />
            <CardSkeleton rowCount={2} />
            <CardSkeleton rowCount={2} />
          </Column>
        </Columns>
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  wideSections: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  card: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
