import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { PageChips } from '@/components/PageChips';
import { usePagination } from '@/hooks/usePagination';

import { listDepartedStops } from './listDepartedStops';
import { SectionFallback } from './SectionFallback';
import { StopDocumentsCard } from './StopDocumentsCard';
import { useDocumentsQuery } from './useDocumentsQuery';

export function DocumentList({ move, isFullScreen }: { move: Move; isFullScreen?: boolean }) {
  const { t } = useTranslation('documents');
  const query = useDocumentsQuery(move);
  const { pagination, pageEntries } = usePagination(listDepartedStops(move));
  const { data } = query;
  if (!data)
    return <SectionFallback section="documents" query={query} isFullScreen={isFullScreen} />;

  return (
    <>
      <PageChips {...pagination} label={t('documents.title')} />
      {pageEntries.map(([, stop]) => (
        <StopDocumentsCard
          key={stop.id}
          stop={stop}
          documents={data.find(({ stopId }) => stopId === stop.id)}
        />
      ))}
    </>
  );
}
