export * from './UnderlinedTabs';
