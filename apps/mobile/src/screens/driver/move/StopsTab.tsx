import { useNavigation } from '@react-navigation/native';
import { isMoveOpen, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { StopTimeline } from '@/components/StopTimeline';
import { formatRelativeDate, joinDetails } from '@/formatting';

import { useNextStopEta } from '../shared/useNextStopEta';

export function StopsTab({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const eta = useNextStopEta(move);
  const { externalReference: orderNumber, plannedDate, notes } = move;

  return (
    <>
      {!isMoveOpen(move) && <StatusChip move={move} />}
      <StopTimeline
        move={move}
        eta={eta}
        onStopPress={(stop) => navigation.navigate('Stop', { moveId: move.id, stopId: stop.id })}
      />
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
        {notes ? (
          <ListRow icon="note-text-outline" title={t('move.notes')} subtitle={notes} />
        ) : null}
      </Card>
    </>
  );
}
