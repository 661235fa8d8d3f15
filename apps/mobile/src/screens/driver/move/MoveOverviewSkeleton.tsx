import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';

import { MovePanes } from './MovePanes';

const STAT_COUNT = 3;
const STOP_COUNT = { phone: 4, tablet: 6 };

/** The loading state of `MoveOverview`: its map, figures, tabs, stops and main button. */
export function MoveOverviewSkeleton({ title }: { title: string }) {
  const stopCount = STOP_COUNT[useHasColumns() ? 'tablet' : 'phone'];

  return (
    <Screen
      header={<Header title={title} />}
      footer={<Skeleton height={SIZE.button} radius={RADIUS.card} />}
      isScrollable={false}
      isFullWidth
    >
      <MovePanes
        renderMap={(height) => <Skeleton height={height === 'fill' ? '100%' : height} radius={0} />}
      >
        <SkeletonGroup>
          <View style={styles.stats}>
            {times(STAT_COUNT, (index) => (
              <View key={index} style={styles.stat}>
                <Skeleton width={64} height={18} />
                <Skeleton width={48} height={12} />
                <View style={styles.tab}>
                  <Skeleton width={64} />
                </View>
              </View>
            ))}
          </View>
          <Divider />
          <View style={styles.stops}>
            {times(stopCount, (index) => (
              <View key={index} style={styles.stop}>
                <Skeleton width={24} height={24} radius={RADIUS.pill} />
                <View style={styles.lines}>
                  <Skeleton width="65%" height={18} />
                  <Skeleton width="45%" />
                </View>
              </View>
            ))}
          </View>
        </SkeletonGroup>
      </MovePanes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', paddingTop: SPACING.lg },
  stat: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  tab: { height: SIZE.touchTarget, justifyContent: 'center' },
  stops: { gap: SPACING.xl, padding: SPACING.lg },
  stop: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: 2 },
});
