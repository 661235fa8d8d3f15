import type { Move } from '@tiedown/domain';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';

import { ExceptionCard } from './ExceptionCard';

/** The open exceptions come first. */
export function ExceptionsSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const exceptions = move.exceptions.filter(({ isConflict }) => !isConflict);
  if (exceptions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('exceptions.title')} />
      {sortBy(exceptions, ({ status }) => status === 'resolved').map((exception) => (
        <ExceptionCard key={exception.id} move={move} exception={exception} />
      ))}
    </>
  );
}
