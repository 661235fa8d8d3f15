import { useNavigation } from '@react-navigation/native';
import { isAssignmentUnacknowledged, isDryRun, isMoveOpen, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatMoveTitle, formatRelativeDate, joinDetails } from '@/formatting';
import { ContactRow } from '@/components/ContactRow';
import { useMemberName } from '@/hooks/useMemberName';

import { useMessageDriverAction } from './useMessageDriverAction';

export function MoveSummary({ move }: { move: Move }) {
  const { t } = useTranslation(['review', 'board', 'common']);
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const messageAction = useMessageDriverAction(move);
  const hasLargeText = useHasLargeText();
  const { driverId, externalReference: orderNumber, plannedDate, notes } = move;

  return (
    <>
      <View style={[styles.heading, !hasLargeText && styles.headingRow]}>
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {formatMoveTitle(move)}
          </Text>
          <StatusChip move={move} />
        </View>
        {isMoveOpen(move) && (
          <Button
            variant="outline"
            isCompact
            icon="pencil-outline"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('MoveForm', { moveId: move.id })}
          />
        )}
      </View>
      {isDryRun(move) && <Banner isInline tone="warning" message={t('summary.dryRun')} />}
      <Card isPadded={false}>
        <ListRow
          icon="truck-outline"
          title={driverId ? getMemberName(driverId) : t('board:noDriver')}
          subtitle={joinDetails([
            t('common:role.driver'),
            isAssignmentUnacknowledged(move) && t('summary.unacknowledged'),
          ])}
          trailing={messageAction && <IconButton {...messageAction} color="primary" />}
        />
        <ContactRow
          name={move.customerName}
          description={joinDetails([
            t('summary.customer'),
            orderNumber && t('summary.order', { orderNumber }),
            move.customerEmail,
          ])}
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
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  headingRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
