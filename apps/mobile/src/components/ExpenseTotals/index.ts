export * from './ExpenseTotals';
