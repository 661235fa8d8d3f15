export * from './ExpenseList';
