import type { MoveSummary } from '@tiedown/domain';

import { formatDate, joinDetails } from '@/formatting';
import { useMemberName } from '@/hooks/useMemberName';

import { type ColumnProps, RowLayout } from '../board/RowLayout';
import { useOpenMove } from '../shared/useOpenMove';

export function HistoryRow({ move, ...columnProps }: ColumnProps & { move: MoveSummary }) {
  const openMove = useOpenMove();
  const getMemberName = useMemberName();
  const isOrderNumberInColumn = columnProps.hasColumns && columnProps.hasCustomerColumn;

  return (
    <RowLayout
      {...columnProps}
      move={move}
      driverName={move.driverId && getMemberName(move.driverId)}
      stageText={joinDetails([
        move.closedAt && formatDate(move.closedAt),
        !isOrderNumberInColumn && move.externalReference,
      ])}
      onPress={() => openMove(move.id)}
    />
  );
}
