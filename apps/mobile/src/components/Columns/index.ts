export * from './Columns';
export * from './useHasColumns';
