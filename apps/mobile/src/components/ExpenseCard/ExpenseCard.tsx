import { useNavigation } from '@react-navigation/native';
import type { Expense } from '@tiedown/domain';
import { Fragment } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ExpenseRow } from '@/components/ExpenseRow';
import { ExpenseTotals } from '@/components/ExpenseTotals';

/** A driver's expenses on one move, with their totals. A row opens its expense. */
export function ExpenseCard({ expenses }: { expenses: Expense[] }) {
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      {expenses.map((expense) => (
        <Fragment key={expense.id}>
          <ExpenseRow
            expense={expense}
            onPress={() =>
              navigation.navigate('Expense', { moveId: expense.moveId, expenseId: expense.id })
            }
          />
          <Divider />
        </Fragment>
      ))}
      <ExpenseTotals expenses={expenses} />
    </Card>
  );
}
