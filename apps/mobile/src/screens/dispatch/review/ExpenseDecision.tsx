import type { Expense, ExpenseReview } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import { useDecision } from '../shared/useDecision';
import { buildExpenseReview } from './buildExpenseReview';
import { NoteForm } from './NoteForm';
import { useNoteForm } from './useNoteForm';

/** Approve and Reject. A decision can be changed, so a mistaken tap needs no confirmation. */
export function ExpenseDecision({ expense }: { expense: Expense }) {
  const { t } = useTranslation('review');
  const saveDecision = useDecision();
  const noteForm = useNoteForm(expense.id, { isRequired: true });
  const [isChanging, setIsChanging] = useState(false);

  async function reviewExpense(status: ExpenseReview['status'], rejectionReason: string | null) {
    const isSaved = await saveDecision(
      buildExpenseReview(expense, status, rejectionReason),
      t(`expenses.${status}`),
    );
    if (isSaved) setIsChanging(false);

    return isSaved;
  }

  if (noteForm.isOpen) {
    return (
      <NoteForm
        isDestructive
        state={noteForm}
        label={t('expenses.reason')}
        confirmLabel={t('expenses.confirm')}
        onConfirm={(reason) => reviewExpense('rejected', reason)}
      />
    );
  }

  if (!isChanging && expense.status !== 'submitted') {
    return (
      <Button
        variant="text"
        isCompact
        label={t('expenses.change')}
        onPress={() => setIsChanging(true)}
      />
    );
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        isCompact
        label={t('expenses.reject')}
        onPress={noteForm.openForm}
      />
      <Button
        isCompact
        label={t('expenses.approve')}
        onPress={() => reviewExpense('approved', null)}
      />
    </ButtonRow>
  );
}
