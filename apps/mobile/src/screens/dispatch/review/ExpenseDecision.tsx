import type { Expense, ExpenseReview } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import { useDecision } from '../shared/useDecision';
import { NoteForm } from './NoteForm';

/** Approve and Reject. A decision can be changed, so a mistaken tap needs no confirmation. */
export function ExpenseDecision({ expense }: { expense: Expense }) {
  const { t } = useTranslation('review');
  const saveDecision = useDecision();
  const [step, setStep] = useState<'idle' | 'choosing' | 'rejecting'>('idle');

  async function reviewExpense(status: ExpenseReview['status'], rejectionReason: string | null) {
    const { id, moveId, amountMinor, currency } = expense;
    const payload = { id, moveId, amountMinor, currency, status, rejectionReason };
    const isSaved = await saveDecision(
      { entity: 'expense', op: 'update', payload },
      t(`expenses.${status}`),
    );
    if (isSaved) setStep('idle');
  }

  if (step === 'rejecting') {
    return (
      <NoteForm
        isRejection
        label={t('expenses.reason')}
        confirmLabel={t('expenses.confirm')}
        onConfirm={(reason) => reviewExpense('rejected', reason)}
        onCancel={() => setStep('idle')}
      />
    );
  }

  if (step === 'idle' && expense.status !== 'submitted') {
    return (
      <Button
        variant="text"
        isCompact
        label={t('expenses.change')}
        onPress={() => setStep('choosing')}
      />
    );
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        isCompact
        label={t('expenses.reject')}
        onPress={() => setStep('rejecting')}
      />
      <Button
        isCompact
        label={t('expenses.approve')}
        onPress={() => reviewExpense('approved', null)}
      />
    </ButtonRow>
  );
}
