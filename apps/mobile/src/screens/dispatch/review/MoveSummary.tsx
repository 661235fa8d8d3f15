import { isAssignmentUnacknowledged, type Move } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { formatEmailAddress, formatRelativeDate, joinDetails } from '@/formatting';
import { useMemberName } from '@/hooks/useMemberName';

import { useMessageDriverAction } from '../shared/useMessageDriverAction';
import { useMoveDriver } from '../shared/useMoveDriver';

export function MoveSummary({ move }: { move: Move }) {
  const { t } = useTranslation(['review', 'board', 'common']);
  const { driverId, externalReference: orderNumber, plannedDate, notes } = move;
  const getMemberName = useMemberName();
  const driverPhone = useMoveDriver(move)?.phone;
  const messageAction = useMessageDriverAction(move);
  const driverName = driverId ? getMemberName(driverId) : t('board:noDriver');

  return (
    <Card isPadded={false}>
      <ListRow
        icon="truck-outline"
        title={driverName}
        subtitle={t('common:role.driver')}
        trailing={
          messageAction && (
            <View style={styles.actions}>
              <IconButton {...messageAction} color="primary" />
              <CallButton name={driverName} phone={driverPhone} />
            </View>
          )
        }
      />
      {isAssignmentUnacknowledged(move) && (
        <Banner tone="warning" icon="cellphone-off" message={t('summary.unacknowledged')} />
      )}
      <ContactRow
        name={move.customerName}
        description={compact([
          joinDetails([t('summary.customer'), orderNumber && t('summary.order', { orderNumber })]),
          move.customerEmail && formatEmailAddress(move.customerEmail),
        ]).join('\n')}
        phone={move.customerPhone}
      />
      {plannedDate ? (
        <ListRow
          icon="calendar-outline"
          title={formatRelativeDate(plannedDate)}
          subtitle={t('summary.plannedDate')}
        />
      ) : null}
      {notes ? (
        <ListRow icon="note-text-outline" title={t('summary.notes')} subtitle={notes} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
