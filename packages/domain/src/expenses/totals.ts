import type { Expense } from '../model/expense';

type CurrencyTotal = Pick<Expense, 'amountMinor' | 'currency'>;

/** Sums per currency, in order of first appearance. Rejected expenses are left out. */
export function calculateExpenseTotals(expenses: Expense[]): CurrencyTotal[] {
  const totalsByCurrency = new Map<string, number>();

  for (const { amountMinor, currency, status } of expenses) {
    if (status === 'rejected') continue;

    totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + amountMinor);
  }

  return [...totalsByCurrency].map(([currency, amountMinor]) => ({ currency, amountMinor }));
}
