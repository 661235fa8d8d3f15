import { CLOSED_MOVE_RETENTION_DAYS } from '@tiedown/domain';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useOrganisation } from '@/hooks/useOrganisation';
import { SetupChecklist } from '@/screens/admin/SetupChecklist';

import { BoardSkeleton } from './BoardSkeleton';

interface EmptyBoardProps {
  onCreateMove: () => void;
  onOpenSearch: () => void;
}

/** The Board of a phone that holds no move: a new organisation's, or any before the first pull. */
export function EmptyBoard({ onCreateMove, onOpenSearch }: EmptyBoardProps) {
  const { t } = useTranslation(['board', 'history']);
  const { role } = useCurrentUser();
  const organisation = useOrganisation();
  const now = useNow();
  const mayHaveOlderMoves =
    organisation && differenceInDays(now, organisation.createdAt) >= CLOSED_MOVE_RETENTION_DAYS;

  return (
    <FirstPullGate skeleton={<BoardSkeleton />}>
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
    </FirstPullGate>
  );
}
