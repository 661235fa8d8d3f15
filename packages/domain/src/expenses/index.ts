export * from './amounts';
export * from './totals';
