import { findNextStop, isMoveOpen, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { MoveStats } from '@/components/MoveStats';
import { Screen, usePullToRefresh } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatMoveReference } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { DriverRouteMap } from '../shared/DriverRouteMap';
import { ShareDocumentsButton } from '../shared/ShareDocumentsButton';
import { MoveFooter } from './MoveFooter';
import { MoveMenu } from './MoveMenu';
import { MoveTabs } from './MoveTabs';

const MAP_HEIGHT_FRACTION = 0.26;

function renderFooter(move: Move) {
  if (move.status === 'completed')
    return <ShareDocumentsButton moveId={move.id} variant="primary" />;

  const nextStop = isMoveOpen(move) ? findNextStop(move) : undefined;

  return nextStop && <MoveFooter move={move} stop={nextStop} />;
}

/** Both Move detail and the Active move tab. On a tablet the map stays beside the scrolling part. */
export function MoveOverview({ move }: { move: Move }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);
  const hasColumns = useHasColumns();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);

  const header = (
    <Header
      title={formatMoveReference(move)}
      subtitle={move.customerName}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('actions.moreOptions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    />
  );

  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      footer={renderFooter(move)}
      isScrollable={false}
      isFullWidth
    >
      <View style={styles.panes}>
        {hasColumns && <DriverRouteMap move={move} height="fill" />}
        <View style={styles.pane}>
          <ScrollView refreshControl={<RefreshControl {...refreshProps} />}>
            {!hasColumns && <DriverRouteMap move={move} height={mapHeight} />}
            <MoveStats move={move} />
            <MoveTabs move={move} />
          </ScrollView>
        </View>
      </View>
      <MoveMenu move={move} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
