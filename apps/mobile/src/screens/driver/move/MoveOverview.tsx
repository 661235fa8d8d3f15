import { findNextStop, isMoveOpen, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExpenseList } from '@/components/ExpenseList';
import { Header } from '@/components/Header';
import { MoveStats } from '@/components/MoveStats';
import { RouteMap } from '@/components/RouteMap';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { UnderlinedTabs } from '@/components/UnderlinedTabs';
import { SPACING } from '@/constants/theme';
import { formatMoveReference } from '@/formatting';
import { useOwnFix } from '@/hooks/useOwnFix';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { DropoffNeededBanner } from '../shared/DropoffNeededBanner';
import { MoveNotices } from '../shared/MoveNotices';
import { MoveFooter } from './MoveFooter';
import { MoveMenu } from './MoveMenu';
import { StopsTab } from './StopsTab';
import { VehiclesTab } from './VehiclesTab';

const MAP_HEIGHT_FRACTION = 0.26;
const TABS = ['stops', 'vehicles', 'expenses'] as const;

/** The content of both Move detail and the Active move tab. */
export function MoveOverview({ move }: { move: Move }) {
  const { t } = useTranslation(['driver', 'common']);
  const { syncNow } = useSyncStatus();
  const ownFix = useOwnFix();
  const [tab, setTab] = useState<(typeof TABS)[number]>('stops');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const nextStop = isMoveOpen(move) ? findNextStop(move) : undefined;

  const header = (
    <Header
      title={formatMoveReference(move)}
      subtitle={move.customerName}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:actions.moreOptions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    />
  );

  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      footer={nextStop && <MoveFooter move={move} stop={nextStop} />}
      isPadded={false}
      onRefresh={syncNow}
    >
      <RouteMap
        move={move}
        position={ownFix?.moveId === move.id ? ownFix : null}
        height={mapHeight}
      />
      <MoveStats move={move} />
      <UnderlinedTabs
        options={TABS.map((value) => ({ value, label: t(`move.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View style={styles.tabContent}>
        <MoveNotices moveId={move.id} />
        <DropoffNeededBanner move={move} />
        {tab === 'stops' && <StopsTab move={move} />}
        {tab === 'vehicles' && <VehiclesTab move={move} />}
        {tab === 'expenses' && <ExpenseList move={move} />}
      </View>
      <MoveMenu move={move} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabContent: { gap: SPACING.md, padding: SPACING.lg },
});
