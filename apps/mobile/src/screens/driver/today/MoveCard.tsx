import { useNavigation } from '@react-navigation/native';
import { listActiveStops, listActiveVehicles, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING, useIsNarrow } from '@/constants/theme';
import {
  formatDayTime,
  formatMoveReference,
  formatRelativeDate,
  formatStopSequence,
  formatVehicleCount,
  joinDetails,
} from '@/formatting';
import { useNotices } from '@/hooks/useNotices';

import { useNextStopEta } from '../shared/useNextStopEta';

/** Shows the first stop's ETA, or the planned date where no ETA can be derived. */
function Schedule({ move }: { move: Move }) {
  const { t } = useTranslation();
  const eta = useNextStopEta(move);
  const timeZone = listActiveStops(move)[0]?.timeZone;
  const plannedDay = move.plannedDate && formatRelativeDate(move.plannedDate);
  const schedule = eta ? t('format.eta', { time: formatDayTime(eta, timeZone) }) : plannedDay;

  return <Text variant="detail">{joinDetails([schedule, move.customerName])}</Text>;
}

/** A move that is assigned or done. */
export function MoveCard({ move }: { move: Move }) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isAssigned = move.status === 'assigned';
  const isNew = useNotices(move.id).notices.some(
    ({ kind, isSeen }) => kind === 'assigned' && !isSeen,
  );
  const vehicles = listActiveVehicles(move);

  const details = joinDetails([
    formatMoveReference(move),
    t('common:stopCount', { count: listActiveStops(move).length }),
    vehicles.length > 0 && formatVehicleCount(vehicles),
  ]);

  return (
    <Card
      onPress={() => navigation.navigate('MoveDetail', { moveId: move.id })}
      style={styles.card}
    >
      <View style={isNarrow ? styles.titleColumn : styles.titleRow}>
        <Text variant="bodyStrong" style={!isNarrow && styles.title}>
          {formatStopSequence(move)}
        </Text>
        {isAssigned ? (
          isNew && <Chip label={t('today.new')} tone="info" />
        ) : (
          <StatusChip move={move} />
        )}
      </View>
      <Text variant="detail" color="textSecondary">
        {details}
      </Text>
      {isAssigned && <Schedule move={move} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  titleColumn: { flexDirection: 'column-reverse', gap: SPACING.xs },
  title: { flex: 1 },
});
