import { useTranslation } from 'react-i18next';

import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

import { useDriverMove } from '../shared/useDriverMove';
import { MoveOverview } from './MoveOverview';
import { MoveOverviewSkeleton } from './MoveOverviewSkeleton';
import { useMarkAssignmentSeen } from './useMarkAssignmentSeen';

function MissingMoveDetail() {
  const { t } = useTranslation();
  const { isSyncing, isOnline } = useSyncStatus();

  return isSyncing && isOnline ? (
    <MoveOverviewSkeleton title={t('missingMove.header')} />
  ) : (
    <MissingMoveScreen />
  );
}

export function MoveDetailScreen({ route }: ScreenProps<'MoveDetail'>) {
  const move = useDriverMove(route.params.moveId);
  useMarkAssignmentSeen(route.params.moveId);

  return move ? <MoveOverview move={move} /> : <MissingMoveDetail />;
}
