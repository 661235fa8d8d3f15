import type { Expense, Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ExpenseRow } from '@/components/ExpenseRow';
import { Header } from '@/components/Header';
import { PhotoGrid } from '@/components/PhotoGrid';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { formatMoveLabel } from '@/formatting';

interface ReviewedExpenseProps {
  move: Move;
  expense: Expense;
}

export function ReviewedExpense({ move, expense }: ReviewedExpenseProps) {
  const { t } = useTranslation(['capture', 'common']);

  return (
    <Screen
      header={<Header title={t('expense.title')} subtitle={formatMoveLabel(move)} />}
      banner={
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t('common:rejection.expense_reviewed')}
        />
      }
    >
      <Card isPadded={false}>
        <ExpenseRow expense={expense} />
      </Card>
      {expense.receiptPhotoId !== null && <SectionHeader title={t('expense.receipt')} />}
      <PhotoGrid move={move} recordId={expense.id} columnCount={2} />
    </Screen>
  );
}
