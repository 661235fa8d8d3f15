import { isDryRun, type Move, type MoveStatus } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<MoveStatus, Tone> = {
  draft: 'neutral',
  assigned: 'info',
  in_progress: 'primary',
  completed: 'success',
  cancelled: 'danger',
};

/** A move's status. A completed move that carried nothing reads "Dry run". */
export function StatusChip({ move }: { move: Pick<Move, 'status' | 'vehicles'> }) {
  const { t } = useTranslation();

  if (isDryRun(move)) return <Chip label={t('dryRun')} tone="warning" />;

  return (
    <Chip
      label={t(`moveStatus.${move.status}`)}
      tone={STATUS_TONES[move.status]}
      icon={move.status === 'completed' ? 'check' : undefined}
    />
  );
}
