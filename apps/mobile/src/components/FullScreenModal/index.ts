export * from './FullScreenModal';
