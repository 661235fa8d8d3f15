import { listActiveVehicles, type MoveSummary } from '@tiedown/domain';

import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import {
  formatDate,
  formatMoveReference,
  formatMoveTitle,
  formatVehicleCount,
  joinDetails,
} from '@/formatting';

import { useOpenMove } from '../shared/useOpenMove';

export function HistoryRow({ move }: { move: MoveSummary }) {
  const openMove = useOpenMove();
  const lines = [
    joinDetails([formatMoveReference(move), move.customerName]),
    joinDetails([
      move.closedAt && formatDate(move.closedAt),
      formatVehicleCount(listActiveVehicles(move)),
      move.externalReference,
    ]),
  ];

  return (
    <>
      <ListRow
        title={formatMoveTitle(move)}
        subtitle={lines.join('\n')}
        trailingLabel={<StatusChip move={move} />}
        onPress={() => openMove(move.id)}
      />
      <Divider />
    </>
  );
}
