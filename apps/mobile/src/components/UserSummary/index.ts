export * from './UserSummary';
