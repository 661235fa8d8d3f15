export * from './Screen';
export * from './usePullToRefresh';
