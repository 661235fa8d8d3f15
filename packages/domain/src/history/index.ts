export * from './exports';
export * from './moveSearch';
