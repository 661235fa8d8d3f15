export * from './SyncBanner';
export * from './useSyncSummary';
