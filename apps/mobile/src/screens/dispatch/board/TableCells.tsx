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

import type { RowContent } from './rowContent';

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

export function TableCells({
  move,
  driverName,
  stageText,
  etaText,
  attentionChips,
  hasCustomerColumn,
}: TableProps & RowContent) {
  const { t } = useTranslation('board');
  const styles = useStyles(createStyles);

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
        <Text variant="detail">{driverName ?? t('noDriver')}</Text>
        <View style={styles.progress}>
          {stageText ? (
            <Text variant="detail" color="textSecondary">
              {stageText}
            </Text>
          ) : null}
          {etaText ? (
            <Text variant="detail" color="primary" style={styles.eta}>
              {etaText}
            </Text>
          ) : null}
        </View>
      </View>
      <View style={styles.status}>
        <ChipRow>
          <StatusChip move={move} />
          {attentionChips}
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
    driver: { flex: 4 },
    status: { flex: 5 },
    progress: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    eta: { flexShrink: 1 },
  });
