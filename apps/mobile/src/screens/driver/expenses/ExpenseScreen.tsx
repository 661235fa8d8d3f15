import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { getDraftKey } from '../drafts/draftRoute';
import { ExpenseEditor } from './ExpenseEditor';
import { ReviewedExpense } from './ReviewedExpense';
import { useExpenseMoves } from './useExpenseMoves';

export function ExpenseScreen({ route, navigation }: ScreenProps<'Expense'>) {
  const { t } = useTranslation(['capture', 'common']);
  const { moveId, expenseId } = route.params ?? {};
  const moves = useExpenseMoves().filter(({ id }) => moveId === undefined || id === moveId);

  const [move] = moves;
  if (!move) {
    return (
      <Screen header={<Header title={t('expense.title')} />}>
        <EmptyState
          illustration="truck"
          title={t('expense.noMoveTitle')}
          message={t('expense.noMoveMessage')}
          action={{
            label: t('common:missingMove.action'),
            onPress: () => navigation.navigate('Tabs', undefined, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  const expense = move.expenses.find(({ id }) => id === expenseId);

  return expense && expense.status !== 'submitted' ? (
    <ReviewedExpense move={move} expense={expense} />
  ) : (
    <ExpenseEditor
      move={move}
      moves={moves}
      expense={expense}
      draftKey={getDraftKey({ name: 'Expense', params: { moveId, expenseId } })}
    />
  );
}
