import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SetupChecklist } from '@/screens/admin/SetupChecklist';

/** The Board of a phone that holds no move: a new organisation's, or any before the first pull. */
export function EmptyBoard({ onCreateMove }: { onCreateMove: () => void }) {
  const { t } = useTranslation('board');
  const { role } = useCurrentUser();
  const { hasPulled, isOnline, isSyncing, syncNow } = useSyncStatus();

  if (!hasPulled) {
    return isSyncing ? (
      <SkeletonList />
    ) : (
      <ErrorState variant={isOnline ? 'error' : 'offline'} onRetry={syncNow} />
    );
  }

  return (
    <>
      <EmptyState
        illustration="board"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('createMove'), icon: 'plus', onPress: onCreateMove }}
      />
      {role === 'admin' && <SetupChecklist />}
    </>
  );
}
