import { listActiveVehicles } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import {
  formatMoveReference,
  formatMoveTitle,
  formatVehicleCount,
  joinDetails,
} from '@/formatting';

import { AttentionChips } from './AttentionChips';
import type { BoardRow } from './boardRows';
import { describeProgress } from './describeProgress';

/** A move in three lines, for a list too narrow for columns. */
export function StackedCells({ row }: { row: BoardRow }) {
  const { t } = useTranslation('board');
  const { move } = row;

  return (
    <>
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.lead}>
          {formatMoveTitle(move)}
        </Text>
        <StatusChip move={move} />
      </View>
      <Text variant="detail" color="textSecondary">
        {joinDetails([
          formatMoveReference(move),
          move.customerName,
          formatVehicleCount(listActiveVehicles(move)),
        ])}
      </Text>
      <View style={[styles.line, styles.lastLine]}>
        <Text variant="detail" style={styles.lead}>
          {joinDetails([row.driverName ?? t('noDriver'), describeProgress(row)])}
        </Text>
        {row.attentionItems.length > 0 && (
          <ChipRow>
            <AttentionChips row={row} />
          </ChipRow>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  lastLine: { marginTop: SPACING.xs },
  lead: { flexGrow: 1, flexShrink: 1 },
});
