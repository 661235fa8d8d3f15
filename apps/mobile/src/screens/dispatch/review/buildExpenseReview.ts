import type { Expense, ExpenseReview } from '@tiedown/domain';

import type { Submission } from '@/sync/createOutbox';

export function buildExpenseReview(
  { id, moveId, amountMinor, currency }: Expense,
  status: ExpenseReview['status'],
  rejectionReason: string | null = null,
): Submission {
  const payload = { id, moveId, amountMinor, currency, status, rejectionReason };

  return { entity: 'expense', op: 'update', payload };
}
