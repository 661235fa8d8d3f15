export * from './QueryFallback';
