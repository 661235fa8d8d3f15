import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

const FILTER_COUNT = 3;
const ROW_COUNT = 5;

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {times(rowCount, (index) => (
        <View key={index}>
          <View style={styles.row}>
            <View style={styles.lines}>
              <Skeleton width="60%" height={16} />
              <Skeleton width="90%" />
              <Skeleton width="45%" />
            </View>
            <Skeleton width={80} height={24} radius={RADIUS.pill} />
          </View>
          <Divider />
        </View>
      ))}
    </View>
  );
}

/** The search field, the filters and the rows, until the first pull. */
export function BoardSkeleton() {
  return (
    <>
      <View style={styles.toolbar}>
        <Skeleton height={48} />
        <View style={styles.filters}>
          {times(FILTER_COUNT, (index) => (
            <Skeleton key={index} width={80} height={36} radius={RADIUS.pill} />
          ))}
        </View>
      </View>
      <SkeletonRows rowCount={ROW_COUNT} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  filters: { flexDirection: 'row', gap: SPACING.sm },
  row: { flexDirection: 'row', padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
