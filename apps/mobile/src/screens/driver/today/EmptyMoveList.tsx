import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { MoveListSkeleton } from './MoveListSkeleton';

/** Before the first pull an empty list means nothing, so the state of that pull is shown. */
export function EmptyMoveList({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation(['driver', 'board']);
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';

  return (
    <FirstPullGate skeleton={<MoveListSkeleton />}>
      <EmptyState
        illustration="truck"
        title={t('today.empty.title')}
        message={t(isAdmin ? 'today.empty.adminMessage' : 'today.empty.message')}
        action={
          isAdmin
            ? {
                label: t('board:createMove'),
                icon: 'plus',
                onPress: () => navigation.navigate('MoveForm'),
              }
            : { label: t('today.empty.action'), icon: 'refresh', onPress: onRefresh }
        }
      />
    </FirstPullGate>
  );
}
