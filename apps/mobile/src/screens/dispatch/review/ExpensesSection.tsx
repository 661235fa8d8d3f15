import type { Move } from '@tiedown/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { ExpenseRow } from '@/components/ExpenseRow';
import { ExpenseTotals } from '@/components/ExpenseTotals';
import { PhotoGrid } from '@/components/PhotoGrid';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/useMemberName';

import { useDecision } from '../shared/useDecision';
import { buildExpenseReview } from './buildExpenseReview';
import { ExpenseDecision } from './ExpenseDecision';

export function ExpensesSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const getMemberName = useMemberName();
  const saveDecision = useDecision();
  if (move.expenses.length === 0) return null;

  const approvals = move.expenses
    .filter(({ status }) => status === 'submitted')
    .map((expense) => buildExpenseReview(expense, 'approved'));
  const expenseCount = approvals.length;
  const approveAllAction = {
    label: t('expenses.approveAll', { expenseCount }),
    onPress: () => saveDecision(approvals, t('expenses.allApproved', { expenseCount })),
  };

  return (
    <>
      <SectionHeader
        title={t('expenses.title')}
        action={expenseCount > 1 ? approveAllAction : undefined}
      />
      <Card isPadded={false}>
        {move.expenses.map((expense) => (
          <Fragment key={expense.id}>
            <ExpenseRow expense={expense} />
            <View style={styles.details}>
              {expense.driverId !== move.driverId && (
                <Chip label={t('expenses.author', { name: getMemberName(expense.driverId) })} />
              )}
              <PhotoGrid move={move} recordId={expense.id} />
              <ExpenseDecision expense={expense} />
            </View>
            <Divider />
          </Fragment>
        ))}
        <ExpenseTotals expenses={move.expenses} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
