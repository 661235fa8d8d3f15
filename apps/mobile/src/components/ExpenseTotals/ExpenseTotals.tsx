import { calculateExpenseTotals, type Expense } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { type Palette, SPACING, useStyles } from '@/constants/theme';
import { formatMoney } from '@/formatting';

/** The total per currency, as the last row of an unpadded card of `ExpenseRow`s. */
export function ExpenseTotals({ expenses }: { expenses: Expense[] }) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const rejectedCount = expenses.filter(({ status }) => status === 'rejected').length;

  return (
    <View accessible role="summary" style={styles.totals}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{t('expense.total')}</Text>
        <View style={styles.amounts}>
          {calculateExpenseTotals(expenses).map(({ amountMinor, currency }) => (
            <Text key={currency} variant="heading" color="primary" align="right" isTabular>
              {formatMoney(amountMinor, currency)}
            </Text>
          ))}
        </View>
      </View>
      {rejectedCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('expense.rejectedLeftOut', { count: rejectedCount })}
        </Text>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    totals: { gap: SPACING.xs, padding: SPACING.md, backgroundColor: palette.primaryContainer },
    amounts: { flexGrow: 1 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.md,
    },
  });
