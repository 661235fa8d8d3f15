import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

export function DispatchNotes({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  if (!move.notes) return null;

  return (
    <Card isPadded={false}>
      <ListRow icon="note-text-outline" title={t('move.notes')} subtitle={move.notes} />
    </Card>
  );
}
