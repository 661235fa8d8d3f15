export * from './DiscardGuard';
