import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonGroup, SkeletonStatRow } from '@/components/Skeleton';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';

import { MovePanes } from './MovePanes';

const TAB_COUNT = 3;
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
          <SkeletonStatRow />
          <View style={styles.tabs}>
            {times(TAB_COUNT, (index) => (
              <Skeleton key={index} width={64} />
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
  tabs: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.lg },
  stops: { gap: SPACING.xl, padding: SPACING.lg },
  stop: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: 2 },
});
