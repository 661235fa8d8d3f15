import { findNextStop, listActiveStops, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { PageChips } from '@/components/PageChips';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagination } from '@/hooks/usePagination';

import { useMoveEtas } from '../shared/useMoveEtas';
import { StopCard } from './StopCard';

export function StopsSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const listEtas = useMoveEtas();
  const etas = listEtas(move);
  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  const { pagination, pageEntries } = usePagination(stops, nextStop && stops.indexOf(nextStop));

  return (
    <>
      <SectionHeader title={t('stops.title')} />
      <PageChips {...pagination} label={t('stops.title')} />
      {pageEntries.map(([index, stop]) => (
        <StopCard
          key={stop.id}
          move={move}
          stop={stop}
          position={index + 1}
          eta={etas.find(({ stopId }) => stopId === stop.id)}
        />
      ))}
    </>
  );
}
