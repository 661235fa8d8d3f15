import type { Move } from '@tiedown/domain';

import { SectionFallback } from './SectionFallback';
import { StopDocumentsCard } from './StopDocumentsCard';
import { listDepartedStops, useDocumentsQuery } from './useDocumentsQuery';

export function DocumentList({ move }: { move: Move }) {
  const query = useDocumentsQuery(move);
  const { data } = query;
  if (!data) return <SectionFallback section="documents" query={query} />;

  return listDepartedStops(move).map((stop) => (
    <StopDocumentsCard
      key={stop.id}
      stop={stop}
      documents={data.find(({ stopId }) => stopId === stop.id)}
    />
  ));
}
