import { listActiveVehicles } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import {
  formatMoveReference,
  formatMoveTitle,
  formatVehicleCount,
  joinDetails,
} from '@/formatting';
import { preventLineBreaks } from '@/formatting/preventLineBreaks';

import type { RowContent } from './rowContent';

/** A move in three lines, for a list too narrow for columns. */
export function StackedCells({ move, driverName, stageText, etaText, attentionChips }: RowContent) {
  const { t } = useTranslation('board');
  const hasLargeText = useHasLargeText();

  return (
    <>
      <View style={hasLargeText ? styles.line : styles.titleLine}>
        <Text variant="bodyStrong" style={styles.lead}>
          {formatMoveTitle(move)}
        </Text>
        <StatusChip move={move} />
      </View>
      <Text variant="detail" color="textSecondary">
        {joinDetails([
          formatMoveReference(move),
          move.customerName,
          preventLineBreaks(formatVehicleCount(listActiveVehicles(move))),
        ])}
      </Text>
      <View style={[styles.line, styles.lastLine]}>
        <Text variant="detail" style={styles.lead}>
          {joinDetails([driverName ?? t('noDriver'), stageText, etaText])}
        </Text>
        {attentionChips ? <ChipRow>{attentionChips}</ChipRow> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  lastLine: { marginTop: SPACING.xs },
  lead: { flexGrow: 1, flexShrink: 1 },
});
