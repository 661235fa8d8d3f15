import { listActiveVehicles } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { type Palette, SPACING, useStyles } from '@/constants/theme';
import {
  formatMoveReference,
  formatMoveTitle,
  formatVehicleCount,
  joinDetails,
} from '@/formatting';

import { AttentionChips } from './AttentionChips';
import type { BoardRow } from './boardRows';
import { describeProgress } from './describeProgress';

const COLUMNS = ['move', 'customer', 'driver', 'status'] as const;

interface TableProps {
  /** False beside the detail pane, where the move column names the customer. */
  hasCustomerColumn: boolean;
}

export function TableHeader({ hasCustomerColumn }: TableProps) {
  const { t } = useTranslation('board');
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, styles.header]}>
      {COLUMNS.filter((column) => hasCustomerColumn || column !== 'customer').map((column) => (
        <Text
          key={column}
          variant="caption"
          weight="semibold"
          color="textSecondary"
          style={styles[column]}
        >
          {t(`columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function TableCells({ row, hasCustomerColumn }: TableProps & { row: BoardRow }) {
  const { t } = useTranslation('board');
  const styles = useStyles(createStyles);
  const { move } = row;

  return (
    <View style={styles.row}>
      <View style={styles.move}>
        <Text variant="label">{formatMoveTitle(move)}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails([
            formatMoveReference(move),
            hasCustomerColumn ? formatVehicleCount(listActiveVehicles(move)) : move.customerName,
          ])}
        </Text>
      </View>
      {hasCustomerColumn && (
        <View style={styles.customer}>
          <Text variant="detail">{move.customerName}</Text>
          <Text variant="detail" color="textSecondary">
            {move.externalReference}
          </Text>
        </View>
      )}
      <View style={styles.driver}>
        <Text variant="detail">{row.driverName ?? t('noDriver')}</Text>
        <Text variant="detail" color="textSecondary">
          {describeProgress(row)}
        </Text>
      </View>
      <View style={styles.status}>
        <ChipRow>
          <StatusChip move={move} />
          <AttentionChips row={row} />
        </ChipRow>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    header: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: palette.surface,
    },
    move: { flex: 5.5 },
    customer: { flex: 4 },
    driver: { flex: 4.5 },
    status: { flex: 4.5 },
  });
