import { isMoveOpen, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { formatRelativeDate, joinDetails } from '@/formatting';

import { DispatchNotes } from '../shared/DispatchNotes';
import { RemainingStops } from './RemainingStops';

export function StopsTab({ move }: { move: Move }) {
  const { t } = useTranslation('driver');

  const { externalReference: orderNumber, plannedDate } = move;

  return (
    <>
      {!isMoveOpen(move) && <StatusChip move={move} />}
      <RemainingStops move={move} />
      <Card isPadded={false}>
        <ContactRow
          name={move.customerName}
          description={joinDetails([
            t('move.customer'),
            orderNumber && t('move.orderNumber', { orderNumber }),
          ])}
          phone={move.customerPhone}
        />
        {plannedDate ? (
          <ListRow
            icon="calendar-blank-outline"
            title={formatRelativeDate(plannedDate)}
            subtitle={t('move.plannedDate')}
          />
        ) : null}
      </Card>
      <DispatchNotes move={move} />
    </>
  );
}
