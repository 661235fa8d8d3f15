import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useMoveGroups } from '../shared/useMoveGroups';
import { MoveOverview } from './MoveOverview';
import { MoveOverviewSkeleton } from './MoveOverviewSkeleton';

export function ActiveMoveScreen() {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { hasPulled, isSyncing, syncNow } = useSyncStatus();
  const {
    inProgress: [activeMove],
    assigned: [nextMove],
  } = useMoveGroups();

  if (activeMove) return <MoveOverview key={activeMove.id} move={activeMove} />;
  if (!hasPulled && isSyncing) return <MoveOverviewSkeleton title={t('activeMove.title')} />;

  const action = nextMove
    ? {
        label: t('activeMove.empty.openNext'),
        onPress: () => navigation.navigate('MoveDetail', { moveId: nextMove.id }),
      }
    : {
        label: t('activeMove.empty.openToday'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
      };

  return (
    <Screen
      header={<Header title={t('activeMove.title')} />}
      banner={<SyncBanner />}
      isPadded={false}
      onRefresh={syncNow}
    >
      <FirstPullGate>
        <EmptyState
          illustration="map"
          title={t('activeMove.empty.title')}
          message={t('activeMove.empty.message')}
          action={action}
        />
      </FirstPullGate>
    </Screen>
  );
}
