import type { Expense } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatExpenseCategory, formatMoney, formatRelativeDate, joinDetails } from '@/formatting';

const STATUS_TONES = { submitted: 'neutral', approved: 'success', rejected: 'danger' } as const;

interface ExpenseRowProps {
  expense: Expense;
  onPress?: () => void;
}

/** An expense with the dispatcher's decision. It brings its own padding. */
export function ExpenseRow({ expense, onPress }: ExpenseRowProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { category, amountMinor, currency, date, receiptPhotoId, note, status, rejectionReason } =
    expense;
  const isRejected = status === 'rejected';
  const leadStyle = useHasLargeText() ? styles.fullWidthLead : styles.lead;

  const content = (
    <View style={styles.content}>
      <View style={[styles.line, styles.titleLine]}>
        <Text weight="medium" style={leadStyle}>
          {formatExpenseCategory(category)}
        </Text>
        <Text
          variant="bodyStrong"
          isTabular
          color={isRejected ? 'textSecondary' : 'textPrimary'}
          style={isRejected && styles.rejectedAmount}
        >
          {formatMoney(amountMinor, currency)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" color="textSecondary" style={leadStyle}>
          {joinDetails([
            formatRelativeDate(date),
            t(receiptPhotoId ? 'expense.receipt' : 'expense.noReceipt'),
          ])}
        </Text>
        <Chip label={t(`common:expenseStatus.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {note ? (
        <Text variant="detail" color="textSecondary">
          {note}
        </Text>
      ) : null}
      {rejectionReason ? (
        <Text variant="detail" color="danger">
          {t('expense.rejectionReason', { rejectionReason })}
        </Text>
      ) : null}
    </View>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  content: { gap: 2, padding: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  titleLine: { alignItems: 'flex-start' },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  fullWidthLead: { width: '100%' },
  rejectedAmount: { textDecorationLine: 'line-through' },
});
