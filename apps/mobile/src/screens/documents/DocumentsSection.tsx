import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';

import { DocumentList } from './DocumentList';
import { listDepartedStops } from './listDepartedStops';

export function DocumentsSection({ move }: { move: Move }) {
  const { t } = useTranslation('documents');
  if (listDepartedStops(move).length === 0) return null;

  return (
    <>
      <SectionHeader title={t('documents.title')} />
      <DocumentList move={move} />
    </>
  );
}
