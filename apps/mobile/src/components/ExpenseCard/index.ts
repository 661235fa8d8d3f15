export * from './ExpenseCard';
