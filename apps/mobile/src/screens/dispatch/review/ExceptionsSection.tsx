import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';

import { ExceptionCard } from './ExceptionCard';

export function ExceptionsSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const exceptions = move.exceptions.filter(({ isConflict }) => !isConflict);
  if (exceptions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('exceptions.title')} />
      {exceptions.map((exception) => (
        <ExceptionCard key={exception.id} move={move} exception={exception} />
      ))}
    </>
  );
}
