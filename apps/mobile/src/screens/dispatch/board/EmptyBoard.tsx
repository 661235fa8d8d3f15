import { CLOSED_MOVE_RETENTION_DAYS } from '@tiedown/domain';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SetupChecklist } from '@/screens/admin/SetupChecklist';

interface EmptyBoardProps {
  onCreateMove: () => void;
  onOpenSearch: () => void;
}

/** The Board of a phone that holds no move: a new organisation's, or any before the first pull. */
export function EmptyBoard({ onCreateMove, onOpenSearch }: EmptyBoardProps) {
  const { t } = useTranslation(['board', 'history']);
  const { role } = useCurrentUser();
  const { hasPulled, isOnline, isSyncing, syncNow } = useSyncStatus();
  const organisation = useOrganisation();
  const now = useNow();
  const mayHaveOlderMoves =
    organisation && differenceInDays(now, organisation.createdAt) >= CLOSED_MOVE_RETENTION_DAYS;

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
      {mayHaveOlderMoves && (
        <Button
          variant="text"
          icon="magnify"
          label={t('history:search.open')}
          onPress={onOpenSearch}
        />
      )}
      {role === 'admin' && <SetupChecklist />}
    </>
  );
}
