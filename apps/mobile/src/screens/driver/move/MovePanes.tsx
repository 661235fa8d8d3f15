import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { usePullToRefresh } from '@/components/Screen';
import { WEB_VIEW_SCROLL_PROPS } from '@/device/webView/scrollViewProps';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const MAP_HEIGHT_FRACTION = 0.26;

interface MovePanesProps {
  renderMap: (height: number | 'fill') => ReactNode;
  children: ReactNode;
}

/** Sets the map above `children`. On a tablet it stays beside them while they scroll. */
export function MovePanes({ renderMap, children }: MovePanesProps) {
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);
  const hasColumns = useHasColumns();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);

  return (
    <View style={styles.panes}>
      {hasColumns && <View style={styles.pane}>{renderMap('fill')}</View>}
      <View style={styles.pane}>
        <ScrollView
          {...WEB_VIEW_SCROLL_PROPS}
          refreshControl={<RefreshControl {...refreshProps} />}
        >
          {!hasColumns && renderMap(mapHeight)}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
